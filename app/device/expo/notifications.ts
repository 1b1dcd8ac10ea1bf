import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/createSerialQueue';

import type {
  LocalNotification,
  NotificationData,
  NotificationService,
} from '../interfaces/notifications';
import { selectPendingReminders } from '../selectPendingReminders';
import { createPermissionService } from './permissions';

const CHANNEL_NAMES = { updates: 'Event updates', reminders: 'Event reminders' };

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

const permission = createPermissionService(Notifications.getPermissionsAsync, async () => {
  // Android 13 shows its prompt only once a channel exists.
  await createAndroidChannels();
  return Notifications.requestPermissionsAsync();
});

type ScheduleEntry = [LocalNotification, Notifications.NotificationTriggerInput];

async function scheduleIfPermitted(entries: ScheduleEntry[]): Promise<void> {
  if ((await permission.getPermission()) !== 'granted') return;
  await createAndroidChannels();
  for (const [{ id, title, body, data }, trigger] of entries) {
    const content = { title, body, data, sound: true };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
  }
}

const addTapListener: NotificationService['addTapListener'] = (listener) => {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next listener would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener((response.notification.request.content.data ?? {}) as NotificationData);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const earlierResponse = Notifications.getLastNotificationResponse();
  if (earlierResponse) handleResponse(earlierResponse);
  return () => subscription.remove();
};

export function createNotificationService(): NotificationService {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Interleaved calls could leave an outdated reminder scheduled, even after sign-out.
  const enqueue = createSerialQueue();

  return {
    ...permission,
    addTapListener,

    // Android issues no token without a Firebase configuration, and rejects.
    getDeviceToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      ),

    showNotification: (notification) =>
      enqueue(() => scheduleIfPermitted([[notification, { channelId: 'updates' }]])),

    replaceReminders: (reminders) =>
      enqueue(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        await scheduleIfPermitted(
          selectPendingReminders(reminders).map((reminder) => [
            reminder,
            { type, date: reminder.fireAt, channelId: 'reminders' },
          ]),
        );
      }),

    clearAll: () =>
      enqueue(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        Notifications.clearLastNotificationResponse();
      }),
  };
}
