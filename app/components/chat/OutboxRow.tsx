import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSocketStore } from '@/api/socket/client';
import { Button } from '@/components/buttons/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useConfirm } from '@/components/feedback/useConfirm';
import { Text } from '@/components/text/Text';
import { enqueueMessage, removeOutboxEntry, type OutboxEntry } from '@/stores/chatOutbox';

import { REFUSAL_MESSAGES } from './chatLabels';
import { MessageBubble } from './MessageBubble';

export const OutboxRow = memo(function OutboxRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const confirm = useConfirm();
  const isReconnecting = useSocketStore((state) => state.status === 'reconnecting');
  const refusal =
    entry.errorCode && `Not sent. ${REFUSAL_MESSAGES[entry.errorCode] ?? 'Something went wrong.'}`;
  useAnnouncement(refusal);

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      message: 'Nobody has seen it.',
      confirmLabel: 'Discard message',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) removeOutboxEntry(entry.clientMessageId);
  }

  return (
    <View className="max-w-[88%] items-end gap-1 self-end pb-3">
      <MessageBubble
        text={entry.text}
        isOwn
        isAnnouncement={entry.isAnnouncement}
        isOutlined={refusal !== null}
      />
      <Text variant="caption" tone={refusal ? 'danger' : 'tertiary'} className="text-right">
        {refusal ?? (isReconnecting ? 'Sends when you’re connected' : 'Sending…')}
      </Text>
      {refusal !== null && (
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Button label="Discard" variant="dangerText" size="small" onPress={discardEntry} />
          <Button
            label="Send again"
            variant="tinted"
            size="small"
            onPress={() => enqueueMessage(entry)}
          />
        </View>
      )}
    </View>
  );
});
