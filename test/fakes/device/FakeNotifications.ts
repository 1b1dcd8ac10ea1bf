import type { LocalNotification, NotificationData, NotificationService, Reminder } from '@/device';
import { selectPendingReminders } from '@/device/selectPendingReminders';

import { FakePermission } from './FakePermission';

export class FakeNotifications extends FakePermission implements NotificationService {
  shownNotifications: LocalNotification[] = [];
  reminders: Reminder[] = [];
  private listeners = new Set<(data: NotificationData) => void>();
  private pendingTap: NotificationData | null = null;

  getDeviceToken = jest.fn(async (): Promise<string | null> => 'device-token');

  showNotification = jest.fn(async (notification: LocalNotification) => {
    if (this.permissionStatus === 'granted') this.shownNotifications.push(notification);
  });

  replaceReminders = jest.fn(async (reminders: readonly Reminder[]) => {
    this.reminders = selectPendingReminders(reminders);
  });

  clearAll = jest.fn(async () => {
    this.shownNotifications = [];
    this.reminders = [];
  });

  addTapListener = (listener: (data: NotificationData) => void) => {
    this.listeners.add(listener);
    if (this.pendingTap) listener(this.pendingTap);
    this.pendingTap = null;
    return () => void this.listeners.delete(listener);
  };

  /** Without a listener, this acts as the tap that launches the app. */
  emitTap(data: NotificationData) {
    if (this.listeners.size === 0) this.pendingTap = data;
    this.listeners.forEach((listener) => listener(data));
  }
}
