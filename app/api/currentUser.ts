import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { startSession } from '@/stores/auth';

import { api } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { PERMANENT_OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type CurrentUser = Schemas['CurrentUser'];
export type SchoolFeature = Schemas['Feature'];

// Defaults, so that setQueryData is also stored.
queryClient.setQueryDefaults(queryKeys.currentUser, PERMANENT_OFFLINE_QUERY);

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: ({ signal }) => api.get('/me', { signal }),
  });
}

/** Available on every signed-in screen. Invalidate `queryKeys.currentUser` to refresh it. */
export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext ancestor');
  return user;
}

export function hasFeature(user: CurrentUser, feature: SchoolFeature): boolean {
  return user.school.features.includes(feature);
}

export function isStaff(user: CurrentUser): boolean {
  return user.role === 'staff';
}

export function storeCurrentUser(user: CurrentUser): void {
  queryClient.setQueryData(queryKeys.currentUser, user);
}

/** Stores `accessToken` and shows the signed-in screens. Stores nothing if `/me` fails. */
export async function signInWithToken(accessToken: string): Promise<void> {
  const user = await api.get('/me', { accessToken });
  await startSession({ accessToken, userId: user.id });
  storeCurrentUser(user);
}
