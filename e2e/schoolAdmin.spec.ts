import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { ADMIN, buildPeopleCsv, clickButton, uploadCsv } from './support/schoolAdmin';

test('an admin imports people and prints codes for the parents', async ({
  school,
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(ADMIN), { path: '/admin/people' });

  await clickButton(page, 'Import a list');
  await uploadCsv(page, buildPeopleCsv(school));
  await clickButton(page, 'Import 5 people');
  await clickButton(page, 'Done');
  await expect(page.getByRole('heading', { name: '6 people' })).toBeVisible();
  await clickButton(page, 'Print codes');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Print 3 codes');

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF/);
});

test('a venue file with an error imports nothing until it is corrected', async ({
  createUser,
  openApp,
}) => {
  const admin = await createUser(ADMIN);
  const page = await openApp(admin, { path: '/admin/import/venues' });
  const validRows = 'Name;Building;Lat;Lng\nLab 1;Science;42,36;-71,06\nLab 2;Science;;\n';

  await uploadCsv(page, `${validRows}Gym;Sports;;`);
  await expect(page.getByText('“Gym” has no coordinates')).toBeVisible();
  await uploadCsv(page, validRows);
  await clickButton(page, 'Import 2 venues');

  await expect(page.getByText('2 venues added.')).toBeVisible();
  const { items } = await admin.api.get('/venues');
  expect(items.map(({ lat }) => lat)).toEqual([42.36, 42.36]);
});

test('the code of a newly added parent signs them in', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const page = await openApp(admin, { path: '/admin/people' });

  await clickButton(page, 'Add a person');
  await page.getByLabel('Full name').fill('Dana Okafor');
  await page.getByLabel('Email', { exact: true }).fill('dana@mail.example');
  await clickButton(page, 'Add to school');
  await clickButton(page, 'Issue sign-in code');
  const signInCode = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await admin.api.post('/auth/sign-in-code', { body: { signInCode } });
  const { items } = await admin.api.get('/users', { params: { query: { role: 'parent' } } });
  expect(items).toMatchObject([{ name: 'Dana Okafor', state: 'signed_in' }]);
});

test('a role change signs the user out and is in the audit log', async ({
  createUser,
  openApp,
}) => {
  const student = await createUser({ name: 'Ana Núñez' });
  const page = await openApp(await createUser(ADMIN), { path: '/admin/people' });

  await page.getByLabel('Name or email').fill('nunez');
  await expect(page.getByRole('heading', { name: '1 person' })).toBeVisible();
  await clickButton(page, /Ana Núñez/);
  await clickButton(page, 'Edit details and role');
  await page.getByRole('dialog').getByRole('radio', { name: 'Staff' }).click();
  await clickButton(page, 'Save');
  await clickButton(page, 'Change role');
  await expect(page.getByRole('switch', { name: /School admin/ })).toBeVisible();
  await page.goto('/admin/audit-log');

  await expect(
    page.getByText('Helen Ward changed the role of Ana Núñez from student to staff.'),
  ).toBeVisible();
  await expect(student.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('turning the map off removes its tab from an open app', async ({ createUser, openApp }) => {
  const studentPage = await openApp(await createUser());
  const mapTab = studentPage.getByRole('tab', { name: 'Map' });
  await expect(mapTab).toBeVisible();
  const adminPage = await openApp(await createUser(ADMIN), { path: '/admin/features' });

  await adminPage.getByRole('switch', { name: /Campus map/ }).click();

  await expect(mapTab).toBeHidden();
});
