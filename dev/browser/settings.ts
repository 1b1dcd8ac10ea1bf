import type { PermissionService, PermissionStatus } from '@/device';

type PermissionSetting = 'cameraPermission' | 'notificationPermission';

// Read at start-up, before navigation replaces the URL.
const initialParameters = new URLSearchParams(window.location.search);

/** Returns the query parameter `name`, or else the localStorage item `belltower.<name>`. */
function readSetting(name: PermissionSetting | 'fontScale'): string | null {
  return initialParameters.get(name) ?? localStorage.getItem(`belltower.${name}`);
}

export function readFontScale(): number {
  return Number(readSetting('fontScale')) || 1;
}

/** A request turns `undetermined` into `granted`; `denied` and `blocked` persist. */
export function createBrowserPermission(name: PermissionSetting): PermissionService {
  let wasRequested = false;

  async function getPermission(): Promise<PermissionStatus> {
    const setting = readSetting(name);
    if (setting === 'denied' || setting === 'blocked') return setting;
    return setting === 'undetermined' && !wasRequested ? 'undetermined' : 'granted';
  }

  return {
    getPermission,
    requestPermission() {
      wasRequested = true;
      return getPermission();
    },
  };
}
