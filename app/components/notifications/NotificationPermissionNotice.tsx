import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { syncReminders } from '@/api/reminders';
import { Notice } from '@/components/feedback/Notice';
import { useDeviceServices, usePermission } from '@/device';

/** Renders nothing while the phone allows notifications. */
export function NotificationPermissionNotice(): ReactElement | null {
  const device = useDeviceServices();
  const { status, requestPermission } = usePermission(device.notifications);
  if (status === null || status === 'granted') return null;

  async function allowNotifications(): Promise<void> {
    if ((await requestPermission()) === 'granted') await syncReminders(device);
  }

  return (
    <Notice
      tone="warning"
      icon={BellSlashIcon}
      isAnnounced={false}
      title="Alerts are off on this phone"
      message="Turn them on to hear when a seat opens or an event changes."
      action={
        status === 'blocked'
          ? { label: 'Open Settings', onPress: () => void device.openSystemSettings() }
          : { label: 'Turn on alerts', onPress: () => void allowNotifications() }
      }
    />
  );
}
