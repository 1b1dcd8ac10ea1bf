import { fetchAndDeliverInbox } from '@/api/inboxSync';
import { NotificationWork } from '@/components/notifications/NotificationWork';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsArea: Area<NotificationsParamList> = {
  renderScreens: () => <Stack.Screen name="Notifications" component={NotificationsScreen} />,
  paths: { Notifications: 'notifications' },
  BackgroundWork: NotificationWork,
  runBackgroundFetch: fetchAndDeliverInbox,
};
