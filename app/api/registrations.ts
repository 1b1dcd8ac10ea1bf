import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';
import { PERMANENT_OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type Registration = Schemas['RegistrationDetail'];

export const registrationsQueryOptions = queryOptions({
  queryKey: [...queryKeys.registrations, 'list'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => api.get('/registrations', { params: { query: { cursor } }, signal })),
  ...PERMANENT_OFFLINE_QUERY,
});

/** The user's registrations with their tickets, newest first, cancelled ones included. */
export function useRegistrationsQuery(): UseQueryResult<Registration[]> {
  return useQuery(registrationsQueryOptions);
}

export function findActiveRegistration(
  registrations: readonly Registration[] | undefined,
  eventId: string,
): Registration | undefined {
  return registrations?.find(
    (registration) => registration.eventId === eventId && registration.status !== 'cancelled',
  );
}

/** Reads the cached list and never refetches it, so that each row of a list can call it. */
export function useActiveRegistration(eventId: string): Registration | undefined {
  return useQuery({
    ...registrationsQueryOptions,
    enabled: false,
    select: (registrations) => findActiveRegistration(registrations, eventId),
  }).data;
}
