import { addDaysToDateKey, formatShortDate, getDateKey } from '@/lib/schoolTime';

import { expect, setOffline, stallRequests, test } from './support';
import { ADMIN, getButton, getHeading, getVisibleText, waitUntilCached } from './support/attendee';
import { buildSession, createPublishedEvent, registerUser } from './support/events';

test('a new school shows "No upcoming events"', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ role: 'attendee' }));

  await expect(getHeading(page, 'No upcoming events')).toBeVisible();
});

test('a category chip lists only its events', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  await createPublishedEvent(admin, { title: 'Robotics Final', categoryName: 'Competition' });
  await createPublishedEvent(admin, { title: 'Kitchen Chemistry', categoryName: 'Workshop' });
  const page = await openApp(await createUser());
  await expect(getButton(page, /^Robotics Final/)).toBeVisible();

  await page.getByRole('radio', { name: 'Workshop' }).click();

  await expect(getButton(page, /^Kitchen Chemistry/)).toBeVisible();
  await expect(getButton(page, /^Robotics Final/)).toBeHidden();
});

test('the date picker lists only that day', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  await createPublishedEvent(admin, { title: 'Robotics Final' });
  const sessions = [buildSession(admin, '23:00', '23:30', { dayOffset: 3 })];
  await createPublishedEvent(admin, { title: 'Stargazing', sessions });
  const page = await openApp(await createUser());

  await getButton(page, 'Pick a date').click();
  await page
    .getByTestId('date-time-input')
    .fill(addDaysToDateKey(getDateKey(Date.now(), admin.school.timezone), 3));
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();

  await expect(getButton(page, /^Stargazing/)).toBeVisible();
  await expect(getButton(page, /^Robotics Final/)).toBeHidden();
});

test('a phone in Asia/Seoul groups and shows events in the school’s zone', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN);
  const session = buildSession(admin, '15:30', '17:30');
  await createPublishedEvent(admin, { sessions: [session] });

  const page = await openApp(await createUser(), { timezoneId: 'Asia/Seoul' });

  await expect(getButton(page, /^Robotics Final, 15:30/)).toBeVisible();
  await expect(getHeading(page, 'Tomorrow')).toBeVisible();
  await expect(
    getVisibleText(
      page,
      `${formatShortDate(session.startAt, admin.school.timezone)} · New York time`,
    ),
  ).toBeVisible();
});

test('a cold start draws the cache before any request returns', async ({ createUser, openApp }) => {
  const [admin, student] = [await createUser(ADMIN), await createUser()];
  await registerUser(student, (await createPublishedEvent(admin)).id);
  const page = await openApp(student);
  await waitUntilCached(page, ['upcoming', 'registrations']);

  await stallRequests(page, /./);
  await page.reload();

  await expect(getButton(page, /^Robotics Final.*19 seats left, Registered$/)).toBeVisible();
});

test('an offline cold start can search every page and open an event', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN);
  const weeklyEvent = await createPublishedEvent(admin, { title: 'Chess Club' });
  const todayKey = getDateKey(Date.now(), admin.school.timezone);
  for (const firstDayOffset of [2, 54]) {
    const { items } = await admin.api.post('/events/{event_id}/series', {
      params: { path: { event_id: weeklyEvent.id } },
      body: {
        dates: Array.from({ length: 52 }, (_, index) =>
          addDaysToDateKey(todayKey, firstDayOffset + index),
        ),
      },
    });
    await admin.api.post('/events/publish', { body: { eventIds: items.map(({ id }) => id) } });
  }
  const sessions = [buildSession(admin, '18:00', '19:00', { dayOffset: 120 })];
  await createPublishedEvent(admin, { title: 'Café Concert', sessions });
  const page = await openApp(await createUser());
  await waitUntilCached(page, ['upcoming', 'categories', 'venues']);

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('searchbox', { name: 'Search events' }).fill('cafe');
  await getButton(page, /^Café Concert/).click();

  await expect(getHeading(page, 'Café Concert')).toBeVisible();
  await expect(getVisibleText(page, /^Offline/).last()).toBeVisible();
  await expect(getVisibleText(page, 'Connect to register')).toBeVisible();
});

test('six staff tabs stay whole and reachable at 320 wide and font scale 2', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(ADMIN), {
    viewport: { width: 320, height: 640 },
    fontScale: 2,
  });

  for (const label of ['Events', 'My events', 'Chat', 'Map', 'Organize', 'Profile']) {
    const tab = page.getByRole('tab', { name: label, exact: true });
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(tab.getByText(label)).toBeInViewport({ ratio: 0.99 });
  }
  await expect(page.getByRole('tab', { name: 'Events', exact: true })).not.toBeInViewport();
});
