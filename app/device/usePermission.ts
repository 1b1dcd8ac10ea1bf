import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionService, PermissionStatus } from './interfaces/common';

interface Permission {
  /** `null` until the first read completes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the status again on each return to the foreground, as from the system settings. */
export function usePermission(service: PermissionService): Permission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void service.getPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void service.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [service]);

  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    const nextStatus = await service.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [service]);

  return { status, requestPermission };
}
