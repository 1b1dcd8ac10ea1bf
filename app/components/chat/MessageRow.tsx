import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '@/api/chatHistory';
import { isStaff, useCurrentUser } from '@/api/currentUser';
import { Touchable } from '@/components/buttons/Touchable';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Avatar } from '@/components/layout/Avatar';
import { Text } from '@/components/text/Text';
import { formatTime } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: ChatMessage;
  /** Set on the first message of each day. */
  dayLabel: string | null;
  onOpenActions: (message: ChatMessage) => void;
}

function formatAccessibilityLabel(message: ChatMessage, isOwn: boolean, time: string): string {
  const parts = [
    isOwn ? 'You' : message.authorName,
    !isOwn && message.isAuthorStaff && 'staff',
    message.isAnnouncement && 'announcement',
    message.state === 'hidden' && 'hidden',
    time,
  ];
  return `${parts.filter(Boolean).join(', ')}: ${message.text}`;
}

export const MessageRow = memo(function MessageRow({
  message,
  dayLabel,
  onOpenActions,
}: MessageRowProps): ReactElement {
  const user = useCurrentUser();
  const isLargeText = useIsLargeText();
  const isOwn = message.authorId === user.id;
  const isHidden = message.state === 'hidden';
  const time = formatTime(message.sentAt, user.school.timezone);
  const hasActions = !isOwn || (isStaff(user) && !isHidden);

  const details = (
    <View className={`flex-row flex-wrap items-center gap-x-1.5 ${isOwn ? 'self-end' : 'px-3'}`}>
      {!isOwn && (
        <Text variant="caption" tone="tertiary" className="shrink">
          {message.authorName}
        </Text>
      )}
      {!isOwn && message.isAuthorStaff && <StatusPill label="Staff" tone="primary" />}
      {isHidden && <StatusPill label="Hidden" tone="warning" />}
      <Text variant="caption" tone="tertiary">
        {time}
      </Text>
    </View>
  );
  const content = (
    <>
      {!isOwn && !isLargeText && <Avatar name={message.authorName ?? ''} size="small" />}
      <View className="shrink gap-1">
        {!isOwn && details}
        <MessageBubble
          text={message.text}
          isOwn={isOwn}
          isAnnouncement={message.isAnnouncement}
          isOutlined={isHidden}
        />
        {isOwn && details}
      </View>
    </>
  );
  const contentProps = {
    'aria-label': formatAccessibilityLabel(message, isOwn, time),
    className: `max-w-[88%] flex-row items-end gap-2 ${isOwn ? 'self-end' : 'self-start'}`,
  };
  return (
    <View className="pb-3">
      {dayLabel !== null && (
        <Text role="heading" variant="caption" tone="tertiary" className="py-3 text-center">
          {dayLabel}
        </Text>
      )}
      {hasActions ? (
        <Touchable
          {...contentProps}
          accessibilityHint="Opens the actions for this message"
          onPress={() => onOpenActions(message)}
          onLongPress={() => onOpenActions(message)}
        >
          {content}
        </Touchable>
      ) : (
        <View {...contentProps} accessible role="group">
          {content}
        </View>
      )}
    </View>
  );
});
