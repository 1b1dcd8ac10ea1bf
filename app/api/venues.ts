import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  ignoreMissingResource,
  ignoreRepeatedCreation,
  refreshWithEvents,
  storeSavedRow,
} from './campusWrites';
import { api } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type Venue = Schemas['VenueDetail'];
export type VenueInput = Schemas['VenueInput'];
export type VenueScheduleEntry = Schemas['VenueScheduleEntry'];

/** Every venue of the school, sorted by name. */
export function useVenuesQuery(): UseQueryResult<Venue[]> {
  return useQuery({
    queryKey: queryKeys.venues,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => api.get('/venues', { params: { query: { cursor } }, signal })),
    ...OFFLINE_QUERY,
  });
}

/** Today's and tomorrow's events at every venue. */
export function useVenueScheduleQuery(): UseQueryResult<VenueScheduleEntry[]> {
  return useQuery({
    queryKey: [...queryKeys.events, 'venueSchedule'],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        api.get('/venue-schedule', { params: { query: { cursor } }, signal }),
      ),
    ...OFFLINE_QUERY,
  });
}

/** Creates a venue when `venueId` is undefined. */
export function useSaveVenueMutation(
  venueId?: string,
): UseMutationResult<Venue | undefined, Error, VenueInput> {
  return useMutation({
    mutationFn: (body) =>
      venueId
        ? api.put('/venues/{venue_id}', { params: { path: { venue_id: venueId } }, body })
        : api.post('/venues', { body }).catch(ignoreRepeatedCreation),
    onSuccess: (savedRow) => storeSavedRow(queryKeys.venues, savedRow),
  });
}

export function useDeleteVenueMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (venueId) =>
      api
        .delete('/venues/{venue_id}', { params: { path: { venue_id: venueId } } })
        .catch(ignoreMissingResource),
    onSuccess: () => refreshWithEvents(queryKeys.venues),
  });
}
