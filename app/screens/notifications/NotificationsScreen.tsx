import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import {
  discardLaterInboxPages,
  useInboxQuery,
  useMarkAllReadMutation,
  type InboxNotification,
} from '@/api/notifications';
import { Button } from '@/components/buttons/Button';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { useToast } from '@/components/feedback/useToast';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { NotificationList } from '@/components/notifications/NotificationList';
import { useIsLargeText } from '@/theme/fontScale';

function MarkAllReadButton({ newest }: { newest: InboxNotification }): ReactElement {
  const showToast = useToast();
  const { mutate: markAllRead, isPending } = useMarkAllReadMutation();
  return (
    <Button
      label="Mark all read"
      variant="text"
      size="small"
      isLoading={isPending}
      onPress={() =>
        markAllRead(newest, { onError: (error) => showToast(getErrorMessage(error), 'danger') })
      }
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const inboxQuery = useInboxQuery();
  useEffect(() => discardLaterInboxPages, []);

  const firstPage = inboxQuery.data?.pages[0];
  const newest = firstPage?.unreadCount ? firstPage.items[0] : undefined;
  const markAllReadButton = newest && <MarkAllReadButton newest={newest} />;
  return (
    <Screen>
      <StackHeader
        title="Notifications"
        onBack={navigation.goBack}
        actions={!isLargeText && markAllReadButton}
      />
      {isLargeText && markAllReadButton}
      <QueryState
        query={inboxQuery}
        skeleton={<ListSkeleton variant="rows" />}
        errorTitle="Couldn’t load notifications"
      >
        {({ pages }) => (
          <NotificationList
            notifications={pages.flatMap(({ items }) => items)}
            query={inboxQuery}
          />
        )}
      </QueryState>
    </Screen>
  );
}
