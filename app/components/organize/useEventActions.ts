import { useNavigation } from '@react-navigation/native';

import { useDeleteDraftMutation, usePublishEventMutation } from '@/api/eventEditing';
import type { EventSummary } from '@/api/events';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';

import { getEventErrorMessage } from './eventErrorMessages';

interface EventActions {
  openEditor: () => void;
  openScanner: () => void;
  openAttendees: () => void;
  publishDraft: () => Promise<void>;
  deleteDraft: () => Promise<void>;
  isPublishing: boolean;
}

export function useEventActions(event: EventSummary): EventActions {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const publishMutation = usePublishEventMutation(event.id);
  const deleteMutation = useDeleteDraftMutation(event.id);
  const params = { eventId: event.id };

  function reportOutcome(request: Promise<unknown>, successMessage: string): Promise<void> {
    return request.then(
      () => showToast(successMessage),
      (error: unknown) => showToast(getEventErrorMessage(error), 'danger'),
    );
  }

  return {
    openEditor: () => navigation.navigate('EventEditor', params),
    openScanner: () => navigation.navigate('Scanner', params),
    openAttendees: () => navigation.navigate('Attendees', params),
    isPublishing: publishMutation.isPending,
    publishDraft: async () => {
      const isConfirmed = await confirm({
        title: `Publish ${event.title}?`,
        message: 'Its audience will see it straight away.',
        confirmLabel: 'Publish event',
        cancelLabel: 'Keep as draft',
      });
      if (isConfirmed) await reportOutcome(publishMutation.mutateAsync(), 'Event published');
    },
    deleteDraft: async () => {
      const isConfirmed = await confirm({
        title: `Delete ${event.title}?`,
        message: 'The draft is deleted for all staff. This can’t be undone.',
        confirmLabel: 'Delete draft',
        cancelLabel: 'Keep draft',
        isDestructive: true,
      });
      if (isConfirmed) await reportOutcome(deleteMutation.mutateAsync(), 'Draft deleted');
    },
  };
}
