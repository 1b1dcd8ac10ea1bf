import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { ADMIN_OPTIONS, chooseImage, ON_CAMPUS_OPTIONS, SAMPLE_IMAGE_PATH } from './support/campus';
import { API_URL } from './support/environment';
import { createPublishedEvent, ensureVenue } from './support/events';

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test('an admin adds a venue by typing coordinates with decimal commas', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN_OPTIONS);
  const page = await openApp(admin, { path: '/admin/venues' });

  await pressButton(page, 'Add venue');
  await fillFields(page, { Name: 'Aula', Floor: '2', Latitude: '48,1374', Longitude: '11,5755' });
  await pressButton(page, 'Save venue');

  await expect(page.getByRole('button', { name: 'Aula' })).toContainText('Floor 2');
  expect((await admin.api.get('/venues')).items).toMatchObject([{ lat: 48.1374, lng: 11.5755 }]);
});

test('an admin places a venue at the current location', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ADMIN_OPTIONS), {
    path: '/admin/venues/edit',
    ...ON_CAMPUS_OPTIONS,
  });

  await pressButton(page, 'Use my location');

  await expect(page.getByRole('textbox', { name: 'Latitude' })).toHaveValue('42.33945');
  await expect(page.getByRole('textbox', { name: 'Longitude' })).toHaveValue('-71.21');
});

test('an admin moves a venue by tapping the map', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  const venue = await ensureVenue(admin);
  const page = await openApp(admin, { path: '/admin/venues' });

  await pressButton(page, 'Great Hall');
  await page.getByRole('group', { name: 'Venue position' }).click({ position: { x: 300, y: 30 } });
  await pressButton(page, 'Save venue');

  await expect(page.getByRole('heading', { name: 'Venues' })).toBeVisible();
  const movedVenue = await ensureVenue(admin);
  expect(movedVenue.lat).toBeGreaterThan(venue.lat);
  expect(movedVenue.lng).toBeGreaterThan(venue.lng);
});

test('saving again after a lost response adds the venue once', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  const page = await openApp(admin, { path: '/admin/venues' });
  await pressButton(page, 'Add venue');
  await fillFields(page, { Name: 'Aula', Latitude: '48.1', Longitude: '11.5' });
  await page.route(`${API_URL}/venues`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Save venue');
  await expect(page.getByRole('alert')).toContainText('can’t reach Belltower');

  await pressButton(page, 'Save venue');

  await expect(page.getByRole('button', { name: 'Aula' })).toBeVisible();
  expect((await admin.api.get('/venues')).items).toHaveLength(1);
});

test('leaving an edited venue asks first', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ADMIN_OPTIONS), { path: '/admin/venues' });
  await pressButton(page, 'Add venue');
  await fillFields(page, { Name: 'Aula' });

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Aula');
});

test('an unused venue is deleted', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  await ensureVenue(admin);
  const page = await openApp(admin, { path: '/admin/venues' });

  for (const name of ['Great Hall', 'Delete Great Hall', 'Delete venue'])
    await pressButton(page, name);

  await expect(page.getByRole('heading', { name: 'No venues yet' })).toBeVisible();
});

test('a category in use says how many events use it', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  await createPublishedEvent(admin, { categoryName: 'Competition' });
  const page = await openApp(admin, { path: '/admin/categories' });

  for (const name of ['Competition', 'Delete Competition', 'Delete category'])
    await pressButton(page, name);

  await expect(page.getByRole('alert')).toContainText('1 event uses this category');
});

test('an admin adds a category with a colour and an icon', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  const page = await openApp(admin, { path: '/admin/categories' });

  await pressButton(page, 'Add category');
  await fillFields(page, { Name: 'Concert' });
  await page.getByRole('radio', { name: 'Plum' }).click();
  await page.getByRole('radio', { name: 'Music' }).click();
  await pressButton(page, 'Save category');

  await expect(page.getByRole('button', { name: 'Concert', exact: true })).toBeVisible();
  expect((await admin.api.get('/categories')).items).toContainEqual(
    expect.objectContaining({ name: 'Concert', color: '#A03AB4', icon: 'music' }),
  );
});

test('an uploaded plan reaches a student’s map once its corners are saved', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN_OPTIONS);
  await ensureVenue(admin);
  const page = await openApp(admin, { path: '/admin/campus-plan' });

  await chooseImage(page, SAMPLE_IMAGE_PATH);
  await expect(page.getByRole('img', { name: 'Campus plan' })).toBeVisible();
  await page.getByRole('group', { name: 'Plan preview' }).click({ position: { x: 100, y: 40 } });
  await fillFields(page, {
    'Bottom right latitude': '42,699',
    'Bottom right longitude': '-72,448',
  });
  await pressButton(page, 'Save corners');

  await expect(page.getByText('The plan is on the map').first()).toBeVisible();
  expect((await admin.api.get('/campus-plan')).bounds).toMatchObject({
    south: 42.699,
    east: -72.448,
  });
  const studentPage = await openApp(await createUser(), { path: '/map' });
  await expect(studentPage.getByRole('img', { name: 'Campus plan' })).toBeVisible();
});

test('an admin removes the plan', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ADMIN_OPTIONS), { path: '/admin/campus-plan' });
  await chooseImage(page, SAMPLE_IMAGE_PATH);

  await pressButton(page, 'Remove from the map');
  await pressButton(page, 'Remove plan');

  await expect(page.getByRole('button', { name: 'Choose image' })).toBeVisible();
});
