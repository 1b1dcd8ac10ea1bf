import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/device';
import { connectSocket } from '@/device/connectSocket';

import { createPopupSignInBrowser, secureStorage } from './auth';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { installDeviceBridge } from './deviceBridge';
import { createBrowserFiles } from './files';
import { location } from './location';
import { BrowserMapView } from './map/BrowserMapView';
import { createBrowserBackgroundFetch, createBrowserNotifications } from './notifications';
import { createBrowserPermission, readFontScale } from './settings';

export function createBrowserDeviceServices(): DeviceServices {
  const bridge = installDeviceBridge();
  const fontScale = readFontScale();
  return {
    secureStorage,
    signInBrowser: createPopupSignInBrowser(),
    // A browser cannot set headers on the handshake.
    openSocket: (options) =>
      connectSocket(new WebSocket(options.url, ['bearer', options.accessToken]), options),
    MapView: BrowserMapView,
    CameraView: BrowserCameraView,
    DateTimePicker: BrowserDateTimePicker,
    camera: createBrowserPermission('cameraPermission'),
    location,
    files: createBrowserFiles(bridge),
    notifications: createBrowserNotifications(bridge),
    backgroundFetch: createBrowserBackgroundFetch(bridge),
    calendar: { openEventDialog: async (event) => void bridge.calendarEvents.push(event) },
    brightness: {
      maximize() {
        bridge.isBrightnessMaximized = true;
        return () => void (bridge.isBrightnessMaximized = false);
      },
    },
    // The scale changes only with a page load.
    fontScale: { getScale: () => fontScale, subscribe: () => () => undefined },
    playHaptic: (intent) => void bridge.haptics.push(intent),
    openSystemSettings: async () => void (bridge.settingsOpenCount += 1),
    createUuid: randomUUID,
  };
}
