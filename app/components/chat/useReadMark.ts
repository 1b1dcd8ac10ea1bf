import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { markChannelRead } from '@/api/channels';
import type { ChatHistory } from '@/api/chatHistory';
import { hasFeature, useCurrentUser } from '@/api/currentUser';

const READ_MARK_INTERVAL_MS = 3_000;

/** Marks the history as read on arrival, on leaving, and at an interval rather than per message. */
export function useReadMark(channelId: string, history: ChatHistory | undefined): void {
  const hasChat = hasFeature(useCurrentUser(), 'chat');
  const isReading = useIsFocused() && hasChat && history !== undefined;
  const markedSequence = useRef(0);

  const sendReadMark = useEffectEvent(() => {
    const sequence = history?.messages.at(-1)?.postedSequence ?? 0;
    if (sequence <= markedSequence.current || !focusManager.isFocused()) return;
    markedSequence.current = sequence;
    // After a failure, the next interval sends it again.
    markChannelRead(channelId, sequence).catch(() => (markedSequence.current = 0));
  });

  useEffect(() => {
    if (!isReading) return;
    sendReadMark();
    const timer = setInterval(() => sendReadMark(), READ_MARK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      sendReadMark();
    };
  }, [isReading]);
}
