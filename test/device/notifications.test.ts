import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '@/device/expo/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const NOTIFICATION = { id: 'n1', title: 'Chess Club', body: 'Moved', data: { eventId: 'e1' } };
const TAP = { notification: { request: { content: { data: NOTIFICATION.data } } } };
let scheduledIds: string[];

function buildReminder(minutesFromNow: number) {
  const fireAt = new Date(Date.now() + minutesFromNow * 60_000);
  return { ...NOTIFICATION, id: String(minutesFromNow), fireAt };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  scheduledIds = [];
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  native.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
    scheduledIds.push(identifier),
  );
  native.cancelAllScheduledNotificationsAsync.mockImplementation(() => (scheduledIds = []));
});

it('shows banners while the app is in the foreground', async () => {
  createNotificationService();

  const { handleNotification } = native.setNotificationHandler.mock.lastCall[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates the Android channels before it asks for permission', async () => {
  let channelCount;
  native.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = native.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createNotificationService().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 2 : 0);
});

it('shows a notification at once', async () => {
  await createNotificationService().showNotification(NOTIFICATION);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'Chess Club', body: 'Moved', data: { eventId: 'e1' }, sound: true },
    trigger: { channelId: 'updates' },
  });
});

it('shows nothing without permission', async () => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await createNotificationService().showNotification(NOTIFICATION);

  expect(scheduledIds).toEqual([]);
});

it('schedules the earliest 64 future reminders', async () => {
  const reminders = Array.from({ length: 100 }, (_, index) => buildReminder(90 - index));

  await createNotificationService().replaceReminders(reminders);

  expect(scheduledIds).toEqual(Array.from({ length: 64 }, (_, index) => String(index + 1)));
});

it('keeps only the last of two concurrent reminder lists', async () => {
  const service = createNotificationService();

  await Promise.all([
    service.replaceReminders([buildReminder(1), buildReminder(2)]),
    service.replaceReminders([buildReminder(3)]),
  ]);

  expect(scheduledIds).toEqual(['3']);
});

it('clears reminders that are still being scheduled', async () => {
  const service = createNotificationService();

  await Promise.all([service.replaceReminders([buildReminder(1)]), service.clearAll()]);

  expect(scheduledIds).toEqual([]);
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the tap that launched the app once', () => {
  native.getLastNotificationResponse.mockReturnValue(TAP);
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
  const service = createNotificationService();
  const listener = jest.fn();

  service.addTapListener(listener);
  service.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ eventId: 'e1' }]]);
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotificationService().addTapListener(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);

  expect(listener).toHaveBeenCalledWith({ eventId: 'e1' });
});

it('has no device token where the platform issues none', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await createNotificationService().getDeviceToken()).toBeNull();
});
