import { useSyncExternalStore } from 'react';

import { useDeviceServices } from './DeviceServicesProvider';

export function useFontScale(): number {
  const { fontScale } = useDeviceServices();
  return useSyncExternalStore(fontScale.subscribe, fontScale.getScale);
}
