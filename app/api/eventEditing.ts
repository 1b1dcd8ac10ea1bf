import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device';
import { getDateKey, type DateKey } from '@/lib/schoolTime';
import { deleteEditorDraft } from '@/stores/editorDrafts';

import { hasErrorCode } from './ApiError';
import { api } from './client';
import type { EventDetail } from './events';
import { createUploadOptions } from './files';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { INITIAL_VERSION, saveEvent, type SaveRequest, type SaveResult } from './saveEvent';
import type { Schemas } from './types';
import { useTimeZone } from './useTimeZone';

type Mutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;

interface SeriesRequest {
  dates: DateKey[];
  shouldPublish: boolean;
}

/** Also runs after an error, because a request that timed out may have been applied. */
function invalidateEventQueries(): void {
  const { events, registrations, channels, attendeeRosters } = queryKeys;
  for (const queryKey of [events, registrations, channels, attendeeRosters]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function useEventMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Result, Variables> {
  return useMutation({ mutationFn, onSettled: invalidateEventQueries });
}

function createParams(eventId: string): { path: { event_id: string } } {
  return { path: { event_id: eventId } };
}

export function useSaveEventMutation(): Mutation<SaveResult, SaveRequest> {
  return useEventMutation(saveEvent);
}

export function usePublishEventMutation(eventId: string): Mutation<EventDetail, void> {
  return useEventMutation(() =>
    api.post('/events/{event_id}/publish', { params: createParams(eventId) }),
  );
}

export function useCancelEventMutation(eventId: string): Mutation<void, string> {
  return useEventMutation(async (reason) => {
    const params = createParams(eventId);
    await api.post('/events/{event_id}/cancel', { params, body: { reason } });
    deleteEditorDraft(eventId);
  });
}

export function useDeleteDraftMutation(eventId: string): Mutation<void, void> {
  return useEventMutation(async () => {
    try {
      await api.delete('/events/{event_id}', { params: createParams(eventId) });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    deleteEditorDraft(eventId);
  });
}

export function useDuplicateEventMutation(
  eventId: string,
): Mutation<EventDetail, Schemas['EventDuplication']> {
  const timeZone = useTimeZone();
  return useEventMutation(async (body) => {
    const createCopy = (): Promise<EventDetail> =>
      api.post('/events/{event_id}/duplicate', { params: createParams(eventId), body });
    const copy = await createCopy();
    // A retry returns the first attempt's copy, and the user may have chosen another date since.
    const hasOtherDate = copy.startAt && getDateKey(copy.startAt, timeZone) !== body.date;
    if (!hasOtherDate || copy.version > INITIAL_VERSION) return copy;
    await api.delete('/events/{event_id}', { params: createParams(copy.id) });
    return createCopy();
  });
}

/** Publishing includes `event` itself when it is a draft. */
export function useCreateSeriesMutation(
  event: Schemas['EventSummary'],
): Mutation<void, SeriesRequest> {
  return useEventMutation(async ({ dates, shouldPublish }) => {
    const params = createParams(event.id);
    const { items } = await api.post('/events/{event_id}/series', { params, body: { dates } });
    const eventIds = [event, ...items]
      .filter(({ status }) => status === 'draft')
      .map(({ id }) => id);
    if (shouldPublish && eventIds.length > 0) {
      await api.post('/events/publish', { body: { eventIds } });
    }
  });
}

const PICK_COVER_MUTATION_KEY = ['pickCover'];

export function useIsUploadingCover(): boolean {
  return useIsMutating({ mutationKey: PICK_COVER_MUTATION_KEY }) > 0;
}

/** Opens the photo picker and uploads the choice. `onUploaded` also runs after an unmount. */
export function usePickCoverMutation(onUploaded: (imageId: string) => void): Mutation<void, void> {
  const { files } = useDeviceServices();
  return useMutation({
    mutationKey: PICK_COVER_MUTATION_KEY,
    mutationFn: async () => {
      const file = await files.pickImage();
      if (file) onUploaded((await api.post('/event-covers', createUploadOptions(file))).imageId);
    },
  });
}
