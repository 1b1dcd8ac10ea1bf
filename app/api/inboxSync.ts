import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices, LocalNotification } from '@/device';
import { createSerialQueue } from '@/lib/createSerialQueue';
import { addSeenPage, selectUnseenRows, type SeenNotifications } from '@/lib/seenNotifications';
import { getAccessToken } from '@/stores/auth';

import { getEventQueryKey } from './events';
import { inboxQueryOptions, type InboxNotification, type InboxPage } from './notifications';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** Sign-out deletes the entry, which makes the next user's existing rows a silent backlog. */
const SEEN_STORAGE_KEY = 'seen-notifications.v1';

// The open app and the background task can deliver the same page at the same time.
const enqueueDelivery = createSerialQueue();

function listAffectedQueryKeys({ kind, eventId }: InboxNotification): (readonly string[])[] {
  switch (kind) {
    case 'announcement':
      return eventId === null ? [] : [getEventQueryKey(eventId)];
    case 'certificate':
      return [queryKeys.registrations];
    case 'message_report':
      return [queryKeys.messageReports];
    case 'deletion_request':
      return [queryKeys.deletionRequests];
    default:
      return [queryKeys.events, queryKeys.registrations];
  }
}

function refreshAffectedQueries(rows: InboxNotification[]): void {
  for (const queryKey of new Set(rows.flatMap(listAffectedQueryKeys))) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function buildLocalNotification({
  id,
  kind,
  title,
  body,
  eventId,
}: InboxNotification): LocalNotification {
  return { id, title, body, data: { notificationId: id, kind, ...(eventId && { eventId }) } };
}

/** Acts once on each new row of the inbox's first page: refreshes its subject and shows an alert. */
export function deliverInboxPage(
  page: InboxPage,
  { notifications }: DeviceServices,
): Promise<void> {
  const accessToken = getAccessToken();
  const isSameSession = (): boolean => accessToken !== null && accessToken === getAccessToken();
  return enqueueDelivery(async () => {
    const serializedSeen = await AsyncStorage.getItem(SEEN_STORAGE_KEY);
    if (!isSameSession()) return;
    const seen: SeenNotifications | null = JSON.parse(serializedSeen ?? 'null');
    const newRows = selectUnseenRows(page.items, seen);
    refreshAffectedQueries(newRows);
    const alertRows = newRows.filter((row) => !row.isMuted && row.readAt === null).reverse();
    await Promise.all(
      alertRows.map((row) => notifications.showNotification(buildLocalNotification(row))),
    );
    // Stored last: a repeat after a crash only replaces the notifications, which keep their IDs.
    if (isSameSession()) {
      await AsyncStorage.setItem(SEEN_STORAGE_KEY, JSON.stringify(addSeenPage(seen, page)));
    }
  });
}

export async function fetchAndDeliverInbox(device: DeviceServices): Promise<void> {
  const [firstPage] = (await queryClient.fetchInfiniteQuery(inboxQueryOptions)).pages;
  if (firstPage) await deliverInboxPage(firstPage, device);
}
