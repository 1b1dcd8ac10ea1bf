import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { hasErrorCode } from './ApiError';
import { api } from './client';
import { useCurrentUser } from './currentUser';
import { CURSOR_PAGINATION } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type SchoolUser = Schemas['UserDetail'];
export type UserFields = Schemas['UserCreate'];
export type UserUpdate = Schemas['UserUpdate'];

export interface UserFilters {
  q?: string;
  role?: SchoolUser['role'];
  isAdmin?: boolean;
  state?: SchoolUser['state'];
}

export interface UserList {
  users: SchoolUser[];
  totalCount: number;
}

const getUserQueryKey = (userId: string): unknown[] => [...queryKeys.users, 'detail', userId];

function fetchUser(user_id: string, signal?: AbortSignal): Promise<SchoolUser> {
  return api.get('/users/{user_id}', { params: { path: { user_id } }, signal });
}

/** Call after a failed write too: one whose response was lost may have been applied. */
export function reloadUsers(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.users });
}

export function useUsersQuery(filters: UserFilters): UseInfiniteQueryResult<UserList> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.users, 'list', filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/users', { params: { query: { ...filters, cursor } }, signal }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
    select: ({ pages }) => ({
      users: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
  });
}

/** Returns the current state of `user`, who may no longer match the list's filters. */
export function useLatestUser(user: SchoolUser | null): SchoolUser | null {
  const userId = user?.id ?? '';
  const { data } = useQuery({
    queryKey: getUserQueryKey(userId),
    queryFn: ({ signal }) => fetchUser(userId, signal),
    enabled: user !== null,
    gcTime: 0,
  });
  return data ?? user;
}

/** Resolves to the existing user if they equal `fields`, as after a retry. */
async function createUser(fields: UserFields): Promise<SchoolUser> {
  try {
    return await api.post('/users', { body: fields });
  } catch (error) {
    if (!hasErrorCode(error, 'duplicate_email')) throw error;
    const existingUser = await fetchUser(String(error.details.existingId));
    if (existingUser.name !== fields.name || existingUser.role !== fields.role) throw error;
    return existingUser;
  }
}

export function useCreateUserMutation(): UseMutationResult<SchoolUser, Error, UserFields> {
  return useMutation({ mutationFn: createUser, onSettled: reloadUsers });
}

export function useUpdateUserMutation(): UseMutationResult<
  SchoolUser,
  Error,
  UserUpdate & { id: string }
> {
  const currentUser = useCurrentUser();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      api.patch('/users/{user_id}', { params: { path: { user_id: id } }, body }),
    onSuccess: (user) => {
      queryClient.setQueryData(getUserQueryKey(user.id), user);
      if (user.id !== currentUser.id) return;
      void queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
    },
    onSettled: reloadUsers,
  });
}
