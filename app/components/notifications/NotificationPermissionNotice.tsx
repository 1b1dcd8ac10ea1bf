import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { Notice } from '@/components/feedback/Notice';
import { useDeviceServices, usePermission } from '@/device';

/** Renders nothing while the phone allows notifications. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { notifications, openSystemSettings } = useDeviceServices();
  const { status, requestPermission } = usePermission(notifications);
  if (status === null || status === 'granted') return null;

  async function allowNotifications(): Promise<void> {
    if ((await requestPermission()) !== 'granted') return;
    // Each load of the registrations schedules their reminders.
    await queryClient.invalidateQueries({ queryKey: queryKeys.registrations });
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
          ? { label: 'Open Settings', onPress: () => void openSystemSettings() }
          : { label: 'Turn on alerts', onPress: () => void allowNotifications() }
      }
    />
  );
}
