import { expect, setOffline, test } from './support';
import { API_URL } from './support/environment';
import { chooseSchool, openProviderPage, signInThroughProvider, signOut } from './support/signIn';

const SCHOOL_NAME = 'Northfield Academy';

test('acceptance check 1: an account of another school gets the mismatch message', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await signInThroughProvider(page, SCHOOL_NAME, 'Tom Avery');

  await expect(page.getByText("Your account isn't part of this school")).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Events', exact: true })).toBeHidden();
});

test('a student signs in on the provider’s page and reaches Events', async ({ openApp }) => {
  const page = await openApp(null);

  await signInThroughProvider(page, SCHOOL_NAME, 'Maya Okafor');

  await expect(page.getByRole('heading', { name: 'Events', exact: true })).toBeVisible();
});

test('a parent signs in with a code, typed in lower case', async ({ createUser, openApp }) => {
  const admin = await createUser({ role: 'staff', isAdmin: true });
  const parent = await admin.api.post('/users', {
    body: { name: 'Daniel Okafor', email: 'daniel@family.example', role: 'parent' },
  });
  const { signInCode } = await admin.api.post('/users/{user_id}/sign-in-code', {
    params: { path: { user_id: parent.id } },
  });
  const page = await openApp(null);

  await page.getByRole('button', { name: 'I have a sign-in code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(signInCode.toLowerCase());
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Daniel Okafor' })).toBeVisible();
});

test('cancelling on the provider’s page stays on Sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await chooseSchool(page, SCHOOL_NAME);
  const providerPage = await openProviderPage(page);

  await providerPage.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');
});

test('the school is remembered after sign-out and a restart', async ({ openApp }) => {
  const page = await openApp(null);
  await signInThroughProvider(page, SCHOOL_NAME, 'Maya Okafor');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await signOut(page);
  await page.reload();

  await expect(page.getByRole('button', { name: `School, ${SCHOOL_NAME}` })).toBeVisible();
});

test('sign-out revokes the access token', async ({ createUser, openApp }) => {
  const student = await createUser();
  const page = await openApp(student, { path: '/profile' });
  const response = page.waitForResponse(`${API_URL}/auth/sign-out`);

  await signOut(page);
  await response;

  await expect(student.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('an offline sign-out survives a restart', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/profile' });
  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
  await setOffline(page, true);

  await signOut(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Belltower' })).toBeVisible();
});
