import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sortByStartTime } from '@/lib/sessionClashes';

import { isConnectionError } from './ApiError';
import { api } from './client';
import type { EventDetail } from './events';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { registrationsQueryOptions, type Registration } from './registrations';

interface SessionChoice {
  event: EventDetail;
  sessionIds: string[];
  /** Set to change an existing registration. */
  registrationId?: string;
}

/** Stores the result at once, so that the ticket is right even if the connection drops next. */
async function storeRegistration(registration: Registration): Promise<void> {
  const { queryKey } = registrationsQueryOptions;
  // A list request that started before the write would bring the old state back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (registrations = []) => [
    registration,
    ...registrations.filter(({ id }) => id !== registration.id),
  ]);
}

/** Also runs after a failure: a write whose response was lost may have been applied. */
async function refreshSeats(_data: unknown, error: Error | null): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: queryKeys.channels });
  void queryClient.invalidateQueries({ queryKey: queryKeys.events });
  const refresh = queryClient.invalidateQueries({ queryKey: queryKeys.registrations });
  // A refusal such as already_registered is explained by the current list, so it waits for it.
  if (error && !isConnectionError(error)) await refresh;
}

async function saveRegistration({
  event,
  sessionIds,
  registrationId,
}: SessionChoice): Promise<Registration> {
  const summary = registrationId
    ? await api.patch('/registrations/{registration_id}', {
        params: { path: { registration_id: registrationId } },
        body: { sessionIds },
      })
    : await api.post('/registrations', { body: { eventId: event.id, sessionIds } });
  const { sessions, ...eventFields } = event;
  const chosenSessions = sessions.filter(({ id }) => summary.sessionIds.includes(id));
  return {
    ...summary,
    event: eventFields,
    sessions: sortByStartTime(chosenSessions),
    certificateId: null,
  };
}

export function useSaveRegistrationMutation(): UseMutationResult<
  Registration,
  Error,
  SessionChoice
> {
  return useMutation({
    mutationFn: saveRegistration,
    onSuccess: storeRegistration,
    onSettled: refreshSeats,
  });
}

export function useCancelRegistrationMutation(): UseMutationResult<unknown, Error, Registration> {
  return useMutation({
    mutationFn: ({ id }: Registration) =>
      api.delete('/registrations/{registration_id}', { params: { path: { registration_id: id } } }),
    onSuccess: (_data, registration) =>
      storeRegistration({
        ...registration,
        status: 'cancelled',
        ticketCode: null,
        waitlistPosition: null,
      }),
    onSettled: refreshSeats,
  });
}
