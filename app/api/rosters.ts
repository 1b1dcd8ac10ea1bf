import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { addDaysToDateKey, getDateKey } from '@/lib/schoolTime';
import { removeReceipts } from '@/stores/scanQueue';
import { measureClockOffset } from '@/stores/serverClock';

import { api } from './client';
import { fetchAllPages } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

/** `requestedAtMs` is on the phone's clock. The roster includes every scan acknowledged before it. */
export type AttendeeRoster = Schemas['AttendeeRoster'] & { requestedAtMs: number };

const REFRESH_INTERVAL_MS = 15_000;
const LARGE_ROSTER_REFRESH_INTERVAL_MS = 60_000;
const LARGE_ROSTER_ENTRY_COUNT = 500;
const PREFETCH_INTERVAL_MS = 10 * 60_000;
const PREFETCH_STALE_TIME_MS = 60_000;
const ROSTER_RETENTION_MS = 24 * 60 * 60_000;

const ROSTER_KEY_PREFIX = [...queryKeys.attendeeRosters, 'event'];

export function getRosterKey(eventId: string): string[] {
  return [...ROSTER_KEY_PREFIX, eventId];
}

function buildRosterOptions(eventId: string): UseQueryOptions<AttendeeRoster> {
  return {
    ...OFFLINE_QUERY,
    queryKey: getRosterKey(eventId),
    queryFn: async ({ signal }) => {
      const requestedAtMs = Date.now();
      const roster = await api.get('/events/{event_id}/roster', {
        params: { path: { event_id: eventId } },
        signal,
      });
      measureClockOffset(roster.serverTime, requestedAtMs);
      // The previous roster's time counts, because this one is not on disk yet.
      const previousRoster = queryClient.getQueryData<AttendeeRoster>(getRosterKey(eventId));
      await removeReceipts(
        (receipt) =>
          receipt.eventId === eventId &&
          receipt.receivedAtMs < (previousRoster?.requestedAtMs ?? 0),
      );
      return { ...roster, requestedAtMs };
    },
  };
}

/** While `isPolling`, the roster follows the other gates' check-ins. */
export function useRosterQuery(
  eventId: string,
  isPolling: boolean,
): UseQueryResult<AttendeeRoster> {
  return useQuery({
    ...buildRosterOptions(eventId),
    refetchInterval: ({ state }) => {
      const isLarge = (state.data?.entries.length ?? 0) > LARGE_ROSTER_ENTRY_COUNT;
      return isPolling && (isLarge ? LARGE_ROSTER_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS);
    },
  });
}

export function refreshRoster(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getRosterKey(eventId) });
}

/** Each stored roster slows the app's start, and holds names that the phone no longer needs. */
async function removeUnusedRosters(): Promise<void> {
  const expiryMs = Date.now() - ROSTER_RETENTION_MS;
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ queryKey: ROSTER_KEY_PREFIX })) {
    const roster = queryClient.getQueryData<AttendeeRoster>(query.queryKey);
    if (!roster || query.getObserversCount() > 0) continue;
    if (Math.max(roster.requestedAtMs, Date.parse(roster.event.endAt ?? '') || 0) < expiryMs) {
      queryCache.remove(query);
      await removeReceipts((receipt) => receipt.eventId === roster.event.id);
    }
  }
}

async function prefetchRosters(timeZone: string, signal: AbortSignal): Promise<null> {
  const today = getDateKey(Date.now(), timeZone);
  for (const date of [today, addDaysToDateKey(today, 1)]) {
    const events = await fetchAllPages((cursor) =>
      api.get('/events', { params: { query: { date, cursor } }, signal }),
    );
    for (const event of events.filter(({ status }) => status === 'published')) {
      if (signal.aborted) return null;
      await queryClient.prefetchQuery({
        ...buildRosterOptions(event.id),
        staleTime: PREFETCH_STALE_TIME_MS,
      });
    }
  }
  await removeUnusedRosters();
  return null;
}

/** Keeps the rosters of today's and tomorrow's events on the phone. */
export function useRosterPrefetch(timeZone: string): void {
  useQuery({
    queryKey: [...queryKeys.attendeeRosters, 'prefetch', timeZone],
    queryFn: ({ signal }) => prefetchRosters(timeZone, signal),
    refetchInterval: PREFETCH_INTERVAL_MS,
  });
}
