import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  addOlderPage,
  applyChanges,
  createHistory,
  type ChatHistory,
  type ChatMessage,
} from './chatHistory';
import { api } from './client';
import { hasFeature, useCurrentUser } from './currentUser';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { socketClient } from './socket/client';
import type { Schemas } from './types';

interface HistorySource {
  channelId: string;
  /** False when the school has turned chat off, which leaves only announcements. */
  hasChat: boolean;
}

function getHistoryKey({ channelId, hasChat }: HistorySource): unknown[] {
  return [...queryKeys.messages, channelId, { hasChat }];
}

function fetchMessagePage(
  { channelId, hasChat }: HistorySource,
  query: { cursor?: string; afterSequence?: number },
  signal?: AbortSignal,
): Promise<Schemas['ChatMessagePage']> {
  const path = hasChat ? '/channels/{channel_id}/messages' : '/channels/{channel_id}/announcements';
  return api.get(path, { params: { path: { channel_id: channelId }, query }, signal });
}

/** Adds the missed changes to the cached history, or starts again if they exceed one page. */
async function fetchHistory(source: HistorySource, signal: AbortSignal): Promise<ChatHistory> {
  const getCachedHistory = (): ChatHistory | undefined =>
    queryClient.getQueryData(getHistoryKey(source));
  const cachedHistory = getCachedHistory();
  if (cachedHistory) {
    const afterSequence = cachedHistory.syncedSequence;
    const page = await fetchMessagePage(source, { afterSequence }, signal);
    if (page.nextCursor === null) {
      const history = applyChanges(getCachedHistory() ?? cachedHistory, page.items);
      return { ...history, syncedSequence: page.lastSequence };
    }
  }
  return createHistory(await fetchMessagePage(source, {}, signal));
}

/** The response replaces the cached history, so it must include frames that overtook it. */
async function syncHistory(source: HistorySource, signal: AbortSignal): Promise<ChatHistory> {
  const liveChanges: ChatMessage[] = [];
  const unsubscribe = socketClient.subscribeToFrames((frame) => {
    if (frame.type === 'message' && frame.channelId === source.channelId) liveChanges.push(frame);
  });
  return applyChanges(await fetchHistory(source, signal).finally(unsubscribe), liveChanges);
}

export function useHistoryQuery(channelId: string): UseQueryResult<ChatHistory> {
  const hasChat = hasFeature(useCurrentUser(), 'chat');
  return useQuery({
    queryKey: getHistoryKey({ channelId, hasChat }),
    queryFn: ({ signal }) => syncHistory({ channelId, hasChat }, signal),
    // Merging keeps each message's identity. Sharing by index would copy those that move.
    structuralSharing: false,
  });
}

/** `mutate` takes the history's `olderPageCursor`. */
export function useOlderMessagesMutation(
  channelId: string,
): UseMutationResult<unknown, Error, string> {
  const source = { channelId, hasChat: hasFeature(useCurrentUser(), 'chat') };
  return useMutation({
    mutationFn: (cursor: string) => fetchMessagePage(source, { cursor }),
    onSuccess: (page, cursor) =>
      queryClient.setQueryData<ChatHistory>(getHistoryKey(source), (history) =>
        history?.olderPageCursor === cursor ? addOlderPage(history, page) : undefined,
      ),
  });
}

export function storeMessage(message: ChatMessage): void {
  queryClient.setQueriesData<ChatHistory>(
    { queryKey: [...queryKeys.messages, message.channelId] },
    (history) => history && applyChanges(history, [message]),
  );
  // A history that failed to load has no data to merge into, and the outbox drops its copy.
  void queryClient.refetchQueries({
    queryKey: [...queryKeys.messages, message.channelId],
    type: 'active',
    predicate: ({ state }) => state.status === 'error' && state.fetchStatus === 'idle',
  });
  if (message.isAnnouncement) {
    void queryClient.invalidateQueries({
      queryKey: [...queryKeys.events, 'detail', message.channelId],
    });
  }
}

/** Fetches the changes up to `sequence`, after which the socket delivers them. */
export async function catchUpHistory(channelId: string, sequence: number): Promise<void> {
  const filters = { queryKey: [...queryKeys.messages, channelId], type: 'active' } as const;
  const isBehind = (): boolean =>
    queryClient
      .getQueriesData<ChatHistory>(filters)
      .some(([, history]) => history === undefined || history.syncedSequence < sequence);
  // The first call can join a request that started before the socket joined the channel.
  if (isBehind()) await queryClient.refetchQueries(filters, { cancelRefetch: false });
  if (isBehind()) await queryClient.refetchQueries(filters);
}
