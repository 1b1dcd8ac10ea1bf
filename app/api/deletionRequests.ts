import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { api } from './client';
import { storeCurrentUser, useCurrentUser } from './currentUser';
import { CURSOR_PAGINATION } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type DeletionRequest = Schemas['DeletionRequest'];

export function useDeletionRequestsQuery(): UseInfiniteQueryResult<DeletionRequest[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.deletionRequests,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/deletion-requests', { params: { query: { cursor } }, signal }),
    ...CURSOR_PAGINATION,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

// A write whose response was lost may have been applied, so failures reload too.
function reloadOwnRequest(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
  void queryClient.invalidateQueries({ queryKey: queryKeys.deletionRequests });
}

export function useRequestDeletionMutation(): UseMutationResult<DeletionRequest, Error, void> {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: () => api.post('/deletion-requests'),
    onSuccess: ({ requestedAt, dueAt }) =>
      storeCurrentUser({ ...user, deletionRequestedAt: requestedAt, deletionDueAt: dueAt }),
    onSettled: reloadOwnRequest,
  });
}

export function useWithdrawDeletionMutation(): UseMutationResult<unknown, Error, void> {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: () =>
      api.delete('/deletion-requests/{user_id}', { params: { path: { user_id: user.id } } }),
    onSuccess: () => storeCurrentUser({ ...user, deletionRequestedAt: null, deletionDueAt: null }),
    onSettled: reloadOwnRequest,
  });
}

export function useConfirmDeletionMutation(): UseMutationResult<DeletionRequest, Error, string> {
  return useMutation({
    mutationFn: (user_id) =>
      api.post('/deletion-requests/{user_id}/confirm', { params: { path: { user_id } } }),
    // Any cached roster, list or chat may hold the deleted name.
    onSuccess: () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== queryKeys.images[0],
      }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.deletionRequests }),
  });
}
