import type { PermissionService, Unsubscribe } from './common';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification with the same `id` is replaced. */
  id: string;
  title: string;
  body: string;
  /** Passed to the tap listener. */
  data: NotificationData;
}

export interface Reminder extends LocalNotification {
  fireAt: Date;
}

export interface NotificationService extends PermissionService {
  /** Resolves to `null` where the platform issues no token. */
  getDeviceToken(): Promise<string | null>;
  /** Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces all scheduled reminders with the earliest 64 future ones of `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Also reports, once, a tap that preceded the listener, such as the one that launched the app. */
  addTapListener(listener: (data: NotificationData) => void): Unsubscribe;
  /** Cancels all reminders and dismisses all delivered notifications. */
  clearAll(): Promise<void>;
}

export interface BackgroundFetchService {
  /**
   * Call while the entry module is evaluated: a headless start mounts no component, so `handler`
   * cannot rely on React state or on stores that a component hydrates.
   */
  defineTask(handler: () => Promise<void>): void;
  /** Asks the system to run the task periodically, at most every 15 minutes. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}
