import type { Page } from '@playwright/test';

import { convertWallTimeToInstant, getDateKey } from '@/lib/schoolTime';

import type { TestUser, UserOptions } from './api';
import { createPublishedEvent, registerUser, type EventOptions } from './events';

const MINUTE_MS = 60_000;

type CreateUser = (options?: UserOptions) => Promise<TestUser>;

/** A half-hour session that starts within the hour and lies on one date, so check-in is open. */
function buildImminentSession(timeZone: string) {
  const latestEndMs = Date.now() + 50 * MINUTE_MS;
  const midnight = convertWallTimeToInstant(getDateKey(latestEndMs, timeZone), '00:00', timeZone);
  const startMs = Math.max(latestEndMs - 30 * MINUTE_MS, Date.parse(midnight));
  return {
    title: 'Qualifying heats',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + 30 * MINUTE_MS).toISOString(),
  };
}

/** Creates a staff user and an event whose check-in is open. */
export async function createOpenEvent(createUser: CreateUser, options: EventOptions = {}) {
  const staff = await createUser({ role: 'staff', isAdmin: true, name: 'Priya Raman' });
  const sessions = [buildImminentSession(staff.school.timezone)];
  const event = await createPublishedEvent(staff, { sessions, ...options });
  const params = { path: { event_id: event.id } };

  return {
    staff,
    event,
    scannerPath: `/events/${event.id}/scanner`,
    attendeesPath: `/events/${event.id}/attendees`,

    async addAttendee(userOptions?: UserOptions) {
      const user = await createUser(userOptions);
      const { id, ticketCode } = await registerUser(user, event.id);
      const cancel = () =>
        user.api.delete('/registrations/{registration_id}', {
          params: { path: { registration_id: id } },
        });
      return { user, id, ticketCode: ticketCode ?? '', cancel };
    },

    /** Syncs a scan as another gate's phone would. */
    scanAtOtherGate({ ticketCode }: { ticketCode: string }) {
      const scan = {
        id: crypto.randomUUID(),
        eventId: event.id,
        ticketCode,
        scannedAt: new Date().toISOString(),
      };
      return staff.api.post('/checkins/sync', { body: { scans: [scan] } });
    },

    async getStatus({ id }: { id: string }) {
      const { items } = await staff.api.get('/events/{event_id}/attendees', { params });
      return items.find((attendee) => attendee.id === id)?.status;
    },
  };
}

export async function scanTicket(page: Page, ticketCode: string) {
  await page.getByLabel('Ticket code').fill(ticketCode);
  await page.getByLabel('Ticket code').press('Enter');
}
