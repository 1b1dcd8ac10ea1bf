import { randomUUID } from 'node:crypto';

import type {
  AuthorizationRequest,
  AuthorizationResult,
  CalendarEvent,
  DeviceServices,
  HapticIntent,
  MapRegion,
  SocketOptions,
} from '@/device';

import { createFakeFiles } from './fakeFiles';
import { FakeLocation } from './FakeLocation';
import { FakeNotifications } from './FakeNotifications';
import { FakePermission } from './FakePermission';
import { FakeSocket } from './FakeSocket';
import { createFakeMapView, FakeCameraView, FakeDateTimePicker } from './fakeViews';

export { buildPickedFile } from './fakeFiles';
export { FakeSocket } from './FakeSocket';

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

function createFakeBrightness() {
  const brightness = {
    isMaximized: false,
    maximize: () => {
      brightness.isMaximized = true;
      return () => void (brightness.isMaximized = false);
    },
  };
  return brightness;
}

function createFakeBackgroundFetch() {
  let taskHandler: (() => Promise<void>) | undefined;
  return {
    defineTask: (handler: () => Promise<void>) => void (taskHandler = handler),
    register: jest.fn(async () => {}),
    unregister: jest.fn(async () => {}),
    runTask: async () => taskHandler?.(),
  };
}

export function createFakeDeviceServices({ fontScale = 1 } = {}) {
  const sockets: FakeSocket[] = [];
  const map = { animateToRegion: jest.fn<void, [MapRegion, number]>() };
  const services = {
    secureStorage: createFakeSecureStorage(),
    signInBrowser: {
      authorize: jest.fn<Promise<AuthorizationResult>, [AuthorizationRequest]>(async () => ({
        type: 'success',
        authorizationCode: 'authorization-code',
        codeVerifier: 'code-verifier',
        redirectUri: 'belltower://auth',
      })),
    },
    openSocket: (options: SocketOptions) => {
      const socket = new FakeSocket(options);
      sockets.push(socket);
      return socket;
    },
    MapView: createFakeMapView(map),
    CameraView: FakeCameraView,
    DateTimePicker: FakeDateTimePicker,
    camera: new FakePermission(),
    location: new FakeLocation(),
    files: createFakeFiles(),
    notifications: new FakeNotifications(),
    backgroundFetch: createFakeBackgroundFetch(),
    calendar: { openEventDialog: jest.fn<Promise<void>, [CalendarEvent]>(async () => {}) },
    brightness: createFakeBrightness(),
    fontScale: { getScale: () => fontScale, subscribe: () => () => {} },
    playHaptic: jest.fn<void, [HapticIntent]>(),
    openSystemSettings: jest.fn(async () => {}),
    createUuid: (): string => randomUUID(),
  } satisfies DeviceServices;
  return { ...services, sockets, map };
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;
