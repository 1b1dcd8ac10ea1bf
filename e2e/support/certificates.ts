import { expect } from '@playwright/test';

import type { TestUser } from './api';
import { API_URL } from './environment';
import { buildSession, createPublishedEvent, registerUser } from './events';
import { fetchEvent, patchEvent } from './organize';

const COMPLETION_TIMEOUT_MS = 45_000;

/** Creates yesterday's event with participation certificates. Only `attendees` have checked in. */
export async function createEndedEvent(
  admin: TestUser,
  attendees: TestUser[],
  absentees: TestUser[] = [],
) {
  const event = await createPublishedEvent(admin, { certificateType: 'participation' });
  const registrations = await Promise.all(attendees.map((user) => registerUser(user, event.id)));
  await Promise.all(absentees.map((user) => registerUser(user, event.id)));
  const session = buildSession(admin, '15:30', '17:30', {
    dayOffset: -1,
    id: event.sessions[0]?.id,
  });
  await patchEvent(admin, event.id, { version: event.version, sessions: [session] });
  const scans = registrations.map(({ id }) => ({
    id: crypto.randomUUID(),
    eventId: event.id,
    registrationId: id,
    scannedAt: session.startAt,
  }));
  await admin.api.post('/checkins/sync', { body: { scans } });
  return event;
}

/** Waits for the worker. */
export async function waitUntilCompleted(staff: TestUser, eventId: string) {
  await expect
    .poll(async () => (await fetchEvent(staff, eventId)).status, { timeout: COMPLETION_TIMEOUT_MS })
    .toBe('completed');
}

export function issueCertificates(staff: TestUser, eventId: string) {
  return staff.api.post('/events/{event_id}/certificates', {
    params: { path: { event_id: eventId } },
  });
}

export async function getVerificationUrl(holder: TestUser) {
  const { items } = await holder.api.get('/certificates');
  return `${API_URL}/verify/${items[0]?.verifyCode}`;
}
