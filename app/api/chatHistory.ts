import type { Schemas } from './types';

export type ChatMessage = Schemas['ChatMessageDetail'];
type ChatMessagePage = Schemas['ChatMessagePage'];

export const MAX_MESSAGE_CODE_POINTS = 2000;

export interface ChatHistory {
  /** The latest known version of each message, oldest post first, hidden ones included. */
  messages: ChatMessage[];
  /** Every change up to this sequence is merged. Only a response advances it, never a frame. */
  syncedSequence: number;
  /** The loaded history has no gap from this `postedSequence` on. */
  firstPostedSequence: number;
  olderPageCursor: string | null;
}

/** The result does not depend on the order of `changes`, or on their repetition. */
function mergeMessages(messages: ChatMessage[], changes: ChatMessage[]): ChatMessage[] {
  const messagesById = new Map<string, ChatMessage>();
  for (const message of [...messages, ...changes]) {
    const knownSequence = messagesById.get(message.id)?.sequence ?? 0;
    if (message.sequence > knownSequence) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((a, b) => a.postedSequence - b.postedSequence);
}

export function applyChanges(history: ChatHistory, changes: ChatMessage[]): ChatHistory {
  return { ...history, messages: mergeMessages(history.messages, changes) };
}

export function addOlderPage(history: ChatHistory, page: ChatMessagePage): ChatHistory {
  return {
    ...applyChanges(history, page.items),
    firstPostedSequence: page.nextCursor === null ? 0 : (page.items.at(-1)?.postedSequence ?? 0),
    olderPageCursor: page.nextCursor,
  };
}

export function createHistory(latestPage: ChatMessagePage): ChatHistory {
  const emptyHistory = { messages: [], firstPostedSequence: 0, olderPageCursor: null };
  return addOlderPage({ ...emptyHistory, syncedSequence: latestPage.lastSequence }, latestPage);
}

/** Only an admin receives the text of a hidden message. */
export function listDisplayedMessages(history: ChatHistory): ChatMessage[] {
  return history.messages.filter(
    (message) => message.text !== '' && message.postedSequence >= history.firstPostedSequence,
  );
}

/** Applies the history's changes to the channel's loaded announcements. Returns the newest first. */
export function listPinnedAnnouncements(
  announcements: ChatMessage[],
  history: ChatHistory | undefined,
): ChatMessage[] {
  const changes = history?.messages.filter((message) => message.isAnnouncement) ?? [];
  return mergeMessages(announcements, changes)
    .filter((message) => message.state === 'visible')
    .sort((a, b) => b.sequence - a.sequence);
}
