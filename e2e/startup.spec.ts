import { expect, failRequests, setOffline, test } from './support';

test('the offline state survives a reload', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    beforeLoad: (page) => failRequests(page, '/me'),
  });
  await setOffline(page, true);

  await page.reload();

  await expect(page.getByText('You’re offline. Connect and try again.')).toBeVisible();
});
