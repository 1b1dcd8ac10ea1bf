import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InboxNotification } from '@/api/notifications';
import { useTimeZone } from '@/api/useTimeZone';
import { Touchable } from '@/components/buttons/Touchable';
import { IconTile } from '@/components/layout/IconTile';
import { Text } from '@/components/text/Text';
import { formatTime } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

import { NOTIFICATION_KINDS } from './notificationKinds';

interface NotificationRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const isLargeText = useIsLargeText();
  const time = formatTime(createdAt, useTimeZone());
  const isUnread = readAt === null;
  return (
    <Touchable
      aria-label={[isUnread && 'Unread', title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-start gap-3 p-3"
    >
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className={isLargeText ? 'flex-col-reverse' : 'flex-row items-start gap-2'}>
          <Text weight={isUnread ? 'bold' : 'medium'} className={isLargeText ? '' : 'flex-1'}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Text variant="caption" tone={isUnread ? 'primary' : 'tertiary'}>
              {time}
            </Text>
            {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-primary-text" />}
          </View>
        </View>
        <Text variant="supporting" tone="secondary">
          {body}
        </Text>
      </View>
    </Touchable>
  );
}
