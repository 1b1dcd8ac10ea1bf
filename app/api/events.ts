import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  filterUpcomingEvents,
  isScheduledEvent,
  type EventFilters,
  type ScheduledEvent,
} from '@/lib/eventFilters';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { api } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';
import { useTimeZone } from './useTimeZone';

export type EventSummary = Schemas['EventSummary'];
export type EventDetail = Schemas['EventDetail'];
export type EventSession = Schemas['EventSessionDetail'];

export const upcomingEventsQueryOptions = queryOptions({
  queryKey: [...queryKeys.events, 'upcoming'],
  queryFn: async ({ signal }) => {
    const events = await fetchAllPages((cursor) =>
      api.get('/events', { params: { query: { cursor } }, signal }),
    );
    return events.filter(isScheduledEvent);
  },
  ...OFFLINE_QUERY,
});

/** Published events that have not ended, by start time. Filters run on the phone, so also offline. */
export function useEventsQuery(filters: EventFilters = {}): UseQueryResult<ScheduledEvent[]> {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  return useQuery({
    ...upcomingEventsQueryOptions,
    select: (events) => filterUpcomingEvents(events, filters, timeZone, nowMs),
  });
}

export function getEventQueryKey(eventId: string): string[] {
  return [...queryKeys.events, 'detail', eventId];
}

export function useEventQuery(eventId: string): UseQueryResult<EventDetail> {
  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn: ({ signal }) =>
      api.get('/events/{event_id}', { params: { path: { event_id: eventId } }, signal }),
    ...OFFLINE_QUERY,
  });
}
