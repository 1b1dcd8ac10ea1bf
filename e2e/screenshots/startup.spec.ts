import { captureScreen, expect, failRequests, stallRequests, test } from '../support';

test('startup while the account loads', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    beforeLoad: (page) => stallRequests(page, '/me'),
  });

  await expect(page.getByLabel('Loading your account')).toBeVisible();
  await captureScreen(page, 'startup-loading');
});

test('startup after the account failed to load', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    beforeLoad: (page) => failRequests(page, '/me'),
  });

  await expect(page.getByRole('heading', { name: 'Couldn’t load your account' })).toBeVisible();
  await captureScreen(page, 'startup-error');
});
