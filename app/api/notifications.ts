import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { api } from './client';
import { storeCurrentUser, type CurrentUser } from './currentUser';
import { CURSOR_PAGINATION } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type InboxNotification = Schemas['InboxNotification'];
export type InboxPage = Schemas['InboxPage'];
export type NotificationKind = Schemas['NotificationKind'];

export const inboxQueryOptions = infiniteQueryOptions({
  queryKey: [...queryKeys.notifications, 'inbox'],
  queryFn: ({ pageParam, signal }) =>
    api.get('/notifications', { params: { query: { cursor: pageParam } }, signal }),
  ...CURSOR_PAGINATION,
  ...OFFLINE_QUERY,
});

export function useInboxQuery(): UseInfiniteQueryResult<InfiniteData<InboxPage>> {
  return useInfiniteQuery(inboxQueryOptions);
}

/** Reads the cached count, which the background work keeps current. */
export function useUnreadNotificationCount(): number {
  const { data } = useInfiniteQuery({ ...inboxQueryOptions, enabled: false });
  return data?.pages[0]?.unreadCount ?? 0;
}

export async function reloadInbox(): Promise<void> {
  // Invalidation alone would reuse a first request that is still running, and may be outdated.
  await queryClient.cancelQueries({ queryKey: inboxQueryOptions.queryKey });
  await queryClient.invalidateQueries({ queryKey: inboxQueryOptions.queryKey });
}

/** A reload requests every cached page, so the later ones go when the screen closes. */
export function discardLaterInboxPages(): void {
  queryClient.setQueryData(inboxQueryOptions.queryKey, (inbox) =>
    inbox && inbox.pages.length > 1
      ? { pages: inbox.pages.slice(0, 1), pageParams: inbox.pageParams.slice(0, 1) }
      : undefined,
  );
}

/** Takes the notification's ID. */
export function useMarkReadMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (notificationId) =>
      api.post('/notifications/{notification_id}/read', {
        params: { path: { notification_id: notificationId } },
      }),
    onSuccess: reloadInbox,
  });
}

/** Takes the newest notification on screen, so that one which has just arrived stays unread. */
export function useMarkAllReadMutation(): UseMutationResult<unknown, Error, InboxNotification> {
  return useMutation({
    mutationFn: ({ createdAt }) =>
      api.post('/notifications/read', { body: { createdUntil: createdAt } }),
    onSuccess: reloadInbox,
  });
}

export function useSetMutedKindsMutation(): UseMutationResult<
  CurrentUser,
  Error,
  NotificationKind[]
> {
  return useMutation({
    // The shared scope sends quick successive changes in order.
    scope: { id: 'mutedNotificationKinds' },
    mutationFn: (mutedNotificationKinds) => api.patch('/me', { body: { mutedNotificationKinds } }),
    onSuccess: storeCurrentUser,
  });
}
