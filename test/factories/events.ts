import type { Schemas } from '@/api/types';

import { buildSchool, buildStaffUser } from './users';

/** 12:00 at the school on the day of the default event. */
export const NOW = new Date('2027-01-11T17:00:00Z');

export function buildCategory(
  overrides: Partial<Schemas['CategoryDetail']> = {},
): Schemas['CategoryDetail'] {
  return { id: 'category-1', name: 'Competition', color: '#7C4DDB', icon: 'trophy', ...overrides };
}

export function buildVenue(
  overrides: Partial<Schemas['VenueDetail']> = {},
): Schemas['VenueDetail'] {
  return {
    id: 'venue-1',
    name: 'Margaret Whitfield Performing Arts Auditorium',
    building: 'Arts Centre',
    floor: 'Ground floor',
    lat: 42.7,
    lng: -72.45,
    notes: 'Through the glass doors, past the music rooms.',
    ...overrides,
  };
}

export function buildEventSession(
  overrides: Partial<Schemas['EventSessionDetail']> = {},
): Schemas['EventSessionDetail'] {
  return {
    id: 'session-1',
    title: 'Qualifying heats',
    hostName: null,
    startAt: '2027-01-11T20:30:00Z',
    endAt: '2027-01-11T22:30:00Z',
    venueId: null,
    venue: null,
    capacity: null,
    takenSeatCount: 0,
    seatsLeft: null,
    ...overrides,
  };
}

/** A published event that is open for registration at `NOW`. It also serves as an `EventSummary`. */
export function buildEvent(
  overrides: Partial<Schemas['EventDetail']> = {},
): Schemas['EventDetail'] {
  const {
    category = buildCategory(),
    venue = buildVenue(),
    sessions = [buildEventSession()],
  } = overrides;
  return {
    id: 'event-1',
    schoolId: buildSchool().id,
    title: 'Inter-house Robotics Final',
    description: 'Four houses, four robots and one arena.',
    status: 'published',
    categoryId: category?.id ?? null,
    category,
    venueId: venue?.id ?? null,
    venue,
    coverImageId: null,
    startAt: sessions.at(0)?.startAt ?? null,
    endAt: sessions.at(-1)?.endAt ?? null,
    sessions,
    capacity: 120,
    takenSeatCount: 102,
    seatsLeft: 18,
    waitlistedCount: 0,
    audienceRoles: ['student', 'parent'],
    registrationOpensAt: null,
    registrationClosesAt: null,
    certificateType: 'none',
    certificateTemplate: 'classic',
    cancellationReason: null,
    chatChannelId: 'channel-1',
    announcements: [],
    createdBy: buildStaffUser().id,
    version: 1,
    ...overrides,
  };
}
