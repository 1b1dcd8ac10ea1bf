import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChannelSummary } from '@/api/channels';
import type { ChatMessage } from '@/api/chatHistory';
import { useCurrentUser } from '@/api/currentUser';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { Badge } from '@/components/feedback/Badge';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { formatInZone, formatTime, getRelativeDayName } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

import { formatMessagePreview } from './chatLabels';

function formatLastMessage(message: ChatMessage | null, userId: string): string {
  if (message === null) return 'No messages yet';
  const authorName = message.authorId === userId ? 'You' : message.authorName;
  const prefix = message.isAnnouncement ? 'Announcement' : authorName;
  return `${prefix}: ${formatMessagePreview(message.text)}`;
}

function formatSentAt(sentAt: string, timeZone: string, nowMs: number): string {
  const dayName = getRelativeDayName(sentAt, timeZone, nowMs);
  if (dayName === 'Today') return formatTime(sentAt, timeZone);
  return dayName ?? formatInZone(sentAt, timeZone, 'd MMM');
}

interface ChannelRowProps {
  channel: ChannelSummary;
  onPress: () => void;
}

export function ChannelRow({ channel, onPress }: ChannelRowProps): ReactElement {
  const { id: userId, school } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentTime();
  const { event, lastMessage, unreadCount } = channel;
  const isUnread = unreadCount > 0;
  const preview = formatLastMessage(lastMessage, userId);
  const time = lastMessage && formatSentAt(lastMessage.sentAt, school.timezone, nowMs);
  const labelParts = [event.title, isUnread && `${unreadCount} unread`, preview, time];
  return (
    <Card
      padding="compact"
      onPress={onPress}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      className={isLargeText ? 'gap-1' : 'flex-row items-start gap-3'}
    >
      {!isLargeText && <EventThumbnail event={event} size="medium" />}
      <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="cardTitle">{event.title}</Text>
        <Text variant="supporting" tone={isUnread ? 'default' : 'secondary'}>
          {preview}
        </Text>
      </View>
      <View className={isLargeText ? 'flex-row items-center gap-2' : 'items-end gap-1.5 pt-0.5'}>
        {time !== null && (
          <Text variant="caption" tone={isUnread ? 'primary' : 'tertiary'}>
            {time}
          </Text>
        )}
        <Badge count={unreadCount} />
      </View>
    </Card>
  );
}
