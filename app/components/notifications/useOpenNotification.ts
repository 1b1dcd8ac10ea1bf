import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMarkReadMutation } from '@/api/notifications';

/** An inbox row, or the data of a tapped alert. A reminder has only `eventId`. */
export interface NotificationSubject {
  notificationId?: string;
  kind?: string;
  eventId?: string | null;
}

/** Returns a function that marks a notification as read and opens what it concerns. */
export function useOpenNotification(): (subject: NotificationSubject) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkReadMutation();
  return useCallback(
    ({ notificationId, kind, eventId }) => {
      if (notificationId) markRead(notificationId);
      if (kind === 'message_report') navigation.navigate('MessageReports');
      else if (kind === 'deletion_request') navigation.navigate('DeletionRequests');
      else if (!eventId) navigation.navigate('Notifications');
      else if (kind === 'announcement') navigation.navigate('Channel', { channelId: eventId });
      else navigation.navigate('EventDetail', { eventId });
    },
    [navigation, markRead],
  );
}
