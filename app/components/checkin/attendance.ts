import type { AttendeeRoster } from '@/api/rosters';
import type { Schemas } from '@/api/types';
import { createSearchMatcher, normalizeSearchText } from '@/lib/search';
import type { QueuedScan, ScanReceipt } from '@/stores/scanQueue';

export type RegistrationStatus = Schemas['RegistrationStatus'];
export type RosterEvent = Schemas['RosterEvent'];

export interface Attendee extends Omit<Schemas['RosterEntry'], 'role'> {
  /** Null for a ticket that is missing from the roster. */
  role: Schemas['Role'] | null;
  searchText: string;
  /** The time of this phone's latest scan or undo. */
  lastScannedAt?: string;
  isSyncPending?: boolean;
}

/** Attendees by registration ID, in the roster's order. */
export type AttendeeIndex = ReadonlyMap<string, Attendee>;

export type StatusCounts = Record<RegistrationStatus, number>;

export function indexRosterEntries(entries: Schemas['RosterEntry'][] = []): AttendeeIndex {
  return new Map(
    entries.map((entry) => [
      entry.id,
      { ...entry, searchText: normalizeSearchText(`${entry.name} ${entry.emailLocalPart}`) },
    ]),
  );
}

/** Stands in for the holder of a validly signed ticket that the roster does not list yet. */
export function buildUnlistedAttendee(registrationId: string): Attendee {
  return {
    id: registrationId,
    name: 'Ticket holder',
    emailLocalPart: '',
    role: null,
    status: 'registered',
    sessionIndexes: [],
    checkedInAt: null,
    isMarkedComplete: false,
    searchText: '',
  };
}

function setCheckinTime(
  attendee: Attendee,
  checkedInAt: string | null,
  event: RosterEvent | undefined,
): Attendee {
  if (attendee.status === 'cancelled') return attendee;
  if (checkedInAt !== null) return { ...attendee, status: 'checked_in', checkedInAt };
  if (attendee.status !== 'checked_in') return attendee;
  const status = event?.status === 'completed' ? 'no_show' : 'registered';
  return { ...attendee, status, checkedInAt, isMarkedComplete: false };
}

/** Returns the attendees whom this phone's scans of one event have changed since `roster`. */
export function applyLocalScans(
  index: AttendeeIndex,
  roster: AttendeeRoster | undefined,
  receipts: readonly ScanReceipt[],
  scans: readonly QueuedScan[],
): AttendeeIndex {
  const changes = new Map<string, Attendee>();
  const getAttendee = (id: string): Attendee =>
    changes.get(id) ?? index.get(id) ?? buildUnlistedAttendee(id);

  for (const { registrationId, outcome, checkedInAt, scannedAt, receivedAtMs } of receipts) {
    if (roster && receivedAtMs < roster.requestedAtMs) continue;
    const attendee = getAttendee(registrationId);
    changes.set(registrationId, {
      ...(outcome === 'not_registered'
        ? { ...attendee, status: 'cancelled' }
        : setCheckinTime(attendee, checkedInAt, roster?.event)),
      lastScannedAt: scannedAt,
    });
  }
  for (const { registrationId, isUndo, scannedAt } of scans) {
    const attendee = getAttendee(registrationId);
    const checkedInAt = isUndo ? null : (attendee.checkedInAt ?? scannedAt);
    changes.set(registrationId, {
      ...setCheckinTime(attendee, checkedInAt, roster?.event),
      lastScannedAt: scannedAt,
      isSyncPending: true,
    });
  }
  return changes;
}

export function mergeAttendees(index: AttendeeIndex, changes: AttendeeIndex): Attendee[] {
  return [
    ...Array.from(index.values(), (attendee) => changes.get(attendee.id) ?? attendee),
    ...[...changes.values()].filter((attendee) => !index.has(attendee.id)),
  ];
}

export function countByStatus(attendees: Iterable<Attendee>): StatusCounts {
  const counts = { registered: 0, checked_in: 0, no_show: 0, waitlisted: 0, cancelled: 0 };
  for (const { status } of attendees) counts[status] += 1;
  return counts;
}

/** Adjusts the counts of `index` for `changes`, so that a scan costs the same at any roster size. */
export function adjustStatusCounts(
  indexCounts: StatusCounts,
  index: AttendeeIndex,
  changes: AttendeeIndex,
): StatusCounts {
  const counts = { ...indexCounts };
  for (const { id, status } of changes.values()) {
    const listedAttendee = index.get(id);
    if (listedAttendee) counts[listedAttendee.status] -= 1;
    counts[status] += 1;
  }
  return counts;
}

export function countSeatHolders(counts: StatusCounts): number {
  return counts.registered + counts.checked_in + counts.no_show;
}

export function searchAttendees(attendees: Attendee[], query: string): Attendee[] {
  if (query.trim() === '') return attendees;
  const isMatch = createSearchMatcher(query);
  return attendees.filter((attendee) => isMatch(attendee.searchText));
}

export function isExpected({ status }: Attendee): boolean {
  return status === 'registered' || status === 'no_show';
}
