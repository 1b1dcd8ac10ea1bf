import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import { useShareFileMutation } from './files';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { getRosterKey, refreshRoster, type AttendeeRoster } from './rosters';
import { syncScanQueue } from './scanSync';
import type { Schemas } from './types';

export type WalkInCandidate = Schemas['WalkInCandidate'];

interface CompletionMark {
  registrationId: string;
  isMarkedComplete: boolean;
}

const getCandidatesKey = (eventId: string): string[] => [
  ...queryKeys.attendees,
  'walkIns',
  eventId,
];

/** Sends queued scans first, since the write may depend on them, and reloads whatever its result. */
function useRosterMutation<Result, Variables>(
  eventId: string,
  sendRequest: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({
    mutationFn: async (variables) => {
      await syncScanQueue();
      return sendRequest(variables);
    },
    onSettled: () => {
      void refreshRoster(eventId);
      void queryClient.invalidateQueries({ queryKey: getCandidatesKey(eventId) });
    },
  });
}

function updateRoster(
  eventId: string,
  update: (roster: AttendeeRoster) => Partial<AttendeeRoster>,
): void {
  queryClient.setQueryData<AttendeeRoster>(
    getRosterKey(eventId),
    (roster) => roster && { ...roster, ...update(roster) },
  );
}

export function useCompletionMarkMutation(
  eventId: string,
): UseMutationResult<void, Error, CompletionMark> {
  return useRosterMutation(
    eventId,
    async ({ registrationId, isMarkedComplete }: CompletionMark) => {
      await api.put('/registrations/{registration_id}/completion', {
        params: { path: { registration_id: registrationId } },
        body: { isMarkedComplete },
      });
      updateRoster(eventId, ({ entries }) => ({
        entries: entries.map((entry) =>
          entry.id === registrationId ? { ...entry, isMarkedComplete } : entry,
        ),
      }));
    },
  );
}

export function useMarkAllCompleteMutation(
  eventId: string,
): UseMutationResult<Schemas['BulkCompletionResult'], Error, void> {
  return useRosterMutation(eventId, () =>
    api.post('/events/{event_id}/completions', { params: { path: { event_id: eventId } } }),
  );
}

export function useWalkInMutation(
  eventId: string,
): UseMutationResult<Schemas['Attendee'], Error, string> {
  return useRosterMutation(eventId, (userId: string) =>
    api.post('/events/{event_id}/walk-ins', {
      params: { path: { event_id: eventId } },
      body: { userId },
    }),
  );
}

export function useDismissConflictMutation(
  eventId: string,
): UseMutationResult<void, Error, string> {
  return useRosterMutation(eventId, async (registrationId: string) => {
    await api.delete('/registrations/{registration_id}/conflicts', {
      params: { path: { registration_id: registrationId } },
    });
    updateRoster(eventId, ({ conflicts }) => ({
      conflicts: conflicts.filter((conflict) => conflict.registrationId !== registrationId),
    }));
  });
}

/** Shares the attendees who have a status, or all of them for `null`, with this phone's queued scans. */
export function useShareCsvMutation(
  event: Schemas['RosterEvent'],
): UseMutationResult<void, Error, Schemas['RegistrationStatus'] | null> {
  const { mutateAsync: shareFile } = useShareFileMutation();
  return useMutation({
    mutationFn: async (status) => {
      await syncScanQueue();
      await shareFile({
        path: `/events/${event.id}/attendees.csv${status ? `?status=${status}` : ''}`,
        fileName: `${event.title} attendees.csv`,
        mimeType: 'text/csv',
      });
    },
  });
}

export function useWalkInCandidatesQuery(
  eventId: string,
  searchQuery: string,
): UseQueryResult<Schemas['WalkInCandidatePage']> {
  return useQuery({
    queryKey: [...getCandidatesKey(eventId), searchQuery],
    queryFn: ({ signal }) =>
      api.get('/events/{event_id}/walk-in-candidates', {
        params: { path: { event_id: eventId }, query: { q: searchQuery } },
        signal,
      }),
    placeholderData: keepPreviousData,
  });
}
