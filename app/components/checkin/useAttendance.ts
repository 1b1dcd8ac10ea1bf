import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { useRosterQuery, type AttendeeRoster } from '@/api/rosters';
import { syncScanQueue } from '@/api/scanSync';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';
import { useScanQueueStore } from '@/stores/scanQueue';

import {
  adjustStatusCounts,
  applyLocalScans,
  countByStatus,
  indexRosterEntries,
  mergeAttendees,
  type Attendee,
  type StatusCounts,
} from './attendance';

export interface Attendance {
  eventId: string;
  rosterQuery: UseQueryResult<AttendeeRoster>;
  /** False until the stored queue has been read. A decision before that could admit a ticket twice. */
  isQueueLoaded: boolean;
  counts: StatusCounts;
  /** Copies the whole roster, so only a screen that lists it calls this. */
  listAttendees: () => Attendee[];
  findAttendee: (registrationId: string) => Attendee | undefined;
}

/** The event's roster with this phone's newer scans applied. It works offline. */
export function useAttendance(eventId: string): Attendance {
  const user = useCurrentUser();
  const rosterQuery = useRosterQuery(eventId, useIsFocused());
  const { userId, scans, receipts } = useScanQueueStore();
  useRefetchOnFocus(rosterQuery.refetch);
  useEffect(() => void syncScanQueue(), []);

  const roster = rosterQuery.data;
  const entries = roster?.entries;
  const index = useMemo(() => indexRosterEntries(entries), [entries]);
  const indexCounts = useMemo(() => countByStatus(index.values()), [index]);
  const view = useMemo(() => {
    const isOfEvent = (scan: { eventId: string }): boolean => scan.eventId === eventId;
    const changes = applyLocalScans(
      index,
      roster,
      receipts.filter(isOfEvent),
      scans.filter(isOfEvent),
    );
    return {
      counts: adjustStatusCounts(indexCounts, index, changes),
      listAttendees: () => mergeAttendees(index, changes),
      findAttendee: (id: string) => changes.get(id) ?? index.get(id),
    };
  }, [eventId, index, indexCounts, roster, receipts, scans]);

  return { eventId, rosterQuery, isQueueLoaded: userId === user.id, ...view };
}
