import { openAsBlob } from 'node:fs';

import type { Schemas } from '@/api/types';
import { addDaysToDateKey, convertWallTimeToInstant, getDateKey } from '@/lib/schoolTime';

import type { TestUser } from './api';

type SessionInput = Schemas['EventSessionInput'];

interface SessionOptions extends Partial<SessionInput> {
  /** Days after today in the school's zone. */
  dayOffset?: number;
}

export interface EventOptions extends Partial<Schemas['EventCreate']> {
  categoryName?: string;
}

/** A session from `startTime` to `endTime` (`HH:mm` at the school), tomorrow by default. */
export function buildSession(
  { school: { timezone } }: TestUser,
  startTime: string,
  endTime: string,
  { dayOffset = 1, ...overrides }: SessionOptions = {},
): SessionInput {
  const dateKey = addDaysToDateKey(getDateKey(Date.now(), timezone), dayOffset);
  return {
    title: 'Main session',
    startAt: convertWallTimeToInstant(dateKey, startTime, timezone),
    endAt: convertWallTimeToInstant(dateKey, endTime, timezone),
    ...overrides,
  };
}

/** Returns the school's venue of that name, and creates it if there is none. */
export async function ensureVenue(admin: TestUser, name = 'Great Hall') {
  const { items } = await admin.api.get('/venues');
  return (
    items.find((venue) => venue.name === name) ??
    admin.api.post('/venues', {
      body: { name, building: 'Main Building', floor: 'Ground floor', lat: 42.7, lng: -72.45 },
    })
  );
}

/** By default: tomorrow from 15:30 to 17:30, in the Great Hall, with 20 seats, for every role. */
export async function createPublishedEvent(
  admin: TestUser,
  { categoryName = 'Competition', ...overrides }: EventOptions = {},
) {
  const { items: categories } = await admin.api.get('/categories');
  const draft = await admin.api.post('/events', {
    body: {
      title: 'Robotics Final',
      description: 'Four houses, four robots and one arena.',
      categoryId: categories.find((category) => category.name === categoryName)?.id,
      venueId: overrides.venueId ?? (await ensureVenue(admin)).id,
      audienceRoles: ['attendee', 'student', 'parent', 'staff'],
      capacity: 20,
      sessions: [buildSession(admin, '15:30', '17:30')],
      ...overrides,
    },
  });
  return admin.api.post('/events/{event_id}/publish', { params: { path: { event_id: draft.id } } });
}

/** Registers for the named sessions, or for the event's only session. */
export function registerUser(user: TestUser, eventId: string, sessionIds: string[] = []) {
  return user.api.post('/registrations', { body: { eventId, sessionIds } });
}

/** Returns the ID to pass as `coverImageId`. */
export async function uploadCover(staff: TestUser, imagePath: string) {
  const formData = new FormData();
  formData.append('file', await openAsBlob(imagePath), 'cover.png');
  const { imageId } = await staff.api.post('/event-covers', {
    body: { file: imagePath },
    bodySerializer: () => formData,
  });
  return imageId;
}
