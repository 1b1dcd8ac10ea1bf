import type { Page } from '@playwright/test';

import { captureScreen, expect, failRequests, setOffline, stallRequests, test } from '../support';
import { chooseSchool, openProviderPage } from '../support/signIn';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

async function captureProfileEnd(page: Page, name: string) {
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('sign-in, its school picker and the mismatch message', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('heading', { name: 'Belltower' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: /^School, / }).click();
  await page.getByRole('radio', { name: 'Northfield Academy' }).hover();
  await captureScreen(page, 'sign-in-schools');
  await page.getByRole('searchbox').fill('Hogwarts');
  await page.getByRole('heading', { name: 'No school matches' }).hover();
  await captureScreen(page, 'sign-in-schools-no-matches');
  await page.getByRole('button', { name: 'Close' }).click();

  await chooseSchool(page, 'Northfield Academy');
  const providerPage = await openProviderPage(page);
  await expect(providerPage.getByRole('heading', { name: 'Choose a test login' })).toBeVisible();
  await captureScreen(providerPage, 'sign-in-test-logins');
  await providerPage.getByRole('button', { name: 'Tom Avery' }).click();
  await expect(page.getByRole('alert')).toContainText("isn't part of this school");
  await captureScreen(page, 'sign-in-mismatch');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Sign in with school account' }).click();
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('school picker after the list failed to load', async ({ openApp }) => {
  const page = await openApp(null, { beforeLoad: (page) => failRequests(page, '/schools') });

  await page.getByRole('button', { name: /^School, / }).click();
  await page.getByRole('heading', { name: 'Couldn’t load the schools' }).hover();
  await captureScreen(page, 'sign-in-schools-error');
});

test('sign-in code, empty and refused', async ({ openApp }) => {
  const page = await openApp(null, { path: '/sign-in/code' });
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeField).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  await codeField.fill('7KQ2-M9XD-40TB');
  await codeField.press('Enter');
  await expect(page.getByText('That code didn’t work')).toBeVisible();
  await captureScreen(page, 'sign-in-code-refused');
});

test('profile of a student, through a deletion request', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/profile' });
  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
  await captureScreen(page, 'profile');
  await captureProfileEnd(page, 'profile-end');

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('heading', { name: 'Delete your data?' }).hover();
  await captureScreen(page, 'profile-deletion-sheet');
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(page.getByRole('button', { name: 'Withdraw request' })).toBeVisible();
  await captureProfileEnd(page, 'profile-deletion-requested');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).hover();
  await captureScreen(page, 'profile-sign-out');
});

test('profile of an admin with a long name', async ({ createUser, openApp }) => {
  const admin = await createUser({ name: LONG_NAME, role: 'staff', isAdmin: true });
  await (await createUser()).api.post('/deletion-requests');
  const page = await openApp(admin, { path: '/profile' });

  await expect(page.getByText('1 waiting')).toBeVisible();
  await captureScreen(page, 'profile-admin');
});

test('deletion requests and the confirmation', async ({ createUser, openApp }) => {
  const staff = await createUser({ name: 'Priya Raman', role: 'staff' });
  const parent = await createUser({ name: 'ليلى حسن', role: 'parent' });
  for (const user of [await createUser({ name: LONG_NAME }), parent, staff]) {
    await user.api.post('/deletion-requests');
  }
  const page = await openApp(staff, { path: '/deletion-requests' });
  const confirmButton = page.getByRole('button', { name: `Confirm deletion for ${LONG_NAME}` });
  await expect(confirmButton).toBeVisible();
  await captureScreen(page, 'deletion-requests');

  await confirmButton.click();
  await page.getByRole('button', { name: 'Not now' }).hover();
  await captureScreen(page, 'deletion-requests-confirm');
});

for (const [state, beforeLoad, expectedText] of [
  ['empty', undefined, 'No requests waiting'],
  ['loading', (page: Page) => stallRequests(page, '/deletion-requests'), 'Deletion requests'],
  ['error', (page: Page) => failRequests(page, '/deletion-requests'), 'Couldn’t load the requests'],
] as const) {
  test(`deletion requests in the ${state} state`, async ({ createUser, openApp }) => {
    const staff = await createUser({ role: 'staff' });
    const page = await openApp(staff, { path: '/deletion-requests', beforeLoad });

    await expect(page.getByRole('heading', { name: expectedText })).toBeVisible();
    await captureScreen(page, `deletion-requests-${state}`);
  });
}
