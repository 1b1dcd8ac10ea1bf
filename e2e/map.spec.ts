import type { Locator, Page } from '@playwright/test';

import { expect, setOffline, test } from './support';
import {
  ADMIN_OPTIONS,
  AUDITORIUM,
  getMapSearchField,
  ON_CAMPUS_OPTIONS,
  openVenueBySearch,
  signInSeededStudent,
} from './support/campus';
import { buildSession, createPublishedEvent, ensureVenue } from './support/events';

const FULL_VIEWPORT = { width: 390, height: 844 };
const KEYBOARD_VIEWPORT = { width: 390, height: 520 };

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} is not visible`);
  return { ...box, bottom: box.y + box.height };
}

/** Returns how far the pin's tip is from the centre of the map between search field and panel. */
async function getPinOffset(page: Page, venueName: string) {
  const pin = await getBox(page.getByRole('button', { name: `Selected: ${venueName}` }));
  const field = await getBox(getMapSearchField(page));
  const panel = await getBox(page.getByRole('region', { name: venueName }));
  return Math.hypot(
    pin.x + pin.width / 2 - panel.width / 2,
    pin.bottom - (field.bottom + panel.y) / 2,
  );
}

test('search lists whole names above the keyboard, and a tap centres the pin', async ({
  openApp,
}) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map' });
  await getMapSearchField(page).click();
  await page.setViewportSize(KEYBOARD_VIEWPORT);

  await getMapSearchField(page).pressSequentially('Hall');

  const results = page.getByRole('region', { name: 'Search results' });
  await expect(results.getByRole('heading', { name: '4 venues' })).toBeVisible();
  for (const name of ['Dining Hall', 'Great Hall', 'Recital Hall', 'Sports Hall']) {
    await expect(results.getByText(name, { exact: true })).toBeInViewport({ ratio: 1 });
  }

  await results.getByRole('button', { name: 'Sports Hall' }).click();
  await page.setViewportSize(FULL_VIEWPORT);

  await expect.poll(() => getPinOffset(page, 'Sports Hall')).toBeLessThan(10);
});

test('a long name wraps on a small phone with large text', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), {
    path: '/map',
    viewport: { width: 320, height: 640 },
    fontScale: 2,
  });

  await getMapSearchField(page).fill('whitfield');

  await expect(page.getByRole('region').getByText(AUDITORIUM)).toBeInViewport({ ratio: 1 });
});

test('rooms on one coordinate open as a list from the lowest floor up', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map' });

  await page.getByRole('button', { name: 'Sports Centre, 3 venues' }).click();

  const rooms = page
    .getByRole('region', { name: 'Sports Centre' })
    .getByRole('button', { name: /floor|Basement/ });
  await expect(rooms).toHaveText([/Swimming Pool/, /Sports Hall/, /Dance Studio/]);
});

test('pins merge when zoomed out, and a tap splits them', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map' });
  const cluster = page.getByRole('button', { name: '25 venues', exact: true });
  for (let step = 0; step < 4; step += 1)
    await page.getByRole('button', { name: 'Zoom out' }).click();

  await cluster.click();

  await expect(cluster).toBeHidden();
  await expect(page.getByRole('button', { name: /venues$/ }).first()).toBeInViewport();
});

test('search, the plan and today’s events work after an offline restart', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map' });
  await expect(page.getByRole('img', { name: 'Campus plan' })).toBeVisible();
  const panel = await openVenueBySearch(page, 'Café Corner');
  await expect(panel.getByText('No events here today.')).toBeVisible();
  await setOffline(page, true);
  await page.reload();

  await getMapSearchField(page).fill('CAFE');
  await page.getByRole('button', { name: 'Café Corner' }).click();

  await expect(panel.getByText('Just inside the garden entrance.')).toBeVisible();
  await expect(panel.getByText('No events here today.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Campus plan' })).toBeVisible();
});

test('with location allowed, the map shows the user and the distance', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map', ...ON_CAMPUS_OPTIONS });

  const panel = await openVenueBySearch(page, AUDITORIUM);

  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(panel.getByText('120 m away')).toBeVisible();
});

test('with location denied, the map works without the user’s marker', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map', permissions: [] });

  await page.getByRole('button', { name: 'Show my location' }).click();

  await expect(page.getByRole('alert')).toContainText('Location is off');
  await expect(await openVenueBySearch(page, AUDITORIUM)).toContainText('Arts Centre');
  await expect(page.getByRole('img', { name: 'You are here' })).toBeHidden();
});

test('a room lists the session that is held there today', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  const room = await ensureVenue(admin, 'Room 12');
  const session = buildSession(admin, '23:50', '23:59', {
    dayOffset: 0,
    title: 'Stargazing',
    venueId: room.id,
  });
  await createPublishedEvent(admin, { title: 'Science Night', sessions: [session] });
  const page = await openApp(await createUser(), { path: '/map' });

  const panel = await openVenueBySearch(page, 'Room 12');

  await expect(panel.getByRole('button', { name: 'Science Night · Stargazing' })).toContainText(
    '23:50 – 23:59',
  );
});

test('“Show on map” opens the venue each time', async ({ createUser, openApp }) => {
  await createPublishedEvent(await createUser(ADMIN_OPTIONS));
  const page = await openApp(await createUser(), { path: '/events' });

  for (let visit = 0; visit < 2; visit += 1) {
    await page.getByRole('button', { name: 'Robotics Final' }).click();
    await page.getByRole('button', { name: 'Show on map' }).click();
    await expect(page.getByRole('region', { name: 'Great Hall' })).toBeVisible();
    await expect.poll(() => getPinOffset(page, 'Great Hall')).toBeLessThan(10);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('tab', { name: 'Events', exact: true }).click();
  }
});

test('dragging the panel down closes it', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map' });
  const panel = await openVenueBySearch(page, 'Great Hall');
  await panel.getByRole('heading', { name: 'Great Hall' }).hover();

  await page.mouse.down();
  await page.mouse.move(150, FULL_VIEWPORT.height - 40, { steps: 10 });
  await page.mouse.up();

  await expect(panel).toBeHidden();
});

test('a long result list scrolls to its last venue', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  for (let roomNumber = 100; roomNumber <= 210; roomNumber++) {
    const body = { name: `Room ${roomNumber}`, building: '', floor: '', notes: '', lat: 1, lng: 1 };
    await admin.api.post('/venues', { body });
  }
  const page = await openApp(admin, { path: '/map' });
  await getMapSearchField(page).fill('room');

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Room 210')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
