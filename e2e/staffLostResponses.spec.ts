import type { Page } from '@playwright/test';

import { expect, getPushes, test } from './support';
import { createOpenEvent, scanTicket } from './support/checkin';
import { API_URL } from './support/environment';
import { createPublishedEvent, registerUser } from './support/events';
import {
  chooseMenuAction,
  fetchEvent,
  fillField,
  getSchoolDate,
  listEvents,
  ORGANIZER,
  pickValue,
  pressButton,
  skipSteps,
} from './support/organize';

const CONNECTION_ERROR = /We can’t reach Belltower/;

/** The server applies the next write, and the app gets no response to it. */
async function loseNextWriteResponse(page: Page, path: RegExp) {
  let isLost = false;
  await page.route(
    ({ origin, pathname }) => origin === API_URL && path.test(pathname),
    async (route) => {
      if (isLost || route.request().method() === 'GET') return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
}

async function pressAndLoseResponse(page: Page, buttonName: string | RegExp, path: RegExp) {
  await loseNextWriteResponse(page, path);
  await pressButton(page, buttonName);
  await expect(page.getByText(CONNECTION_ERROR)).toBeVisible();
}

test('saving a new event again leaves one event, with the later input', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  const page = await openApp(staff, { path: '/event-editor' });
  await fillField(page, 'Title', 'Lantern Night');
  await pressAndLoseResponse(page, 'Save draft', /^\/events$/);

  await fillField(page, 'Title', 'Lantern Festival');
  await pressButton(page, 'Save draft');

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect(await listEvents(staff, 'drafts')).toMatchObject([{ title: 'Lantern Festival' }]);
});

test('a new session that is renamed and saved again exists once', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  const event = await createPublishedEvent(staff);
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });
  await skipSteps(page, 2);
  await pressButton(page, 'Add a session');
  await fillField(page, 'Session title', 'Prizes');
  await pressButton(page, 'Add session');
  await pressAndLoseResponse(page, 'Save changes', /^\/events\/[^/]+$/);

  await pressButton(page, /^Prizes/);
  await fillField(page, 'Session title', 'Prize-giving');
  await pressButton(page, 'Update session');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  const { sessions } = await fetchEvent(staff, event.id);
  expect(sessions.slice(1)).toMatchObject([{ title: 'Prize-giving' }]);
});

test('a copy that is retried with another date exists once, on that date', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  await createPublishedEvent(staff, { title: 'Chess Club' });
  const page = await openApp(staff, { path: '/organize' });
  await chooseMenuAction(page, 'Chess Club', 'Duplicate');
  await pressAndLoseResponse(page, 'Create copy', /\/duplicate$/);

  await pickValue(page, 'Date of the copy', getSchoolDate(staff, 20));
  await pressButton(page, 'Create copy');

  await expect(page.getByRole('heading', { name: 'What’s happening?' })).toBeVisible();
  const dates = (await listEvents(staff, 'drafts')).map(({ startAt }) => startAt?.slice(0, 10));
  expect(dates).toEqual([getSchoolDate(staff, 20)]);
});

test('a series that is retried has each date once', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  await createPublishedEvent(staff, { title: 'Chess Club' });
  const page = await openApp(staff, { path: '/organize' });
  await chooseMenuAction(page, 'Chess Club', 'Repeat weekly');
  await pressAndLoseResponse(page, 'Publish 6 events', /\/series$/);

  await pressButton(page, 'Publish 6 events');

  await expect(page.getByRole('tab', { name: 'Upcoming · 7' })).toBeVisible();
  expect(await listEvents(staff, 'drafts')).toEqual([]);
});

test('a cancellation that is retried notifies once', async ({ createUser, openApp }) => {
  const [staff, student] = [await createUser(ORGANIZER), await createUser()];
  const event = await createPublishedEvent(staff);
  await registerUser(student, event.id);
  const page = await openApp(staff, { path: '/organize' });
  await chooseMenuAction(page, event.title, 'Cancel event');
  await pressAndLoseResponse(page, 'Cancel event', /\/cancel$/);

  await pressButton(page, 'Cancel event');

  await expect(page.getByText('Event cancelled')).toBeVisible();
  expect(await getPushes(student.id)).toHaveLength(1);
});

test('a deleted draft leaves the list', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  await staff.api.post('/events', { body: { title: 'Book Swap' } });
  const page = await openApp(staff, { path: '/organize' });
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await chooseMenuAction(page, 'Book Swap', 'Delete draft');
  await expect(page.getByText('Delete Book Swap?')).toBeVisible();
  await loseNextWriteResponse(page, /^\/events\/[^/]+$/);

  await page
    .getByRole('dialog', { name: 'Delete Book Swap?' })
    .getByRole('button', { name: 'Delete draft' })
    .click();

  await expect(page.getByText('No drafts')).toBeVisible();
});

test('a scan that is sent again stays green', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  const attendee = await gate.addAttendee();
  const page = await openApp(gate.staff, { path: gate.scannerPath });
  await loseNextWriteResponse(page, /\/checkins\/sync$/);
  const replay = page.waitForResponse(/\/checkins\/sync$/);

  await scanTicket(page, attendee.ticketCode);
  await replay;

  await expect(page.getByText(/to sync/)).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveText(/^Checked in/);
});

test('a walk-in is counted once', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  await createUser({ name: 'Ana Núñez' });
  const page = await openApp(gate.staff, { path: gate.attendeesPath });
  await pressButton(page, 'Add walk-in');

  await pressAndLoseResponse(page, /^Add Ana Núñez/, /\/walk-ins$/);

  await expect(page.getByText('1 of 1 arrived')).toBeVisible();
});
