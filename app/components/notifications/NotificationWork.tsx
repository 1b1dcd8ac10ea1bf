import { useEffect } from 'react';

import { usePushTokenRegistration } from '@/api/pushToken';
import { useInboxSync } from '@/api/useInboxSync';
import { useDeviceServices } from '@/device';

import { useOpenNotification } from './useOpenNotification';

/** Runs everything that notifications need while a user is signed in. */
export function NotificationWork(): null {
  const { notifications, backgroundFetch } = useDeviceServices();
  const openNotification = useOpenNotification();
  useInboxSync();
  usePushTokenRegistration();

  useEffect(
    () => notifications.addTapListener(openNotification),
    [notifications, openNotification],
  );

  useEffect(() => {
    backgroundFetch
      .register()
      .catch((error) => console.warn('Registering background fetch failed', error));
  }, [backgroundFetch]);

  return null;
}
