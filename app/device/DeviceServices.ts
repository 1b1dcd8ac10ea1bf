import type { ComponentType } from 'react';

import type { SecureStorage, SignInBrowser } from './interfaces/auth';
import type { PermissionService } from './interfaces/common';
import type { DateTimePickerProps } from './interfaces/dateTimePicker';
import type { FileService } from './interfaces/files';
import type { MapViewProps } from './interfaces/map';
import type { BackgroundFetchService, NotificationService } from './interfaces/notifications';
import type { CameraViewProps, LocationService } from './interfaces/sensors';
import type { OpenSocket } from './interfaces/socket';
import type {
  BrightnessService,
  CalendarService,
  FontScaleService,
  HapticIntent,
} from './interfaces/system';

/** Every native API that the app uses. The entry point supplies the implementations. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  signInBrowser: SignInBrowser;
  openSocket: OpenSocket;
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  camera: PermissionService;
  location: LocationService;
  files: FileService;
  notifications: NotificationService;
  backgroundFetch: BackgroundFetchService;
  calendar: CalendarService;
  brightness: BrightnessService;
  fontScale: FontScaleService;
  playHaptic: (intent: HapticIntent) => void;
  openSystemSettings: () => Promise<void>;
  createUuid: () => string;
}
