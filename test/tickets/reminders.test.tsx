import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { ReminderToggle } from '@/components/notifications/ReminderToggle';
import { TicketSync } from '@/components/ticket/TicketSync';
import type { PermissionStatus } from '@/device';
import { NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRegistration } from '@test/factories/registrations';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

async function renderReminders(permissionStatus: PermissionStatus) {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/registrations', buildPage([buildRegistration()]));
  const device = createFakeDeviceServices();
  device.notifications.permissionStatus = permissionStatus;
  await renderScreen(
    <>
      <TicketSync />
      <ReminderToggle />
      <NotificationPermissionNotice />
    </>,
    { device },
  );
  await waitFor(() => expect(device.notifications.replaceReminders).toHaveBeenCalled());
  return device;
}

test('turning reminders off removes the scheduled ones', async () => {
  const { notifications } = await renderReminders('granted');
  expect(notifications.reminders).toHaveLength(1);

  await fireEventAsync.press(screen.getByRole('switch', { checked: true }));

  await waitFor(() => expect(notifications.reminders).toEqual([]));
});

test('turning reminders on asks for permission', async () => {
  const { notifications } = await renderReminders('undetermined');

  await fireEventAsync.press(screen.getByRole('switch', { checked: false }));

  await screen.findByRole('switch', { checked: true });
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a blocked permission leads to the system settings', async () => {
  const device = await renderReminders('blocked');

  await fireEventAsync.press(screen.getByRole('switch', { checked: false }));

  await waitFor(() => expect(device.openSystemSettings).toHaveBeenCalledTimes(1));
});

test('turning alerts on while offline schedules the reminders', async () => {
  const { notifications } = await renderReminders('undetermined');
  setOnline(false);
  notifications.replaceReminders.mockClear();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() =>
    expect(notifications.replaceReminders).toHaveBeenCalledWith([
      expect.objectContaining({ id: 'reminder-registration-1' }),
    ]),
  );
});
