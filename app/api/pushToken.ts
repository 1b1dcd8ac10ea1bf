import { useEffect } from 'react';

import { useDeviceServices, type NotificationService } from '@/device';

import { api } from './client';
import { useIsOnline } from './online';

async function registerPushToken(notifications: NotificationService): Promise<void> {
  const token = await notifications.getDeviceToken();
  if (token !== null) await api.put('/me/push-token', { body: { token } });
}

/** Registers at each start and each return of the network, because a token can change. */
export function usePushTokenRegistration(): void {
  const { notifications } = useDeviceServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    registerPushToken(notifications).catch((error) =>
      console.warn('Registering the push token failed', error),
    );
  }, [notifications, isOnline]);
}
