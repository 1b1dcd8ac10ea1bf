import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  failRequests,
  setOffline,
  stallRequests,
  test,
  type TestUser,
} from '../support';
import { buildSession, createPublishedEvent, ensureVenue, registerUser } from '../support/events';
import {
  chooseMenuAction,
  choosePhoto,
  fillField,
  ORGANIZER,
  patchEvent,
  pressButton,
} from '../support/organize';

const LONG_TITLE =
  'The Annual Inter-house Science, Technology, Engineering and Mathematics Showcase with Prize-giving and Light Refreshments'.slice(
    0,
    120,
  );

async function createFestival(staff: TestUser) {
  const venue = await ensureVenue(staff, 'Margaret Whitfield Performing Arts Auditorium');
  await createPublishedEvent(staff, {
    title: LONG_TITLE,
    venueId: venue.id,
    sessions: [buildSession(staff, '17:00', '18:00')],
  });
  return createPublishedEvent(staff, {
    title: 'Inter-house Robotics Final',
    venueId: venue.id,
    capacity: 3,
    certificateType: 'participation',
    registrationClosesAt: buildSession(staff, '12:00', '13:00').startAt,
    sessions: [
      buildSession(staff, '15:30', '16:15', { title: 'Qualifying heats' }),
      buildSession(staff, '16:20', '17:30', { title: 'Pit-lane tour', capacity: 12 }),
    ],
  });
}

async function captureSheet(page: Page, name: string) {
  const button = page.getByRole('button', { name: /^Close$/ }).last();
  // A trial click waits until the sheet has stopped moving.
  await button.click({ trial: true });
  await captureScreen(page, name);
}

// Each test captures up to twelve states, with an accessibility check of each.
test.slow();

test('the Organize tab and its sheets', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  const event = await createFestival(staff);
  await registerUser(staff, event.id, [event.sessions[0]?.id ?? '']);
  await createPublishedEvent(staff, {
    title: 'Open Day',
    sessions: [buildSession(staff, '00:00', '23:59', { dayOffset: 0 })],
  });
  await createPublishedEvent(staff, {
    title: 'Spelling Bee',
    certificateType: 'participation',
    sessions: [buildSession(staff, '10:00', '11:00', { dayOffset: -3 })],
  });
  await staff.api.post('/events/{event_id}/duplicate', {
    params: { path: { event_id: event.id } },
    body: {},
  });
  await staff.api.post('/events', { body: { title: 'Book Swap' } });
  const page = await openApp(staff, { path: '/organize' });

  await expect(page.getByText('Happening now')).toBeVisible();
  await captureScreen(page, 'organize-upcoming');
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expect(page.getByText('Book Swap')).toBeVisible();
  await captureScreen(page, 'organize-drafts');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('Spelling Bee')).toBeVisible();
  await captureScreen(page, 'organize-past');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await pressButton(page, 'More for Open Day');
  await captureSheet(page, 'organize-menu');
  await pressButton(page, 'Close');
  for (const [actionName, name] of [
    ['Repeat weekly', 'organize-series'],
    ['Duplicate', 'organize-duplicate'],
    ['Cancel event', 'organize-cancel'],
  ] as const) {
    await chooseMenuAction(page, 'Open Day', actionName);
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await captureSheet(page, name);
    await pressButton(page, 'Close');
  }
});

test('the Organize tab without events', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ORGANIZER), { path: '/organize' });
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'organize-empty');

  await stallRequests(page, '/events');
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await captureScreen(page, 'organize-loading');

  await failRequests(page, '/events');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('Couldn’t load your events')).toBeVisible();
  await captureScreen(page, 'organize-error');

  await pressButton(page, 'New event');
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-new-invalid');
  await fillField(page, 'Title', 'Lantern Night');
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'editor-save-error');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-sessions-empty');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-review-incomplete');
  await pressButton(page, 'Close the editor');
  await captureSheet(page, 'editor-exit');
  await pressButton(page, /^Finish later/);
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await setOffline(page, true);
  await expect(page.getByText('Unsaved changes on this phone')).toBeVisible();
  await captureScreen(page, 'organize-offline-unsaved');
});

test('the editor of a cancelled event', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  const event = await createPublishedEvent(staff);
  await staff.api.post('/events/{event_id}/cancel', {
    params: { path: { event_id: event.id } },
    body: {},
  });
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });

  await expect(page.getByText('This event was cancelled')).toBeVisible();
  await captureScreen(page, 'editor-locked');
});

test('the event editor', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  await ensureVenue(staff, 'Science Lab 3');
  const event = await createFestival(staff);
  await registerUser(staff, event.id, [event.sessions[0]?.id ?? '']);
  const page = await openApp(staff, { path: `/event-editor/${event.id}` });

  await expect(page.getByRole('radio', { name: 'Workshop' })).toBeVisible();
  await captureScreen(page, 'editor-details');
  await choosePhoto(page, 'assets/certificates/festive.png');
  await page.getByRole('button', { name: 'Remove photo' }).click({ trial: true });
  await expect(page.locator('img[src^="blob:"], img[src^="data:"]').last()).toBeVisible();
  await captureScreen(page, 'editor-cover');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Next');
  await expect(page.getByText('Venue already booked')).toBeVisible();
  await captureScreen(page, 'editor-venue');
  await pressButton(page, /^Venue,/);
  await captureSheet(page, 'editor-venue-search');
  await pressButton(page, 'Close');
  await pressButton(page, 'Next');
  await pressButton(page, /^Qualifying heats/);
  await captureSheet(page, 'editor-session');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add appointment slots');
  await fillField(page, 'Hosts', 'Ms Okonkwo-Fitzgerald\nليلى حسن');
  await captureSheet(page, 'editor-slots');
  await pressButton(page, 'Add 24 slots');
  await captureScreen(page, 'editor-sessions');
  await pressButton(page, /^Ms Okonkwo/);
  await page
    .getByRole('button', { name: /Appointment · / })
    .nth(1)
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-host-slots');
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-registration');
  await page.getByText('Each certificate gets').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-certificate');
  await pressButton(page, 'Next');
  await captureScreen(page, 'editor-review');
  await patchEvent(staff, event.id, { version: event.version, capacity: 40 });
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Someone else saved this event')).toBeInViewport();
  await captureScreen(page, 'editor-conflict');
});
