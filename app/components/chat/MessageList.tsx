import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent } from 'react-native';

import type { ChatMessage } from '@/api/chatHistory';
import { useOlderMessagesMutation } from '@/api/chatMessages';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { ListCell } from '@/components/layout/ListCell';
import { joinDetails } from '@/lib/joinDetails';
import { formatDay, getDateKey, getZoneLabel } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';
import type { OutboxEntry } from '@/stores/chatOutbox';
import { PAGE_MARGIN } from '@/theme/sizing';

import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};
const CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN };

type ListItem = ChatMessage | OutboxEntry;

interface MessageListProps {
  channelId: string;
  messages: ChatMessage[];
  outboxEntries: OutboxEntry[];
  olderPageCursor: string | null;
  onOpenActions: (message: ChatMessage) => void;
}

function getItemKey(item: ListItem): string {
  return 'id' in item ? (item.clientMessageId ?? item.id) : item.clientMessageId;
}

function formatDayLabel(sentAt: string, timeZone: string, nowMs: number): string {
  return joinDetails(formatDay(sentAt, timeZone, nowMs), getZoneLabel(sentAt, timeZone));
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

export function MessageList({
  channelId,
  messages,
  outboxEntries,
  olderPageCursor,
  onOpenActions,
}: MessageListProps): ReactElement {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const olderMessages = useOlderMessagesMutation(channelId);

  const lastOutboxEntry = outboxEntries.at(-1);
  useEffect(() => {
    if (lastOutboxEntry) listRef.current?.scrollToEnd();
  }, [lastOutboxEntry]);

  function loadOlderMessages(): void {
    if (olderPageCursor !== null && !olderMessages.isPending) olderMessages.mutate(olderPageCursor);
  }

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (!('id' in item)) return <OutboxRow entry={item} />;
    const previous = messages[index - 1];
    const isSameDay =
      previous && getDateKey(previous.sentAt, timeZone) === getDateKey(item.sentAt, timeZone);
    const dayLabel = isSameDay ? null : formatDayLabel(item.sentAt, timeZone, nowMs);
    return <MessageRow message={item} dayLabel={dayLabel} onOpenActions={onOpenActions} />;
  }

  return (
    // The keyboard, the composer and the pinned strip all change the list's height.
    <View className="flex-1" onLayout={() => isFollowing && listRef.current?.scrollToEnd()}>
      <FlashList
        ref={listRef}
        data={[...messages, ...outboxEntries]}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={getItemKey}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        onScroll={(event) => setIsFollowing(isNearEnd(event.nativeEvent))}
        onStartReached={olderMessages.isError ? undefined : loadOlderMessages}
        ListHeaderComponent={
          olderPageCursor === null ? null : (
            <Button
              label={olderMessages.isError ? 'Couldn’t load more. Try again' : 'Earlier messages'}
              variant="text"
              size="medium"
              isLoading={olderMessages.isPending}
              onPress={loadOlderMessages}
            />
          )
        }
      />
      {!isFollowing && (
        <IconButton
          icon={ArrowDownIcon}
          label="Go to the latest message"
          variant="outlined"
          className="absolute bottom-3 right-5"
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
    </View>
  );
}
