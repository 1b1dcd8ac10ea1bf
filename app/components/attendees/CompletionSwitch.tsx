import type { ReactElement } from 'react';

import { useCompletionMarkMutation } from '@/api/attendees';
import { getErrorMessage } from '@/api/errorMessages';
import type { Attendee } from '@/components/checkin/attendance';
import { Notice } from '@/components/feedback/Notice';
import { useConfirm } from '@/components/feedback/useConfirm';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { ListGroup } from '@/components/layout/ListGroup';

const ERROR_MESSAGES = { not_checked_in: 'They need to be checked in first.' };

interface CompletionSwitchProps {
  eventId: string;
  attendee: Attendee;
}

export function CompletionSwitch({ eventId, attendee }: CompletionSwitchProps): ReactElement {
  const confirm = useConfirm();
  const mutation = useCompletionMarkMutation(eventId);

  async function setMark(isMarkedComplete: boolean): Promise<void> {
    const isConfirmed =
      isMarkedComplete ||
      (await confirm({
        title: 'Remove the completion mark?',
        message: `If ${attendee.name} has a certificate, it will be withdrawn.`,
        confirmLabel: 'Remove mark',
        cancelLabel: 'Keep mark',
        isDestructive: true,
      }));
    if (isConfirmed) mutation.mutate({ registrationId: attendee.id, isMarkedComplete });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Marked complete"
          subtitle="Needed for a completion certificate"
          isChecked={
            mutation.isPending ? mutation.variables.isMarkedComplete : attendee.isMarkedComplete
          }
          isDisabled={mutation.isPending}
          onChange={(isChecked) => void setMark(isChecked)}
        />
      </ListGroup>
      {mutation.isError && (
        <Notice tone="danger" message={getErrorMessage(mutation.error, ERROR_MESSAGES)} />
      )}
    </>
  );
}
