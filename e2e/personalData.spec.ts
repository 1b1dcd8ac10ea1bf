import { readFile } from 'node:fs/promises';

import { expect, test } from './support';

test('a student’s request is confirmed by staff, which signs the student out', async ({
  createUser,
  openApp,
}) => {
  const studentPage = await openApp(await createUser(), { path: '/profile' });
  await studentPage.getByRole('button', { name: 'Request data deletion' }).click();
  await studentPage.getByRole('button', { name: 'Request deletion' }).click();
  await expect(studentPage.getByText('Deletion requested')).toBeVisible();
  const staff = await createUser({ role: 'staff', name: 'Priya Raman' });
  const staffPage = await openApp(staff, { path: '/profile' });

  await staffPage.getByRole('button', { name: 'Deletion requests' }).click();
  await staffPage.getByRole('button', { name: 'Confirm deletion for Maya Okafor' }).click();
  await staffPage.getByRole('button', { name: 'Delete data' }).click();

  await expect(staffPage.getByRole('heading', { name: 'No requests waiting' })).toBeVisible();
  await expect(studentPage.getByText('You’ve been signed out')).toBeVisible();
  expect(await studentPage.evaluate(() => JSON.stringify(localStorage))).not.toContain('Okafor');
});

test('a withdrawn request leaves the staff list', async ({ createUser, openApp }) => {
  const student = await createUser();
  const staff = await createUser({ role: 'staff' });
  await student.api.post('/deletion-requests');
  const page = await openApp(student, { path: '/profile' });

  await page.getByRole('button', { name: 'Withdraw request' }).click();

  await expect(page.getByRole('button', { name: 'Request data deletion' })).toBeVisible();
  expect((await staff.api.get('/deletion-requests')).items).toEqual([]);
});

test('a student downloads a copy of their data', async ({ createUser, openApp }) => {
  const student = await createUser();
  const page = await openApp(student, { path: '/profile' });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download my data' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content).account).toMatchObject({ name: student.name, email: student.email });
});
