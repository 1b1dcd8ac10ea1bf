import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type Query } from '@tanstack/react-query';

import { chunkedStorage } from '@/lib/chunkedStorage';

import { queryClient } from './queryClient';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persistence?: 'recent' | 'permanent' };
  }
}

/** Spread into a query's options to keep its data on the phone for 14 days after the last fetch. */
export const OFFLINE_QUERY = { gcTime: Infinity, meta: { persistence: 'recent' } } as const;

/** Spread into a query's options to keep its data on the phone until sign-out. */
export const PERMANENT_OFFLINE_QUERY = {
  gcTime: Infinity,
  meta: { persistence: 'permanent' },
} as const;

/** Increment when a stored response changes shape. Entries of other versions are deleted. */
const CACHE_VERSION = 1;
const KEY_PREFIX = 'query-cache:';
const RECENT_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

// Each query has its own entry, so that a change writes only that query.
function getUserKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}${CACHE_VERSION}:${userId}:`;
}

function reportStorageError(error: unknown): void {
  console.warn('Query cache storage operation failed', error);
}

async function restoreEntry(storageKey: string): Promise<void> {
  const serializedState = await chunkedStorage.getItem(storageKey);
  if (serializedState === null) return;
  const dehydratedState: DehydratedState = JSON.parse(serializedState);
  const isExpired = dehydratedState.queries.some(
    ({ meta, state }) =>
      meta?.persistence === 'recent' && Date.now() - state.dataUpdatedAt > RECENT_MAX_AGE_MS,
  );
  if (isExpired) await chunkedStorage.removeItem(storageKey);
  else hydrate(queryClient, dehydratedState, { defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Loads the stored queries of `userId` as stale data. One unreadable entry does not stop the rest. */
export async function restoreQueries(userId: string): Promise<void> {
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(
    storageKeys.map((key) =>
      (key.startsWith(getUserKeyPrefix(userId))
        ? restoreEntry(key)
        : chunkedStorage.removeItem(key)
      ).catch(reportStorageError),
    ),
  );
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

function serializeQuery(query: Query): string {
  return JSON.stringify(
    dehydrate(queryClient, {
      shouldDehydrateQuery: (candidate) => candidate === query,
      shouldDehydrateMutation: () => false,
    }),
  );
}

/** Stores every change of a query with `meta.persistence` until the returned function is called. */
export function persistQueries(userId: string): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (!event.query.meta?.persistence) return;
    const storageKey = getUserKeyPrefix(userId) + event.query.queryHash;
    if (event.type === 'updated' && event.action.type === 'success') {
      chunkedStorage.setItem(storageKey, serializeQuery(event.query)).catch(reportStorageError);
    } else if (event.type === 'removed') {
      chunkedStorage.removeItem(storageKey).catch(reportStorageError);
    }
  });
}
