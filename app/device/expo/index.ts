import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { DeviceServices } from '../DeviceServices';
import { createExpoSignInBrowser, secureStorage } from './auth';
import { backgroundFetch } from './backgroundFetch';
import { createBrightnessService } from './brightness';
import { calendar } from './calendar';
import { ExpoCameraView } from './ExpoCameraView';
import { ExpoDateTimePicker } from './ExpoDateTimePicker';
import { ExpoMapView } from './ExpoMapView';
import { files } from './files';
import { fontScale } from './fontScale';
import { playHaptic } from './haptics';
import { location } from './location';
import { createNotificationService } from './notifications';
import { createPermissionService } from './permissions';
import { openSocket } from './socket';

export function createExpoDeviceServices(): DeviceServices {
  return {
    secureStorage,
    signInBrowser: createExpoSignInBrowser(),
    openSocket,
    MapView: ExpoMapView,
    CameraView: ExpoCameraView,
    DateTimePicker: ExpoDateTimePicker,
    camera: createPermissionService(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    location,
    files,
    notifications: createNotificationService(),
    backgroundFetch,
    calendar,
    brightness: createBrightnessService(),
    fontScale,
    playHaptic,
    openSystemSettings: () => Linking.openSettings(),
    createUuid: randomUUID,
  };
}
