import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { refreshOnlineState } from '@/api/online';
import { setApiUrl } from '@/config/apiUrl';
import type { DeviceServices } from '@/device';
import { SIGNED_IN_AREAS } from '@/navigation/areas';
import { getAccessToken, restoreSession } from '@/stores/auth';

import { App } from './App';

async function runBackgroundFetch(device: DeviceServices): Promise<void> {
  await Promise.all([restoreSession(device), refreshOnlineState()]);
  if (getAccessToken() === null) return;
  const tasks = SIGNED_IN_AREAS.map((area) => area.runBackgroundFetch?.(device));
  // The system suspends the app once this settles, so one failure must not cut the others short.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

/** Call while the entry module is evaluated: the system starts a background task without a view. */
export function registerApp(device: DeviceServices, apiUrl: string): void {
  setApiUrl(apiUrl);
  device.backgroundFetch.defineTask(() => runBackgroundFetch(device));
  void preventAutoHideAsync();
  registerRootComponent(() => <App device={device} />);
}
