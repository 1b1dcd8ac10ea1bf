import type { UseQueryResult } from '@tanstack/react-query';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactElement } from 'react';

import { listDisplayedMessages, type ChatHistory, type ChatMessage } from '@/api/chatHistory';
import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { useIsOnline } from '@/api/online';
import { EmptyPage } from '@/components/feedback/EmptyPage';
import { Notice } from '@/components/feedback/Notice';
import { QueryState } from '@/components/feedback/QueryState';
import { useOutboxStore } from '@/stores/chatOutbox';

import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';

const EMPTY_CHAT = {
  icon: ChatsCircleIcon,
  title: 'No messages yet',
  message: 'Questions and announcements about this event appear here.',
};
const EMPTY_ANNOUNCEMENTS = {
  icon: MegaphoneIcon,
  title: 'No announcements yet',
  message: 'Updates from the organizers appear here.',
};

interface ConversationProps {
  channelId: string;
  historyQuery: UseQueryResult<ChatHistory>;
  onOpenActions: (message: ChatMessage) => void;
}

/** The history followed by the user's unsent messages, which show even without the history. */
export function Conversation({
  channelId,
  historyQuery,
  onOpenActions,
}: ConversationProps): ReactElement {
  const hasChat = hasFeature(useCurrentUser(), 'chat');
  const isOnline = useIsOnline();
  const history = historyQuery.data;
  const messages = history ? listDisplayedMessages(history) : [];
  const outboxEntries = useOutboxStore((state) => state.entries).filter(
    (entry) =>
      entry.channelId === channelId &&
      !messages.some((message) => message.clientMessageId === entry.clientMessageId),
  );

  if (messages.length + outboxEntries.length === 0 && !history?.olderPageCursor) {
    return (
      <QueryState
        query={historyQuery}
        skeleton={<ConversationSkeleton />}
        errorTitle="Couldn’t load the messages"
      >
        {() => <EmptyPage {...(hasChat ? EMPTY_CHAT : EMPTY_ANNOUNCEMENTS)} />}
      </QueryState>
    );
  }
  return (
    <>
      {historyQuery.isError && isOnline && (
        <Notice
          tone="warning"
          message="Some messages may be missing."
          action={{ label: 'Try again', onPress: () => void historyQuery.refetch() }}
          className="mx-page mt-2"
        />
      )}
      <MessageList
        // The list anchors at its end only on mount, so it must mount again with the history.
        key={history ? 'loaded' : 'pending'}
        channelId={channelId}
        messages={messages}
        outboxEntries={outboxEntries}
        olderPageCursor={history?.olderPageCursor ?? null}
        onOpenActions={onOpenActions}
      />
    </>
  );
}
