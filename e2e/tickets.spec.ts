import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, setOffline, test } from './support';
import { ADMIN, cancelEvent, getButton, getVisibleText, waitUntilCached } from './support/attendee';
import { buildSession, createPublishedEvent, registerUser } from './support/events';

async function decodeTicket(page: Page) {
  const image = PNG.sync.read(await page.getByRole('img', { name: 'Ticket QR code' }).screenshot());
  const code = jsQR(new Uint8ClampedArray(image.data), image.width, image.height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) throw new Error('The ticket screenshot holds no dark-on-light QR code');
  return { image, code };
}

function getReminders(page: Page) {
  return page.evaluate(() => window.belltowerDevice.reminders);
}

test('a dark ticket is black on white with a 4-module margin, and decodes', async ({
  createUser,
  openApp,
}) => {
  const student = await createUser();
  const event = await createPublishedEvent(await createUser(ADMIN));
  const { id, ticketCode } = await registerUser(student, event.id);
  const page = await openApp(student, {
    path: `/tickets/${id}`,
    colorScheme: 'dark',
    deviceScaleFactor: 2,
  });

  const { image, code } = await decodeTicket(page);

  const { topLeftCorner, topRightCorner } = code.location;
  const moduleSize = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const getRedValue = (offset: number) => image.data[Math.round(offset) * (image.width + 1) * 4];
  expect(code.data).toBe(ticketCode);
  expect(topLeftCorner.x / moduleSize).toBeGreaterThanOrEqual(3.95);
  expect(getRedValue(topLeftCorner.x / 2)).toBe(255);
  expect(getRedValue(topLeftCorner.x + moduleSize / 2)).toBe(0);
});

test('a ticket that was never opened works after an offline cold start', async ({
  createUser,
  openApp,
}) => {
  const student = await createUser();
  const event = await createPublishedEvent(await createUser(ADMIN));
  const { ticketCode } = await registerUser(student, event.id);
  const page = await openApp(student, { deviceScaleFactor: 2 });
  await waitUntilCached(page, ['registrations']);

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('tab', { name: 'My events' }).click();
  await getButton(page, 'My ticket, Robotics Final').click();

  expect((await decodeTicket(page)).code.data).toBe(ticketCode);
});

test('Add to calendar opens the phone’s dialog with the event', async ({ createUser, openApp }) => {
  const student = await createUser();
  const event = await createPublishedEvent(await createUser(ADMIN));
  const { id } = await registerUser(student, event.id);
  const page = await openApp(student, { path: `/tickets/${id}` });

  await getButton(page, 'Add to calendar').click();

  expect(await page.evaluate(() => window.belltowerDevice.calendarEvents)).toMatchObject([
    {
      title: 'Robotics Final',
      startAt: new Date(event.startAt!),
      endAt: new Date(event.endAt!),
      location: 'Great Hall, Main Building',
    },
  ]);
});

test('the first registration offers notifications and schedules a reminder', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN);
  const event = await createPublishedEvent(admin);
  const page = await openApp(await createUser(), {
    path: `/events/${event.id}`,
    beforeLoad: (page) =>
      page.addInitScript(() =>
        localStorage.setItem('belltower.notificationPermission', 'undetermined'),
      ),
  });
  await getButton(page, 'Register').click();
  await getButton(page, 'Confirm registration').click();

  await getButton(page, 'Turn on notifications').click();

  await expect
    .poll(() => getReminders(page))
    .toMatchObject([
      { title: 'Robotics Final', fireAt: new Date(buildSession(admin, '15:00', '15:30').startAt) },
    ]);
});

test('a background fetch corrects the reminder of a moved event', async ({
  createUser,
  openApp,
}) => {
  const [admin, student] = [await createUser(ADMIN), await createUser()];
  const event = await createPublishedEvent(admin);
  await registerUser(student, event.id);
  const page = await openApp(student, {
    beforeLoad: (page) => page.routeWebSocket(/\/socket/, () => {}),
  });
  await expect.poll(() => getReminders(page)).toHaveLength(1);

  await admin.api.patch('/events/{event_id}', {
    params: { path: { event_id: event.id } },
    body: {
      version: event.version,
      sessions: [buildSession(admin, '18:00', '19:00', { id: event.sessions[0]!.id })],
    },
  });
  await page.evaluate(() => window.belltowerDevice.runBackgroundFetch?.());

  expect(await getReminders(page)).toMatchObject([{ body: 'Starts at 18:00 · Great Hall' }]);
});

test('cancelling the event removes its reminder and marks it in My events', async ({
  createUser,
  openApp,
}) => {
  const [admin, student] = [await createUser(ADMIN), await createUser()];
  const event = await createPublishedEvent(admin);
  await registerUser(student, event.id);
  const page = await openApp(student);
  await expect.poll(() => getReminders(page)).toHaveLength(1);

  await cancelEvent(admin, event.id);
  await page.getByRole('tab', { name: 'My events' }).click();

  await expect(getVisibleText(page, 'Event cancelled')).toBeVisible();
  await expect.poll(() => getReminders(page)).toEqual([]);
});
