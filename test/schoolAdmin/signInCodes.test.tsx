import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSchoolUser } from '@test/factories/schoolAdmin';
import { fakeApi } from '@test/support/environment';
import { pressButton } from '@test/support/userActions';

import { renderPeople } from './support';

const CODE_PATH = '/users/{user_id}/sign-in-code';
const ISSUED_CODE = { signInCode: 'ABCD-1234-WXYZ', expiresAt: '2027-01-25T14:00:00Z' };

async function openSlipsSheet() {
  const counts = { withoutCodeCount: 2, withCodeCount: 1, maxSlipCount: 3000 };
  fakeApi.respond('get', '/sign-in-slips/counts', counts);
  const { device } = await renderPeople();
  await pressButton('Print codes');
  return device;
}

beforeEach(() => jest.useFakeTimers());

test('an issued code can be shared', async () => {
  const { device } = await renderPeople();
  fakeApi.respond('post', CODE_PATH, ISSUED_CODE);
  await pressButton(/Dana Okafor/);

  await pressButton('Issue sign-in code');
  await pressButton('Share code');

  expect(device.files.shareText).toHaveBeenCalledWith(expect.stringContaining('ABCD-1234-WXYZ'));
});

test('replacing an unused code asks first', async () => {
  await renderPeople(buildSchoolUser({ signInCodeExpiresAt: ISSUED_CODE.expiresAt }));
  await pressButton(/Dana Okafor/);

  await pressButton('Issue sign-in code');

  await screen.findByRole('button', { name: 'Replace code' });
  expect(fakeApi.getRequests('post', CODE_PATH)).toEqual([]);
});

test('a student is offered no code', async () => {
  await renderPeople(buildSchoolUser({ role: 'student' }));

  await pressButton(/Dana Okafor/);

  await screen.findByRole('button', { name: 'Deactivate' });
  expect(screen.queryByRole('button', { name: 'Issue sign-in code' })).toBeNull();
});

test('unused codes are replaced only on request', async () => {
  await openSlipsSheet();

  fireEvent.press(await screen.findByRole('checkbox', { name: /Replace 1 unused code/ }));
  await pressButton('Print 3 codes');

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/sign-in-slips')).toMatchObject([
      { body: { replaceExistingCodes: true } },
    ]),
  );
});

test('the PDF can be shared again without issuing new codes', async () => {
  const device = await openSlipsSheet();
  fakeApi.respond('post', '/sign-in-slips', '%PDF');

  await pressButton('Print 2 codes');
  await pressButton('Print or save PDF');

  expect(device.files.shareFile).toHaveBeenCalledTimes(2);
  expect(fakeApi.getRequests('post', '/sign-in-slips')).toHaveLength(1);
});

test('a lost PDF says how to print the codes again', async () => {
  await openSlipsSheet();
  fakeApi.disconnect('post', '/sign-in-slips');

  await pressButton('Print 2 codes');

  expect(await screen.findByText(/replace the unused codes/)).toBeOnTheScreen();
});

async function issueCodeAndEdit(savedUser = buildSchoolUser()) {
  await renderPeople();
  fakeApi.respond('post', CODE_PATH, ISSUED_CODE);
  fakeApi.respond('patch', '/users/{user_id}', savedUser);
  await pressButton(/Dana Okafor/);
  await pressButton('Issue sign-in code');
  await screen.findByText(ISSUED_CODE.signInCode);
  await pressButton('Edit details and role');
}

test('an issued code is still shown after the person is edited', async () => {
  await issueCodeAndEdit();

  await pressButton('Save');

  expect(await screen.findByText(ISSUED_CODE.signInCode)).toBeOnTheScreen();
});

test('a code that a role change revoked is no longer shown', async () => {
  await issueCodeAndEdit(buildSchoolUser({ role: 'attendee' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Attendee' }));
  await pressButton('Save');
  await pressButton('Change role');

  expect(await screen.findByRole('button', { name: 'Issue sign-in code' })).toBeOnTheScreen();
});
