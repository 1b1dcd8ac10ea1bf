import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { buildStaffUser, buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const findToggle = (name: string) => screen.findByRole('switch', { name });

test('turning a kind off keeps the other muted kinds', async () => {
  fakeApi.respond('patch', '/me', buildUser());
  await renderScreen(<NotificationToggles />, {
    user: buildUser({ mutedNotificationKinds: ['certificate'] }),
  });

  fireEvent.press(await findToggle('Announcements'));

  await waitFor(() =>
    expect(fakeApi.getRequests('patch', '/me')[0]?.body).toEqual({
      mutedNotificationKinds: ['certificate', 'announcement'],
    }),
  );
});

test('a failed save restores the toggle and says so', async () => {
  fakeApi.disconnect('patch', '/me');
  await renderScreen(<NotificationToggles />);

  fireEvent.press(await findToggle('Announcements'));

  await screen.findByText(/^Not saved/);
  expect(
    await screen.findByRole('switch', { name: 'Announcements', checked: true }),
  ).toBeOnTheScreen();
});

test.each([
  ['a student', buildUser(), 0],
  ['staff', buildStaffUser(), 1],
  ['an admin', buildStaffUser({ isAdmin: true }), 2],
])('%s sees only the moderation toggles of that role', async (_, user, expectedCount) => {
  await renderScreen(<NotificationToggles />, { user });
  await findToggle('Announcements');

  expect(screen.queryAllByRole('switch', { name: /Reported|Deletion/ })).toHaveLength(
    expectedCount,
  );
});

test('a blocked permission offers the system settings', async () => {
  const device = createFakeDeviceServices();
  device.notifications.permissionStatus = 'blocked';
  await renderScreen(<NotificationToggles />, { device });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('granting the permission removes the notice', async () => {
  const device = createFakeDeviceServices();
  device.notifications.permissionStatus = 'undetermined';
  await renderScreen(<NotificationToggles />, { device });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

  await waitForElementToBeRemoved(() => screen.queryByText('Alerts are off on this phone'));
});
