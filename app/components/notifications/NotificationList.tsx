import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InboxNotification, useInboxQuery } from '@/api/notifications';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { DayGroupedList } from '@/components/layout/DayGroupedList';
import { useOpenTab } from '@/components/navigation/useOpenTab';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

interface NotificationListProps {
  notifications: InboxNotification[];
  query: ReturnType<typeof useInboxQuery>;
}

export function NotificationList({ notifications, query }: NotificationListProps): ReactElement {
  const openTab = useOpenTab();
  const openNotification = useOpenNotification();
  return (
    <DayGroupedList
      items={notifications}
      onRefresh={query.refetch}
      pagination={query}
      ListHeaderComponent={
        <View className="gap-3">
          <RefreshFailureNotice query={query} />
          <NotificationPermissionNotice />
        </View>
      }
      renderRow={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification({ ...notification, notificationId: notification.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={BellIcon}
          title="No notifications yet"
          message="Announcements and changes to your events will appear here."
          action={{ label: 'Browse events', onPress: () => openTab({ screen: 'Events' }) }}
        />
      }
    />
  );
}
