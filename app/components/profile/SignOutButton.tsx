import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactElement } from 'react';

import { signOut } from '@/api/auth';
import { useCurrentUser } from '@/api/currentUser';
import { Button } from '@/components/buttons/Button';
import { useConfirm } from '@/components/feedback/useConfirm';
import { getSignOutWarning } from '@/lib/signOutWarning';
import { useOutboxStore } from '@/stores/chatOutbox';
import { useUnsyncedScanCount } from '@/stores/scanQueue';

export function SignOutButton(): ReactElement {
  const { role } = useCurrentUser();
  const unsyncedScanCount = useUnsyncedScanCount();
  const unsentMessageCount = useOutboxStore(({ entries }) => entries.length);
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: getSignOutWarning(role, unsyncedScanCount, unsentMessageCount),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button label="Sign out" variant="secondary" icon={SignOutIcon} onPress={confirmSignOut} />
  );
}
