import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type ChannelSummary = Schemas['ChannelSummary'];
export type ChannelDetail = Schemas['ChannelDetail'];
type UnreadCounts = Record<string, number>;

const CHANNEL_LIST_KEY = [...queryKeys.channels, 'list'];
const UNREAD_COUNTS_KEY = [...queryKeys.channels, 'unreadCounts'];

/** While `isVisible` is false, new messages only mark the list as stale. */
export function useChannelsQuery(isVisible: boolean): UseInfiniteQueryResult<ChannelSummary[]> {
  return useInfiniteQuery({
    queryKey: CHANNEL_LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/channels', { params: { query: { cursor: pageParam } }, signal }),
    ...CURSOR_PAGINATION,
    ...OFFLINE_QUERY,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    subscribed: isVisible,
  });
}

export function useChannelQuery(channelId: string): UseQueryResult<ChannelDetail> {
  return useQuery({
    queryKey: [...queryKeys.channels, 'detail', channelId],
    queryFn: ({ signal }) =>
      api.get('/channels/{channel_id}', { params: { path: { channel_id: channelId } }, signal }),
    ...OFFLINE_QUERY,
  });
}

export function useTotalUnreadCount(): number {
  const { data: unreadCounts = {} } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: async ({ signal }): Promise<UnreadCounts> => {
      const { items } = await api.get('/unread-counts', { signal });
      return Object.fromEntries(items.map((item) => [item.channelId, item.unreadCount]));
    },
  });
  return Object.values(unreadCounts).reduce((total, count) => total + count, 0);
}

export function storeUnreadCount({ channelId, unreadCount }: Schemas['ChannelUnreadCount']): void {
  queryClient.setQueryData<UnreadCounts>(UNREAD_COUNTS_KEY, (unreadCounts) => ({
    ...unreadCounts,
    [channelId]: unreadCount,
  }));
  // A response that is already on its way would overwrite the newer count.
  if (queryClient.isFetching({ queryKey: UNREAD_COUNTS_KEY })) {
    void queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_KEY });
  }
  void queryClient.invalidateQueries({ queryKey: CHANNEL_LIST_KEY });
}

export async function markChannelRead(channelId: string, sequence: number): Promise<void> {
  storeUnreadCount(
    await api.put('/channels/{channel_id}/read-mark', {
      params: { path: { channel_id: channelId } },
      body: { sequence },
    }),
  );
}
