import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import type { ReactElement } from 'react';

import { useMarkAllCompleteMutation } from '@/api/attendees';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/buttons/Button';
import type { Attendee } from '@/components/checkin/attendance';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';

interface MarkAllCompleteButtonProps {
  eventId: string;
  attendees: Attendee[];
}

export function MarkAllCompleteButton({
  eventId,
  attendees,
}: MarkAllCompleteButtonProps): ReactElement | null {
  const confirm = useConfirm();
  const showToast = useToast();
  const mutation = useMarkAllCompleteMutation(eventId);
  const unmarkedCount = attendees.filter(
    (attendee) => attendee.status === 'checked_in' && !attendee.isMarkedComplete,
  ).length;

  async function markAllComplete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Mark everyone complete?',
      message: 'Everyone who is checked in will qualify for a completion certificate.',
      confirmLabel: `Mark ${unmarkedCount} complete`,
      cancelLabel: 'Not now',
    });
    if (!isConfirmed) return;
    mutation.mutateAsync().then(
      ({ markedCount }) => showToast(`${markedCount} marked complete`),
      (error) => showToast(getErrorMessage(error), 'danger'),
    );
  }

  if (unmarkedCount === 0) return null;
  return (
    <Button
      label="Mark all complete"
      icon={ChecksIcon}
      variant="tinted"
      size="medium"
      isLoading={mutation.isPending}
      onPress={() => void markAllComplete()}
    />
  );
}
