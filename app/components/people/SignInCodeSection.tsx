import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import type { IssuedSignInCode, useIssueSignInCodeMutation } from '@/api/signInCodes';
import type { SchoolUser } from '@/api/users';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';
import { formatShortDate } from '@/lib/schoolTime';

import { PERSON_ERROR_MESSAGES } from './personRules';

function SignInCodeCard({ signInCode, expiresAt }: IssuedSignInCode): ReactElement {
  const { files } = useDeviceServices();
  const showToast = useToast();
  const { school } = useCurrentUser();
  const expiry = `It works once, before ${formatShortDate(expiresAt, school.timezone)}.`;
  useAnnouncement(`Sign-in code ${[...signInCode].join(' ')}`);

  function shareCode(): void {
    files
      .shareText(
        `Your Belltower sign-in code for ${school.name} is ${signInCode}. Open the app and tap “I have a sign-in code”. ${expiry}`,
      )
      .catch(() => showToast('Couldn’t share the code', 'danger'));
  }

  return (
    <View className="gap-2 rounded-card bg-primary-container p-4">
      <Text variant="eyebrow" tone="primary" className="text-center">
        Sign-in code
      </Text>
      <Text selectable variant="title" className="text-center">
        {signInCode}
      </Text>
      <Text variant="supporting" tone="secondary" className="text-center">
        {expiry} You won’t see it again after you close this.
      </Text>
      <Button label="Share code" icon={ShareNetworkIcon} size="medium" onPress={shareCode} />
    </View>
  );
}

interface SignInCodeSectionProps {
  user: SchoolUser;
  mutation: ReturnType<typeof useIssueSignInCodeMutation>;
}

export function SignInCodeSection({ user, mutation }: SignInCodeSectionProps): ReactElement {
  const confirm = useConfirm();
  const { school } = useCurrentUser();
  const { data: issuedCode, error, isPending, mutate } = mutation;

  async function issueCode(): Promise<void> {
    const isConfirmed =
      !user.signInCodeExpiresAt ||
      (await confirm({
        title: 'Replace their code?',
        message: `${user.name} has an unused code that is valid until ${formatShortDate(user.signInCodeExpiresAt, school.timezone)}. It will stop working.`,
        confirmLabel: 'Replace code',
        cancelLabel: 'Keep it',
      }));
    if (isConfirmed) mutate(user.id);
  }

  if (issuedCode) return <SignInCodeCard {...issuedCode} />;
  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error, PERSON_ERROR_MESSAGES)} />}
      <Button
        label="Issue sign-in code"
        icon={KeyIcon}
        variant={user.state === 'signed_in' ? 'tinted' : 'primary'}
        isLoading={isPending}
        onPress={issueCode}
      />
    </>
  );
}
