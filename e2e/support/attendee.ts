import type { Page } from '@playwright/test';

import type { TestUser } from './api';
import { API_URL } from './environment';
import { buildSession } from './events';

export const ADMIN = { role: 'staff', isAdmin: true, name: 'Priya Raman' } as const;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Skips the copies on covered screens, which stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getSlot(page: Page, hostName: string, startTime: string) {
  return page
    .getByRole('group', { name: `Times with ${hostName}`, exact: true })
    .getByRole('checkbox', { name: new RegExp(`^${startTime}`) });
}

export function expandHost(page: Page, hostName: string) {
  return getButton(page, new RegExp(`^${hostName},.*Show times`)).click();
}

/** Ten-minute slots for one family each, every 15 minutes from 16:00 tomorrow. */
export function buildSlots(admin: TestUser, hostNames: string[], slotCount: number) {
  const formatMinutes = (minutes: number) => `${16 + Math.floor(minutes / 60)}:${minutes % 60}`;
  return hostNames.flatMap((hostName) =>
    Array.from({ length: slotCount }, (_, index) =>
      buildSession(admin, formatMinutes(index * 15), formatMinutes(index * 15 + 10), {
        title: hostName,
        hostName,
        capacity: 1,
      }),
    ),
  );
}

export function cancelEvent(admin: TestUser, eventId: string, reason = '') {
  return admin.api.post('/events/{event_id}/cancel', {
    params: { path: { event_id: eventId } },
    body: { reason },
  });
}

export async function listRegistrations(user: TestUser) {
  return (await user.api.get('/registrations')).items;
}

/**
 * Cuts the connection at the next `method` request, either before the server receives it or after
 * the server has applied it. Every later request fails too, until the returned function is called.
 */
export async function dropConnection(page: Page, method: string, moment: 'request' | 'response') {
  let isDropped = false;
  let isRestored = false;
  await page.route(`${API_URL}/**`, async (route) => {
    if (isRestored) return route.fallback();
    if (!isDropped) {
      const request = route.request();
      const isWrite = request.method() === method && request.url().includes('/registrations');
      if (!isWrite) return route.fallback();
      isDropped = true;
      if (moment === 'response') await route.fetch();
    }
    return route.abort('connectionreset');
  });
  return () => {
    isRestored = true;
  };
}

/** Resolves once each cached list is in storage, where a cold start reads it. */
export function waitUntilCached(page: Page, queryNames: string[]) {
  return page.waitForFunction(
    (names) =>
      names.every((name) =>
        Object.keys(localStorage).some(
          (key) => key.startsWith('query-cache') && key.includes(name),
        ),
      ),
    queryNames,
  );
}
