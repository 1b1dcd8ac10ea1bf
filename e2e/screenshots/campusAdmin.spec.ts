import { captureScreen, expect, failRequests, test } from '../support';
import { ADMIN_OPTIONS, chooseImage, signInSeededAdmin } from '../support/campus';

test('venues', async ({ openApp }) => {
  const page = await openApp(await signInSeededAdmin(), { path: '/admin/venues' });
  await expect(page.getByRole('button', { name: /Art Studio/ })).toBeVisible();
  await captureScreen(page, 'admin-venues');

  await page.getByRole('button', { name: 'Add venue' }).click();
  await page.getByRole('button', { name: 'Save venue' }).click();
  await expect(page.getByText('Enter a name.').first()).toBeVisible();
  await captureScreen(page, 'admin-venue-new');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('searchbox', { name: 'Search venues' }).fill('Great Hall');
  await page.getByRole('button', { name: /Great Hall/ }).click();
  await expect(page.getByRole('img', { name: 'Campus plan' })).toBeVisible();
  await captureScreen(page, 'admin-venue-edit');

  await page.getByRole('button', { name: 'Delete Great Hall' }).click();
  await page.getByRole('button', { name: 'Delete venue' }).click();
  await expect(page.getByRole('alert')).toContainText('use this venue');
  await page.getByRole('textbox', { name: 'Directions' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-venue-in-use');
});

test('categories', async ({ openApp }) => {
  const page = await openApp(await signInSeededAdmin(), { path: '/admin/categories' });
  await expect(page.getByRole('button', { name: 'Competition' })).toBeVisible();
  await captureScreen(page, 'admin-categories');

  await page.getByRole('button', { name: 'Competition' }).click();
  await expect(page.getByRole('heading', { name: 'Edit category' })).toBeVisible();
  await captureScreen(page, 'admin-category-edit');
});

test('campus plan', async ({ openApp }) => {
  const page = await openApp(await signInSeededAdmin(), { path: '/admin/campus-plan' });
  await expect(page.getByRole('img', { name: 'Campus plan' })).toBeVisible();
  await captureScreen(page, 'admin-campus-plan');

  await page.getByRole('button', { name: 'Remove from the map' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-campus-plan-corners');
});

test('new school', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ADMIN_OPTIONS), { path: '/admin/venues' });
  await expect(page.getByRole('heading', { name: 'No venues yet' })).toBeVisible();
  await captureScreen(page, 'admin-venues-empty');

  await page.goto('/admin/campus-plan');
  await chooseImage(page, { name: 'plan.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await expect(page.getByRole('alert')).toContainText('couldn’t open this image');
  await captureScreen(page, 'admin-campus-plan-empty');
});

test('long names and a failed refresh', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN_OPTIONS);
  for (const name of [
    'قاعة المحاضرات الكبرى',
    'Sir Bartholomew Featherstonehaugh Memorial Lecture Theatre and Centre for the Performing, Visual and Digital Arts',
  ]) {
    const body = { name, building: 'Main Building', floor: '2', notes: '', lat: 42, lng: -71 };
    await admin.api.post('/venues', { body });
  }
  const page = await openApp(admin, { path: '/admin/venues' });
  await expect(page.getByText('2 venues')).toBeVisible();
  await captureScreen(page, 'admin-venues-long-names');

  await failRequests(page, '/venues');
  await page.reload();
  await expect(page.getByText(/^Couldn’t refresh/).first()).toBeVisible();
  await captureScreen(page, 'admin-venues-stale');
});
