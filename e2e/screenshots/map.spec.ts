import { captureScreen, expect, failRequests, setOffline, stallRequests, test } from '../support';
import {
  AUDITORIUM,
  getMapSearchField,
  ON_CAMPUS_OPTIONS,
  openVenueBySearch,
  signInSeededStudent,
} from '../support/campus';

test('map with its panels', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map', ...ON_CAMPUS_OPTIONS });
  await expect(page.getByRole('img', { name: 'Campus plan' })).toBeVisible();
  await captureScreen(page, 'map');

  await page.getByRole('button', { name: 'Main Building, 7 venues' }).click();
  await expect(page.getByRole('button', { name: /Dining Hall/ })).toBeVisible();
  await captureScreen(page, 'map-rooms');

  await page.getByRole('button', { name: /Dining Hall/ }).click();
  await expect(page.getByText('No events here today.')).toBeAttached();
  await captureScreen(page, 'map-venue-without-events');

  await getMapSearchField(page).fill('planetarium');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'map-search-no-matches');

  await getMapSearchField(page).fill('a ground');
  await expect(page.getByRole('button', { name: /Café Corner/ })).toBeVisible();
  await captureScreen(page, 'map-search');

  await expect(await openVenueBySearch(page, AUDITORIUM, 'auditorium')).toBeVisible();
  await captureScreen(page, 'map-venue');

  await setOffline(page, true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'map-offline');
});

test('map without location permission', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map', permissions: [] });
  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByText('Location is off').first()).toBeVisible();
  await captureScreen(page, 'map-location-denied');
});

test('map with a link to a deleted venue', async ({ openApp }) => {
  const page = await openApp(await signInSeededStudent(), { path: '/map?venueId=deleted' });
  await expect(page.getByRole('heading', { name: 'Venue not found' })).toBeVisible();
  await captureScreen(page, 'map-venue-not-found');
});

test('map before it has venues', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    path: '/map',
    beforeLoad: (page) => stallRequests(page, '/venues'),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'map-loading');

  await failRequests(page, '/venues');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Couldn’t load the map' })).toBeVisible();
  await captureScreen(page, 'map-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'No venues yet' })).toBeVisible();
  await captureScreen(page, 'map-empty');
});
