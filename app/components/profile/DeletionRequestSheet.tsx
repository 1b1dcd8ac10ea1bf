import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactElement } from 'react';

import { useRequestDeletionMutation } from '@/api/deletionRequests';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/useToast';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';

const ERROR_MESSAGES: ErrorMessages = {
  last_admin: 'You’re the school’s only admin. Make someone else an admin first.',
  rate_limited: 'You’ve sent several requests today. Try again tomorrow.',
};

interface DeletionRequestSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeletionRequestSheet({ isOpen, onClose }: DeletionRequestSheetProps): ReactElement {
  const showToast = useToast();
  const requestDeletion = useRequestDeletionMutation();

  function closeSheet(): void {
    requestDeletion.reset();
    onClose();
  }

  function sendRequest(): void {
    requestDeletion.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast('Request sent to your school');
      },
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Delete your data?"
      subtitle="Your school has 30 days to confirm."
    >
      <ListGroup>
        <ListRow
          icon={UserMinusIcon}
          title="Your account is erased"
          subtitle="So are your messages and certificates. Download any you want to keep."
        />
        <ListRow
          icon={TicketIcon}
          title="Your tickets are cancelled"
          subtitle="Past events keep their head count, without your name."
        />
        <ListRow
          icon={ArrowCounterClockwiseIcon}
          title="You can change your mind"
          subtitle="Withdraw the request any time before staff confirm it."
        />
      </ListGroup>
      {requestDeletion.error && (
        <Notice tone="danger" message={getErrorMessage(requestDeletion.error, ERROR_MESSAGES)} />
      )}
      <Button
        label="Request deletion"
        variant="danger"
        isLoading={requestDeletion.isPending}
        onPress={sendRequest}
      />
      <Button label="Keep my data" variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
