import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '@test/factories/pages';
import { buildSchoolUser } from '@test/factories/schoolAdmin';
import { fakeApi } from '@test/support/environment';
import { pressButton } from '@test/support/userActions';

import { renderPeople } from './support';

const USER_PATH = '/users/{user_id}';
const getPatchBodies = () => fakeApi.getRequests('patch', USER_PATH).map(({ body }) => body);

async function submitNewParent() {
  await pressButton('Add a person');
  fireEvent.changeText(await screen.findByLabelText('Full name'), ' Dana  Okafor');
  fireEvent.changeText(screen.getByLabelText('Email'), 'Dana@mail.example');
  await pressButton('Add to school');
}

function failWithDuplicateEmail() {
  const details = { existingId: buildSchoolUser().id };
  fakeApi.fail('post', '/users', { status: 409, error: 'duplicate_email', details });
}

beforeEach(() => jest.useFakeTimers());

test('the search and the filters are sent together', async () => {
  await renderPeople();

  fireEvent.press(await screen.findByRole('radio', { name: 'Parents' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Not signed in' }));
  fireEvent.changeText(screen.getByLabelText('Name or email'), 'dana ');

  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/users').at(-1)?.query).toEqual({
      q: 'dana',
      role: 'parent',
      state: 'not_signed_in',
    }),
  );
});

test('a search without results says so', async () => {
  await renderPeople();
  fakeApi.respond('get', '/users', { ...buildPage([]), totalCount: 0 });

  fireEvent.changeText(await screen.findByLabelText('Name or email'), 'zzz');

  expect(await screen.findByRole('heading', { name: 'No one matches' })).toBeOnTheScreen();
});

test('a pending search does not show the previous one’s empty result', async () => {
  await renderPeople();
  fakeApi.respond('get', '/users', { ...buildPage([]), totalCount: 0 });
  fireEvent.changeText(await screen.findByLabelText('Name or email'), 'zzz');
  await screen.findByText('No one matches');
  fakeApi.stall('get', '/users');

  fireEvent.changeText(screen.getByLabelText('Name or email'), 'dana');

  expect(screen.queryByText('No one matches')).toBeNull();
});

test('an added parent can be given a code at once', async () => {
  await renderPeople();
  fakeApi.respond('post', '/users', buildSchoolUser());

  await submitNewParent();

  expect(await screen.findByRole('button', { name: 'Issue sign-in code' })).toBeOnTheScreen();
});

test('a retry after a lost response opens the person it had created', async () => {
  await renderPeople();
  failWithDuplicateEmail();

  await submitNewParent();

  expect(await screen.findByRole('heading', { name: 'Dana Okafor' })).toBeOnTheScreen();
});

test('another person’s address is reported at the email field', async () => {
  await renderPeople(buildSchoolUser({ name: 'Sam Okafor' }));
  failWithDuplicateEmail();

  await submitNewParent();

  expect(await screen.findByText(/already has this address/)).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  await renderPeople();
  fakeApi.disconnect('post', '/users');

  await submitNewParent();

  await screen.findByText(/can’t reach Belltower/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('Dana@mail.example');
});

test('editing a name does not send the role', async () => {
  await renderPeople();
  fakeApi.respond('patch', USER_PATH, buildSchoolUser({ name: 'Dana Lee' }));
  await pressButton(/Dana Okafor/);
  await pressButton('Edit details and role');

  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Dana Lee');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit details and role' });
  expect(getPatchBodies()).toEqual([{ name: 'Dana Lee', email: 'dana@mail.example' }]);
});

test('deactivation is sent after confirmation', async () => {
  await renderPeople();
  fakeApi.respond('patch', USER_PATH, buildSchoolUser({ state: 'deactivated' }));
  await pressButton(/Dana Okafor/);

  await pressButton('Deactivate');
  await pressButton('Deactivate account');

  await waitFor(() => expect(getPatchBodies()).toEqual([{ isActive: false }]));
});

test('the refusal to remove the last admin is explained', async () => {
  await renderPeople(buildSchoolUser({ role: 'staff', isAdmin: true }));
  fakeApi.fail('patch', USER_PATH, { status: 409, error: 'last_admin' });
  await pressButton(/Dana Okafor/);

  fireEvent.press(await screen.findByRole('switch', { name: /School admin/ }));
  await pressButton('Remove admin');

  expect(await screen.findByText(/only admin/)).toBeOnTheScreen();
});

test('a refused name is not reported as a wrong address', async () => {
  await renderPeople();
  const fields = { name: 'String contains a control character' };
  fakeApi.fail('post', '/users', { status: 422, error: 'invalid_input', fields });

  await submitNewParent();

  expect(await screen.findByText(/^This name has characters/)).toBeOnTheScreen();
});
