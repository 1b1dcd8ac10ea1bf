import { useQuery } from '@tanstack/react-query';

import type { PartialEventDetail } from '@/lib/registrationAvailability';

import { upcomingEventsQueryOptions, type useEventQuery } from './events';
import { registrationsQueryOptions } from './registrations';

/**
 * Merges what the detail, the event list and the registrations know of an event, the most recent
 * last. The screen then draws before its request returns, and offline without a cached detail.
 */
export function useLatestEvent(
  eventId: string,
  detailQuery: ReturnType<typeof useEventQuery>,
): PartialEventDetail | undefined {
  const listQuery = useQuery({
    ...upcomingEventsQueryOptions,
    enabled: false,
    select: (events) => events.find(({ id }) => id === eventId),
  });
  const registrationQuery = useQuery({
    ...registrationsQueryOptions,
    enabled: false,
    select: (registrations) => registrations.find((item) => item.eventId === eventId)?.event,
  });
  return [registrationQuery, listQuery, detailQuery]
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)
    .reduce<PartialEventDetail | undefined>(
      (merged, { data }) => (data ? { ...merged, ...data } : merged),
      undefined,
    );
}
