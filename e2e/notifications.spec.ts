import type { Page } from '@playwright/test';

import { expect, getPushes, setOffline, test as baseTest } from './support';
import type { TestUser } from './support/api';
import { createWaitlist } from './support/notifications';
import { ORGANIZER, pressButton } from './support/organize';

type Waitlist = Awaited<ReturnType<typeof createWaitlist>> & {
  holder: TestUser;
  student: TestUser;
};

const test = baseTest.extend<{ waitlist: Waitlist }>({
  waitlist: async ({ createUser }, provideFixture) => {
    const [admin, holder, student] = await Promise.all([
      createUser(ORGANIZER),
      createUser({ name: 'Leo Fischer' }),
      createUser(),
    ]);
    await provideFixture({ holder, student, ...(await createWaitlist(admin, holder, student)) });
  },
});

/** Rows that exist at the first load are the backlog, which shows no alert. */
function waitUntilInboxLoaded(page: Page) {
  return page.waitForFunction(() => localStorage.getItem('seen-notifications.v1'));
}

function getAlerts(page: Page) {
  return page.evaluate(() => window.belltowerDevice.notifications);
}

test('a cancellation promotes the next user, who gets a push and the ticket live', async ({
  waitlist: { event, holder, student },
  openApp,
}) => {
  const path = `/events/${event.id}`;
  const [holderPage, page] = await Promise.all([
    openApp(holder, { path }),
    openApp(student, { path }),
  ]);
  await expect(page.getByRole('button', { name: 'Leave waitlist' })).toBeVisible();
  await waitUntilInboxLoaded(page);

  await pressButton(holderPage, 'Cancel registration');
  await pressButton(holderPage, 'Give up my seat');

  await pressButton(page, 'My ticket');
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  expect(await getAlerts(page)).toMatchObject([{ title: 'You have a seat' }]);
  expect(await getPushes(student.id)).toMatchObject([{ title: 'You have a seat' }]);
});

test('a promotion during an outage arrives after reconnecting, and its alert opens the event', async ({
  waitlist,
  openApp,
}) => {
  const page = await openApp(waitlist.student);
  await waitUntilInboxLoaded(page);
  await setOffline(page, true);
  await waitlist.releaseSeat();

  await setOffline(page, false);
  await expect.poll(() => getAlerts(page)).toHaveLength(1);
  await page.evaluate(() => {
    const { notifications, tapNotification } = window.belltowerDevice;
    tapNotification?.(notifications[0]?.data ?? {});
  });

  await expect(page.getByRole('button', { name: 'My ticket', exact: true })).toBeVisible();
});

test('a background fetch shows the alert without a socket', async ({ waitlist, openApp }) => {
  const page = await openApp(waitlist.student, {
    beforeLoad: (newPage) => newPage.routeWebSocket(/\/socket$/, (socket) => socket.close()),
  });
  await waitUntilInboxLoaded(page);
  await waitlist.releaseSeat();

  await page.evaluate(() => window.belltowerDevice.runBackgroundFetch?.());

  expect(await getAlerts(page)).toMatchObject([{ title: 'You have a seat' }]);
});

test('the bell counts the backlog until all is marked as read', async ({ waitlist, openApp }) => {
  await waitlist.releaseSeat();
  const page = await openApp(waitlist.student);

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, 'Mark all read');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  expect(await getAlerts(page)).toEqual([]);
});

test('a kind that is turned off reaches the inbox without a push or an alert', async ({
  waitlist: { student, releaseSeat },
  openApp,
}) => {
  const page = await openApp(student, { path: '/profile' });
  await waitUntilInboxLoaded(page);
  await page.getByRole('switch', { name: 'Seats from the waitlist' }).click();
  await expect
    .poll(async () => (await student.api.get('/me')).mutedNotificationKinds)
    .toEqual(['promotion']);
  await page.getByRole('tab', { name: 'Events', exact: true }).click();

  await releaseSeat();

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  expect([await getPushes(student.id), await getAlerts(page)]).toEqual([[], []]);
});
