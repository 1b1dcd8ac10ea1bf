import type { Schemas } from '@/api/types';

import { getDateKey, type DateKey } from './schoolTime';
import { filterBySearchQuery } from './search';

type EventSummary = Schemas['EventSummary'];

/** An event with at least one session, as every published event is. */
export type ScheduledEvent = EventSummary & { startAt: string; endAt: string };

export interface EventFilters {
  dateKey?: DateKey;
  categoryId?: string;
  venueId?: string;
  searchQuery?: string;
}

export function isScheduledEvent(event: EventSummary): event is ScheduledEvent {
  return event.startAt !== null && event.endAt !== null;
}

export function hasEventEnded(event: EventSummary, nowMs: number): boolean {
  return event.status === 'completed' || (event.endAt !== null && Date.parse(event.endAt) <= nowMs);
}

/** Also drops the events that have ended, which a cached list still holds. */
export function filterUpcomingEvents(
  events: readonly ScheduledEvent[],
  { dateKey, categoryId, venueId, searchQuery }: EventFilters,
  timeZone: string,
  nowMs: number,
): ScheduledEvent[] {
  const matchingEvents = events.filter(
    (event) =>
      !hasEventEnded(event, nowMs) &&
      (!categoryId || event.categoryId === categoryId) &&
      (!venueId || event.venueId === venueId) &&
      (!dateKey || getDateKey(event.startAt, timeZone) === dateKey),
  );
  if (!searchQuery) return matchingEvents;
  return filterBySearchQuery(matchingEvents, searchQuery, (event) =>
    [event.title, event.venue?.name, event.category?.name].join(' '),
  );
}
