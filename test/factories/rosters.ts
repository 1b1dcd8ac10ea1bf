import type { Schemas } from '@/api/types';

import ticketVector from '../../server/tests/checkin/ticket_vector.json';
import { NOW } from './events';

/** A ticket that the server signed for the default event and the default entry. */
export const TICKET = ticketVector;

/** Check-in is open at `NOW`, which is 12:00 at the school. */
export function buildRosterEvent(
  overrides: Partial<Schemas['RosterEvent']> = {},
): Schemas['RosterEvent'] {
  const startAt = '2027-01-11T17:30:00Z';
  return {
    id: TICKET.eventId,
    title: 'Robotics Final',
    status: 'published',
    startAt,
    endAt: '2027-01-11T19:00:00Z',
    seatsLeft: 5,
    certificateType: 'none',
    sessions: [{ id: 'session-1', title: 'Qualifying heats', hostName: null, startAt }],
    ...overrides,
  };
}

export function buildRosterEntry(
  overrides: Partial<Schemas['RosterEntry']> = {},
): Schemas['RosterEntry'] {
  return {
    id: TICKET.registrationId,
    name: 'Maya Okafor',
    emailLocalPart: 'maya.okafor',
    role: 'student',
    status: 'registered',
    sessionIndexes: [0],
    checkedInAt: null,
    isMarkedComplete: false,
    ...overrides,
  };
}

export function buildRoster(
  overrides: Partial<Schemas['AttendeeRoster']> = {},
): Schemas['AttendeeRoster'] {
  return {
    event: buildRosterEvent(),
    entries: [buildRosterEntry()],
    conflicts: [],
    serverTime: NOW.toISOString(),
    ...overrides,
  };
}
