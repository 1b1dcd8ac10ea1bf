import { useEffect } from 'react';

import { useRegistrationsQuery } from '@/api/registrations';
import { syncReminders } from '@/api/reminders';
import { useDeviceServices } from '@/device';
import { useRemindersStore } from '@/stores/reminders';

/** Keeps every ticket on the phone, opened or not, and corrects the reminders after each sync. */
export function TicketSync(): null {
  const device = useDeviceServices();
  const { dataUpdatedAt } = useRegistrationsQuery();
  const areRemindersEnabled = useRemindersStore((state) => state.areRemindersEnabled);
  useEffect(() => {
    void syncReminders(device);
  }, [device, dataUpdatedAt, areRemindersEnabled]);
  return null;
}
