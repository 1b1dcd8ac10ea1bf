import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createSerialQueue } from '@/lib/createSerialQueue';

import type { BrightnessService } from '../interfaces/system';

export function createBrightnessService(): BrightnessService {
  const enqueue = createSerialQueue();
  let previousLevel: number | null = null;

  async function raiseBrightness(): Promise<void> {
    previousLevel ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    if (previousLevel === null) return;
    // Setting a level on Android would keep overriding automatic brightness.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(previousLevel);
    previousLevel = null;
  }

  function setMaximized(isMaximized: boolean): void {
    // The screen that asked remains usable at any brightness.
    enqueue(isMaximized ? raiseBrightness : restoreBrightness).catch(() => undefined);
  }

  return {
    maximize() {
      setMaximized(true);
      // On iOS the level is system-wide, and would stay raised in other apps.
      const subscription = AppState.addEventListener('change', (appState) =>
        setMaximized(appState === 'active'),
      );
      return () => {
        subscription.remove();
        setMaximized(false);
      };
    },
  };
}
