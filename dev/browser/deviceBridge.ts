import type {
  CalendarEvent,
  HapticIntent,
  LocalNotification,
  NotificationData,
  Reminder,
} from '@/device';

/** What the browser implementations record and accept in place of native calls. */
export interface DeviceBridge {
  sharedFiles: { fileName: string; mimeType: string }[];
  sharedTexts: string[];
  calendarEvents: CalendarEvent[];
  notifications: LocalNotification[];
  reminders: Reminder[];
  haptics: HapticIntent[];
  isBrightnessMaximized: boolean;
  settingsOpenCount: number;
  tapNotification?: (data: NotificationData) => void;
  runBackgroundFetch?: () => Promise<void>;
}

declare global {
  interface Window {
    belltowerDevice: DeviceBridge;
  }
}

export function installDeviceBridge(): DeviceBridge {
  window.belltowerDevice = {
    sharedFiles: [],
    sharedTexts: [],
    calendarEvents: [],
    notifications: [],
    reminders: [],
    haptics: [],
    isBrightnessMaximized: false,
    settingsOpenCount: 0,
  };
  return window.belltowerDevice;
}
