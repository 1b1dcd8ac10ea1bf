import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceServices } from '@/device';
import { useAuthStore } from '@/stores/auth';

import { socketClient } from './client';

/** Keeps the socket open while the caller is mounted and a user is signed in. */
export function useSocketConnection(): void {
  const { openSocket } = useDeviceServices();
  const accessToken = useAuthStore((state) => state.session?.accessToken);
  useEffect(() => {
    if (accessToken !== undefined) return socketClient.start(openSocket, accessToken);
  }, [openSocket, accessToken]);
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && socketClient.checkConnection()),
    [],
  );
}
