import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createBrightnessService } from '@/device/expo/brightness';

jest.mock('expo-brightness');

const SYSTEM_LEVEL = 0.4;
let level: number;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  level = SYSTEM_LEVEL;
  const native = jest.mocked(Brightness);
  native.getBrightnessAsync.mockImplementation(async () => level);
  native.setBrightnessAsync.mockImplementation(async (nextLevel) => void (level = nextLevel));
  native.restoreSystemBrightnessAsync.mockImplementation(async () => void (level = SYSTEM_LEVEL));
});

async function getSettledLevel() {
  await jest.runAllTimersAsync();
  return level;
}

it('sets full brightness', async () => {
  createBrightnessService().maximize();

  expect(await getSettledLevel()).toBe(1);
});

it('restores the level after rapid repeated use', async () => {
  const brightness = createBrightnessService();

  brightness.maximize()();
  brightness.maximize()();

  expect(await getSettledLevel()).toBe(SYSTEM_LEVEL);
});

it('hands control back to the system only on Android', async () => {
  createBrightnessService().maximize()();
  await getSettledLevel();

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(expectedCallCount);
});

it('restores the level when the app leaves the foreground', async () => {
  createBrightnessService().maximize();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('inactive');

  expect(await getSettledLevel()).toBe(SYSTEM_LEVEL);
});
