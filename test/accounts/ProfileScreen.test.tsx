import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CurrentUserContext, useCurrentUserQuery, type CurrentUser } from '@/api/currentUser';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { getAccessToken, useAuthStore } from '@/stores/auth';
import { usePreferencesStore } from '@/stores/preferences';
import { enqueueScan } from '@/stores/scanQueue';
import { buildDeletionRequest } from '@test/factories/deletionRequests';
import { buildPage } from '@test/factories/pages';
import { buildSchool, buildStaffUser, buildUser } from '@test/factories/users';
import { ACCESS_TOKEN, fakeApi, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const REQUEST = buildDeletionRequest();
const REQUESTER = buildUser({
  deletionRequestedAt: REQUEST.requestedAt,
  deletionDueAt: REQUEST.dueAt,
});

/** Follows the cached user, as the root navigator does. */
function LiveProfileScreen() {
  const { data: user } = useCurrentUserQuery();
  const session = useAuthStore((state) => state.session);
  return (
    <CurrentUserContext value={user ?? null}>
      {user && session && <ProfileScreen />}
    </CurrentUserContext>
  );
}

function renderProfile(user: CurrentUser = buildUser(), now = '2027-01-12T15:00:00Z') {
  jest.useFakeTimers({ now: new Date(now) });
  fakeApi.respond('get', '/me', user);
  fakeApi.respond('get', '/deletion-requests', buildPage([REQUEST]));
  return renderScreen(<LiveProfileScreen />, { user });
}

/** Presses the last match, which is the dialog's when a dialog repeats a label. */
async function pressButton(name: string) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => buttons.slice(-1).forEach((button) => fireEvent.press(button)));
}

async function signOutThroughDialog() {
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Stay signed in' });
  await pressButton('Sign out');
}

test('shows the name, role and school', async () => {
  await renderProfile();

  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  expect(screen.getByText('Student')).toBeOnTheScreen();
  expect(screen.getByText('Northfield Academy')).toBeOnTheScreen();
});

test('a student has no staff links', async () => {
  await renderProfile();

  await screen.findByRole('heading', { name: 'Your data' });
  expect(screen.queryByRole('heading', { name: 'Staff' })).toBeNull();
});

test('staff see how many deletion requests wait, and no admin links', async () => {
  await renderProfile(buildStaffUser());

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'People' })).toBeNull();
});

test('an admin opens the people list', async () => {
  const { onNavigate } = await renderProfile(buildStaffUser({ isAdmin: true }));

  await pressButton('People');

  expect(onNavigate).toHaveBeenCalledWith('AdminPeople', undefined);
});

test('links to disabled features are hidden', async () => {
  await renderProfile(buildStaffUser({ isAdmin: true, school: buildSchool({ features: [] }) }));

  await screen.findByText('1 waiting');
  expect(screen.queryByRole('button', { name: /Campus plan|Reported messages/ })).toBeNull();
});

test('the theme can be overridden', async () => {
  await renderProfile();

  fireEvent.press(await screen.findByRole('tab', { name: 'Dark' }));

  expect(usePreferencesStore.getState().themePreference).toBe('dark');
});

test('"Download my data" shares the export', async () => {
  const { device } = await renderProfile();

  await pressButton('Download my data');

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(device.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ path: '/me/export' }),
  );
});

test('a deletion request shows its due date', async () => {
  await renderProfile();
  fakeApi.respond('post', '/deletion-requests', () => {
    fakeApi.respond('get', '/me', REQUESTER);
    return REQUEST;
  });

  await pressButton('Request data deletion');
  await pressButton('Request deletion');

  expect(await screen.findByText(/should confirm by Wed 10 February/)).toBeOnTheScreen();
});

test('the last admin is told why the request is refused', async () => {
  await renderProfile(buildStaffUser({ isAdmin: true }));
  fakeApi.fail('post', '/deletion-requests', { status: 409, error: 'last_admin' });

  await pressButton('Request data deletion');
  await pressButton('Request deletion');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});

test('a request is shown as overdue after its due time', async () => {
  await renderProfile(REQUESTER, '2027-02-11T15:00:00Z');

  expect(await screen.findByText('Deletion overdue')).toBeOnTheScreen();
});

test('a withdrawn request can be made again', async () => {
  await renderProfile(REQUESTER);
  fakeApi.respond('delete', '/deletion-requests/{user_id}', () => {
    fakeApi.respond('get', '/me', buildUser());
    return undefined;
  });

  await pressButton('Withdraw request');

  expect(await screen.findByRole('button', { name: 'Request data deletion' })).toBeOnTheScreen();
});

test('sign-out revokes the token on the server', async () => {
  await renderProfile();

  await signOutThroughDialog();

  await waitFor(() => expect(fakeApi.getRequests('post', '/auth/sign-out')).toHaveLength(1));
  expect(fakeApi.getRequests('post', '/auth/sign-out')[0]?.authorization).toContain(ACCESS_TOKEN);
});

test('sign-out warns about unsynced scans', async () => {
  const staff = buildStaffUser();
  await renderProfile(staff);
  const scan = { id: 'scan-1', eventId: 'event-1', registrationId: 'registration-1' };
  await act(() => enqueueScan(staff.id, { ...scan, scannedAt: new Date().toISOString() }));

  await pressButton('Sign out');

  expect(await screen.findByText(/1 scan hasn’t synced yet/)).toBeOnTheScreen();
});

test('sign-out works offline', async () => {
  await renderProfile();
  setOnline(false);

  await signOutThroughDialog();

  await waitFor(() => expect(getAccessToken()).toBeNull());
});
