import { captureScreen, expect, failRequests, setOffline, stallRequests, test } from '../support';
import { ADMIN, buildPeopleCsv, clickButton, uploadCsv } from '../support/schoolAdmin';

test('import', async ({ school, createUser, openApp }) => {
  await createUser({ name: 'Priya', email: `priya.raman@${school.domain}` });
  const page = await openApp(await createUser(ADMIN), { path: '/admin/import/users' });
  await expect(page.getByText('Start from a spreadsheet')).toBeVisible();
  await captureScreen(page, 'admin-import');

  await uploadCsv(page, Buffer.from('name,email\nRenée,renee@mail.example', 'latin1'));
  await expect(page.getByText('Save it as CSV UTF-8')).toBeVisible();
  await captureScreen(page, 'admin-import-refused');

  await uploadCsv(page, 'name,email,role\nSam,sam@mail.example,teacher\nJo,jo,parent');
  await expect(page.getByText('2 rows need fixing')).toBeVisible();
  await captureScreen(page, 'admin-import-errors');

  await uploadCsv(page, buildPeopleCsv(school));
  await expect(page.getByText('Check these rows')).toBeVisible();
  await captureScreen(page, 'admin-import-preview');

  await clickButton(page, 'Import 5 people');
  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'admin-import-complete');
});

test('people', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  await createUser({ name: 'Maya Okafor' });
  for (const [name, email] of [
    ['Bartholomew Featherstonehaugh-Montgomery', 'bartholomew.featherstonehaugh@mail.example'],
    ['ليلى حسن', 'layla.hassan@mail.example'],
  ] as const) {
    await admin.api.post('/users', { body: { name, email, role: 'parent' } });
  }
  const page = await openApp(admin, { path: '/admin/people' });
  await expect(page.getByText('4 people')).toBeVisible();
  await captureScreen(page, 'admin-people');

  await clickButton(page, 'Add a person');
  await clickButton(page, 'Add to school');
  await expect(page.getByText('Enter their name.')).toBeVisible();
  await captureScreen(page, 'admin-person-form');
  await clickButton(page, 'Close');

  await clickButton(page, /Bartholomew/);
  await clickButton(page, 'Issue sign-in code');
  await expect(page.getByRole('button', { name: 'Share code' })).toBeVisible();
  await captureScreen(page, 'admin-person-code');
  await clickButton(page, 'Close');

  await clickButton(page, 'Print codes');
  await page.getByRole('checkbox', { name: /Replace 1 unused code/ }).click();
  await captureScreen(page, 'admin-print-codes');
  await clickButton(page, 'Close');

  await page.getByLabel('Name or email').fill('Helen');
  await clickButton(page, /Helen Ward/);
  await clickButton(page, 'Deactivate');
  await clickButton(page, 'Deactivate account');
  await expect(page.getByText('only admin')).toBeVisible();
  await captureScreen(page, 'admin-person-last-admin');
  await clickButton(page, 'Close');

  await page.getByLabel('Name or email').fill('zzz');
  await expect(page.getByText('No one matches')).toBeVisible();
  await captureScreen(page, 'admin-people-no-matches');

  await failRequests(page, '/users');
  await page.getByLabel('Name or email').fill('error');
  await expect(page.getByText('Couldn’t load the people')).toBeVisible();
  await captureScreen(page, 'admin-people-error');

  await stallRequests(page, '/users');
  await page.getByLabel('Name or email').fill('loading');
  await expect(page.getByText('Couldn’t load the people')).toBeHidden();
  await captureScreen(page, 'admin-people-loading');
});

test('features', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ADMIN), { path: '/admin/features' });
  await page.getByRole('switch', { name: /Chat/ }).click();
  await expect(page.getByRole('switch', { name: /Chat/ })).not.toBeChecked();
  await captureScreen(page, 'admin-features');
});

test('audit log', async ({ createUser, openApp }) => {
  const admin = await createUser(ADMIN);
  const page = await openApp(admin, { path: '/admin/audit-log' });
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await captureScreen(page, 'audit-log-empty');

  const params = { path: { user_id: (await createUser({ name: 'Priya Raman' })).id } };
  await admin.api.patch('/users/{user_id}', { params, body: { role: 'staff', isAdmin: true } });
  await admin.api.patch('/school/features', { body: { map: false } });
  await admin.api.patch('/users/{user_id}', { params, body: { isActive: false } });
  await setOffline(page, true);
  await setOffline(page, false);
  await expect(page.getByText('turned the map off')).toBeVisible();
  await captureScreen(page, 'audit-log');

  await setOffline(page, true);
  await captureScreen(page, 'audit-log-offline');
});
