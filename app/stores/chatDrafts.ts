import { create } from 'zustand';

import { subscribeToSessionEnd } from './auth';

/** Unsent text by channel ID, so that leaving a channel does not discard it. */
export const useChatDraftStore = create<Record<string, string>>(() => ({}));

subscribeToSessionEnd(() => useChatDraftStore.setState({}, true));

export function setChatDraft(channelId: string, text: string): void {
  useChatDraftStore.setState({ [channelId]: text });
}
