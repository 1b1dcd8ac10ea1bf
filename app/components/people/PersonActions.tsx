import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import { useUpdateUserMutation, type SchoolUser } from '@/api/users';
import { Notice } from '@/components/feedback/Notice';
import { useConfirm } from '@/components/feedback/useConfirm';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';

import { PERSON_ERROR_MESSAGES } from './personRules';

interface PersonActionsProps {
  user: SchoolUser;
  onEdit: () => void;
  onDeactivated: () => void;
}

export function PersonActions({ user, onEdit, onDeactivated }: PersonActionsProps): ReactElement {
  const confirm = useConfirm();
  const { error, isPending, mutate: updateUser } = useUpdateUserMutation();
  const subject = useCurrentUser().id === user.id ? 'You' : 'They';

  async function changeAdminFlag(isAdmin: boolean): Promise<void> {
    const isConfirmed = await confirm({
      title: isAdmin ? `Make ${user.name} an admin?` : `Remove ${user.name} as an admin?`,
      message: isAdmin
        ? 'They will be able to change everyone’s role and the school’s settings.'
        : `${subject} will be signed out, and can sign in again as staff.`,
      confirmLabel: isAdmin ? 'Make admin' : 'Remove admin',
      cancelLabel: 'Not now',
      isDestructive: !isAdmin,
    });
    if (isConfirmed) updateUser({ id: user.id, isAdmin });
  }

  async function deactivateUser(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Deactivate ${user.name}?`,
      message: `${subject} will be signed out and can’t sign in again until reactivated. Upcoming registrations are cancelled and the seats released.`,
      confirmLabel: 'Deactivate account',
      cancelLabel: 'Keep active',
      isDestructive: true,
    });
    if (isConfirmed)
      updateUser({ id: user.id, isActive: false }, { onSuccess: () => onDeactivated() });
  }

  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error, PERSON_ERROR_MESSAGES)} />}
      <ListGroup>
        <ListRow icon={PencilSimpleIcon} title="Edit details and role" onPress={onEdit} />
        {user.role === 'staff' && (
          <SwitchRow
            icon={ShieldStarIcon}
            title="School admin"
            subtitle="Manages people, venues and settings"
            isChecked={user.isAdmin}
            isDisabled={isPending}
            onChange={changeAdminFlag}
          />
        )}
        {user.state === 'deactivated' ? (
          <ListRow
            icon={ArrowCounterClockwiseIcon}
            title="Reactivate"
            hasChevron={false}
            isDisabled={isPending}
            onPress={() => updateUser({ id: user.id, isActive: true })}
          />
        ) : (
          <ListRow
            icon={ProhibitIcon}
            title="Deactivate"
            hasChevron={false}
            isDestructive
            isDisabled={isPending}
            onPress={deactivateUser}
          />
        )}
      </ListGroup>
    </>
  );
}
