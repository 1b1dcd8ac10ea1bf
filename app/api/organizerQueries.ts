import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import type { EventSummary } from './events';
import { CURSOR_PAGINATION } from './pagination';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export function useEventListQuery(view: 'drafts' | 'past'): UseInfiniteQueryResult<EventSummary[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.events, view],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/events', { params: { query: { view, cursor } }, signal }),
    ...CURSOR_PAGINATION,
    ...OFFLINE_QUERY,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useEventCountsQuery(): UseQueryResult<Schemas['EventCounts']> {
  return useQuery({
    queryKey: [...queryKeys.events, 'counts'],
    queryFn: ({ signal }) => api.get('/events/counts', { signal }),
    ...OFFLINE_QUERY,
  });
}

export function useVenueClashesQuery(
  body: Schemas['VenueClashSearch'],
): UseQueryResult<Schemas['VenueClash'][]> {
  return useQuery({
    queryKey: [...queryKeys.venues, 'clashes', body],
    queryFn:
      body.bookings.length > 0
        ? async ({ signal }) => (await api.post('/venue-clashes/search', { body, signal })).items
        : skipToken,
  });
}
