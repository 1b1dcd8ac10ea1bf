import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SignInScreen } from '@/screens/auth/SignInScreen';
import { getAccessToken, useAuthStore } from '@/stores/auth';
import { setSelectedSchool, useSelectedSchoolStore } from '@/stores/selectedSchool';
import { buildPage } from '@test/factories/pages';
import { buildUser } from '@test/factories/users';
import { API_URL, fakeApi, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const NORTHFIELD = { id: 'school-1', name: 'Northfield Academy' };
const SAINTE_THERESE = { id: 'school-2', name: 'École Sainte-Thérèse' };

beforeEach(() => useSelectedSchoolStore.setState({ school: null }));

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderWithSchools(schools: (typeof NORTHFIELD)[]) {
  fakeApi.respond('get', '/schools', buildPage(schools));
  return renderScreen(<SignInScreen />, { user: null });
}

async function renderWithSelectedSchool() {
  const result = await renderWithSchools([NORTHFIELD]);
  await screen.findByRole('button', { name: 'School, Northfield Academy' });
  return result;
}

test('signing in exchanges the authorization code and stores the token', async () => {
  fakeApi.respond('post', '/auth/token', {
    access_token: 'new-token',
    token_type: 'Bearer',
    expires_in: 60,
  });
  fakeApi.respond('get', '/me', buildUser());
  const { device } = await renderWithSelectedSchool();

  pressButton('Sign in with school account');

  await waitFor(() => expect(getAccessToken()).toBe('new-token'));
  expect(device.signInBrowser.authorize).toHaveBeenCalledWith({
    apiUrl: API_URL,
    schoolId: NORTHFIELD.id,
  });
  expect(fakeApi.getRequests('post', '/auth/token')[0]?.body).toContain('code=authorization-code');
});

test('an account of another school gets the mismatch message and no session', async () => {
  fakeApi.fail('post', '/auth/token', { status: 403, error: 'school_mismatch' });
  await renderWithSelectedSchool();

  pressButton('Sign in with school account');

  expect(await screen.findByText("Your account isn't part of this school")).toBeOnTheScreen();
  expect(getAccessToken()).toBeNull();
});

test('an unreachable provider gets a retry message', async () => {
  const { device } = await renderWithSelectedSchool();
  device.signInBrowser.authorize.mockResolvedValue({
    type: 'error',
    errorCode: 'temporarily_unavailable',
  });

  pressButton('Sign in with school account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t answering. Try again/);
});

test('closing the browser shows no error', async () => {
  const { device } = await renderWithSelectedSchool();
  device.signInBrowser.authorize.mockResolvedValue({ type: 'cancelled' });

  pressButton('Sign in with school account');

  await waitFor(() => expect(device.signInBrowser.authorize).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Sign in with school account', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the browser does not open offline', async () => {
  const { device } = await renderWithSelectedSchool();
  setOnline(false);

  pressButton('Sign in with school account');

  expect(await screen.findByText(/Connect to sign in/)).toBeOnTheScreen();
  expect(device.signInBrowser.authorize).not.toHaveBeenCalled();
});

test('the main button opens the picker while no school is chosen', async () => {
  await renderWithSchools([NORTHFIELD, SAINTE_THERESE]);

  pressButton('Sign in with school account');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('the school search ignores letter case and accents', async () => {
  await renderWithSchools([NORTHFIELD, SAINTE_THERESE]);
  pressButton(/^School,/);

  fireEvent.changeText(await screen.findByLabelText('Search schools'), 'THERESE');

  expect(screen.getByRole('radio')).toHaveTextContent(SAINTE_THERESE.name);
});

test('the chosen school is remembered', async () => {
  await renderWithSchools([NORTHFIELD, SAINTE_THERESE]);
  pressButton(/^School,/);
  fireEvent.press(await screen.findByRole('radio', { name: NORTHFIELD.name }));
  screen.unmount();

  await renderWithSchools([NORTHFIELD, SAINTE_THERESE]);

  expect(
    await screen.findByRole('button', { name: 'School, Northfield Academy' }),
  ).toBeOnTheScreen();
});

test('a remembered school that is no longer listed is dropped', async () => {
  setSelectedSchool({ id: 'closed-school', name: 'Closed School' });

  await renderWithSchools([NORTHFIELD, SAINTE_THERESE]);

  expect(
    await screen.findByRole('button', { name: 'School, Choose your school' }),
  ).toBeOnTheScreen();
});

test('the picker retries a failed school list', async () => {
  fakeApi.fail('get', '/schools');
  await renderScreen(<SignInScreen />, { user: null });
  pressButton(/^School,/);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.respond('get', '/schools', buildPage([NORTHFIELD]));

  fireEvent.press(retryButton);

  expect(await screen.findByRole('radio', { name: NORTHFIELD.name })).toBeOnTheScreen();
});

test('a revoked session is explained', async () => {
  await renderWithSelectedSchool();

  act(() => useAuthStore.setState({ wasSessionRevoked: true }));

  expect(screen.getByRole('alert')).toHaveTextContent(/You’ve been signed out/);
});

test('"I have a sign-in code" opens the code screen', async () => {
  const { onNavigate } = await renderWithSelectedSchool();

  pressButton('I have a sign-in code');

  expect(onNavigate).toHaveBeenCalledWith('SignInCode', undefined);
});
