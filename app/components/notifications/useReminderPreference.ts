import { syncReminders } from '@/api/reminders';
import { useDeviceServices, usePermission, type PermissionStatus } from '@/device';
import { useRemindersStore } from '@/stores/reminders';

interface ReminderPreference {
  /** True when the user wants reminders and the system allows them. */
  isActive: boolean;
  permissionStatus: PermissionStatus | null;
  setActive: (isActive: boolean) => Promise<void>;
}

export function useReminderPreference(): ReminderPreference {
  const device = useDeviceServices();
  const { status, requestPermission } = usePermission(device.notifications);
  const areRemindersEnabled = useRemindersStore((state) => state.areRemindersEnabled);

  async function setActive(isActive: boolean): Promise<void> {
    useRemindersStore.setState({ areRemindersEnabled: isActive });
    if (isActive && status === 'blocked') await device.openSystemSettings();
    else if (isActive) await requestPermission();
    await syncReminders(device);
  }

  return {
    isActive: areRemindersEnabled && (status ?? 'granted') === 'granted',
    permissionStatus: status,
    setActive,
  };
}
