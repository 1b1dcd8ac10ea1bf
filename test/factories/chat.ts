import type { ChannelDetail } from '@/api/channels';
import type { ChatMessage } from '@/api/chatHistory';
import type { MessageReport } from '@/api/chatModeration';

import { buildEvent, NOW } from './events';

export const CHANNEL_ID = 'event-1';

/** Another student's message, whose ID and text follow from `postedSequence`. */
export function buildMessage(postedSequence: number, overrides: Partial<ChatMessage> = {}) {
  return {
    id: `message-${postedSequence}`,
    channelId: CHANNEL_ID,
    authorId: 'user-liam',
    authorName: 'Liam C.',
    isAuthorStaff: false,
    text: `Text ${postedSequence}`,
    sentAt: NOW.toISOString(),
    isAnnouncement: false,
    state: 'visible',
    sequence: postedSequence,
    postedSequence,
    clientMessageId: null,
    ...overrides,
  } satisfies ChatMessage;
}

export function buildMessagePage(items: ChatMessage[], nextCursor: string | null = null) {
  return { items, nextCursor, lastSequence: Math.max(0, ...items.map((item) => item.sequence)) };
}

export function buildChannel(overrides: Partial<ChannelDetail> = {}): ChannelDetail {
  return {
    id: CHANNEL_ID,
    event: buildEvent(),
    readOnlyReason: null,
    announcements: [],
    mutedUsers: [],
    ...overrides,
  };
}

export function buildMessageReport(message: ChatMessage = buildMessage(1)): MessageReport {
  return {
    id: 'report-1',
    reason: 'bullying',
    createdAt: NOW.toISOString(),
    reporterName: 'Maya Okafor',
    eventTitle: 'Robotics Final',
    message,
    isAuthorMuted: false,
  };
}
