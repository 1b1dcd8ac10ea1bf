import type { ReactElement } from 'react';

import { useCancelEventMutation } from '@/api/eventEditing';
import type { EventSummary } from '@/api/events';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/useToast';
import { FormTextField } from '@/components/inputs/FormTextField';
import { useSheetForm } from '@/components/inputs/useSheetForm';
import { Sheet } from '@/components/layout/Sheet';
import { formatCount } from '@/lib/formatCount';
import { EVENT_LIMITS } from '@/lib/organize/limits';
import { validateLength } from '@/lib/organize/validation';

import { getEventErrorMessage } from './eventErrorMessages';

interface CancelEventSheetProps {
  event: EventSummary;
  onClose: () => void;
}

export function CancelEventSheet({ event, onClose }: CancelEventSheetProps): ReactElement {
  const showToast = useToast();
  const { mutate: cancelEvent, isPending, error } = useCancelEventMutation(event.id);
  const { control, handleSubmit, requestClose } = useSheetForm({
    defaultValues: { reason: '' },
    validate: ({ reason }: { reason: string }) => ({
      reason: validateLength(reason, EVENT_LIMITS.cancellationReasonLength),
    }),
    onClose,
  });
  const registrationCount = event.takenSeatCount + event.waitlistedCount;
  const consequence =
    registrationCount > 0
      ? `This cancels ${formatCount(registrationCount, 'registration')}, notifies those people and closes the chat.`
      : 'Nobody has registered yet.';

  function finishCancellation(): void {
    onClose();
    showToast('Event cancelled');
  }

  return (
    <Sheet isOpen title="Cancel this event?" subtitle={event.title} onClose={requestClose}>
      <Notice
        tone="warning"
        isAnnounced={false}
        message={`${consequence} Cancelling can’t be undone.`}
      />
      <FormTextField
        multiline
        control={control}
        name="reason"
        label="Reason"
        hint="Shown on the event and in the notification."
        characterLimit={EVENT_LIMITS.cancellationReasonLength.max}
      />
      {error && <Notice tone="danger" message={getEventErrorMessage(error)} />}
      <Button
        label="Cancel event"
        variant="danger"
        isLoading={isPending}
        onPress={handleSubmit(({ reason }) =>
          cancelEvent(reason, { onSuccess: finishCancellation }),
        )}
      />
      <Button label="Keep event" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
