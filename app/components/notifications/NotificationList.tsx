import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InboxNotification, useInboxQuery } from '@/api/notifications';
import { useTimeZone } from '@/api/useTimeZone';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { formatDay, getZoneLabel, groupByDate } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

interface NotificationListProps {
  notifications: InboxNotification[];
  query: ReturnType<typeof useInboxQuery>;
}

export function NotificationList({ notifications, query }: NotificationListProps): ReactElement {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const openTab = useOpenTab();
  const openNotification = useOpenNotification();
  const rows = groupByDate(notifications, ({ createdAt }) => createdAt, timeZone).flatMap(
    ({ items }) =>
      items.map((notification, index) => ({ notification, index, rowCount: items.length })),
  );
  return (
    <DataList
      data={rows}
      hasRowGap={false}
      keyExtractor={({ notification }) => notification.id}
      onRefresh={query.refetch}
      pagination={query}
      contentContainerStyle={{ paddingTop: 0 }}
      ListHeaderComponent={
        <View className="gap-3">
          <RefreshFailureNotice query={query} />
          <NotificationPermissionNotice />
        </View>
      }
      renderItem={({ item: { notification, index, rowCount } }) => (
        <>
          {index === 0 && (
            <SectionHeading
              title={formatDay(notification.createdAt, timeZone, nowMs)}
              detail={getZoneLabel(notification.createdAt, timeZone) ?? undefined}
              className="pb-3 pt-5"
            />
          )}
          <ListGroupItem index={index} rowCount={rowCount}>
            <NotificationRow
              notification={notification}
              onPress={() => openNotification({ ...notification, notificationId: notification.id })}
            />
          </ListGroupItem>
        </>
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
