import type { BackgroundFetchService, NotificationData, NotificationService } from '@/device';
import { selectPendingReminders } from '@/device/selectPendingReminders';

import type { DeviceBridge } from './deviceBridge';
import { createBrowserPermission } from './settings';

export function createBrowserNotifications(bridge: DeviceBridge): NotificationService {
  const permission = createBrowserPermission('notificationPermission');
  const tapListeners = new Set<(data: NotificationData) => void>();
  bridge.tapNotification = (data) => tapListeners.forEach((listener) => listener(data));

  async function isPermitted(): Promise<boolean> {
    return (await permission.getPermission()) === 'granted';
  }

  return {
    ...permission,
    getDeviceToken: async () => null,

    async showNotification(notification) {
      if (!(await isPermitted())) return;
      const otherNotifications = bridge.notifications.filter(({ id }) => id !== notification.id);
      bridge.notifications = [...otherNotifications, notification];
    },

    async replaceReminders(reminders) {
      bridge.reminders = (await isPermitted()) ? selectPendingReminders(reminders) : [];
    },

    addTapListener(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },

    async clearAll() {
      bridge.notifications = [];
      bridge.reminders = [];
    },
  };
}

export function createBrowserBackgroundFetch(bridge: DeviceBridge): BackgroundFetchService {
  let taskHandler: (() => Promise<void>) | undefined;
  return {
    defineTask: (handler) => void (taskHandler = handler),
    register: async () => void (bridge.runBackgroundFetch = taskHandler),
    unregister: async () => void (bridge.runBackgroundFetch = undefined),
  };
}
