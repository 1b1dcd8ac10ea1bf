import { useSyncExternalStore } from 'react';

import { useDeviceServices } from './DeviceServicesProvider';

export function useSystemFontScale(): number {
  const { fontScale } = useDeviceServices();
  return useSyncExternalStore(fontScale.subscribe, fontScale.getScale);
}
