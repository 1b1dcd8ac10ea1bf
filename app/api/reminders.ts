import type { DeviceServices } from '@/device';
import { buildReminders } from '@/lib/reminders';
import { useRemindersStore } from '@/stores/reminders';

import type { CurrentUser } from './currentUser';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { registrationsQueryOptions } from './registrations';

/** Replaces the phone's reminders with those of the cached registrations. Never rejects. */
export async function syncReminders({ notifications }: DeviceServices): Promise<void> {
  const user = queryClient.getQueryData<CurrentUser>(queryKeys.currentUser);
  const registrations = queryClient.getQueryData(registrationsQueryOptions.queryKey);
  if (!user || !registrations) return;
  const { areRemindersEnabled } = useRemindersStore.getState();
  await notifications
    .replaceReminders(
      areRemindersEnabled ? buildReminders(registrations, user.school.timezone) : [],
    )
    .catch((error) => console.warn('Replacing the scheduled reminders failed', error));
}

/** The background task's share: stores new tickets and corrects reminders while the app is closed. */
export async function refreshTicketsAndReminders(device: DeviceServices): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(registrationsQueryOptions),
    useRemindersStore.persist.rehydrate(),
  ]);
  await syncReminders(device);
}
