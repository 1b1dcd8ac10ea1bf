import type { QueryKey } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** A retry after a lost response finds the row that the first attempt created. */
export function ignoreRepeatedCreation(error: unknown): undefined {
  if (!(error instanceof ApiError && error.details.isIdentical === true)) throw error;
}

/** A retry after a lost response finds the row already deleted. */
export function ignoreMissingResource(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

/** Refreshes `queryKey`, and the responses that embed an event's venue and category. */
export function refreshWithEvents(queryKey: QueryKey): void {
  for (const key of [queryKey, queryKeys.events, queryKeys.registrations]) {
    void queryClient.invalidateQueries({ queryKey: key });
  }
}

/** Stores `savedRow` before the refetch, so that an editor never reopens with the old values. */
export function storeSavedRow<Row extends { id: string }>(
  queryKey: QueryKey,
  savedRow: Row | undefined,
): void {
  if (savedRow) {
    queryClient.setQueryData<Row[]>(queryKey, (rows = []) =>
      rows.some(({ id }) => id === savedRow.id)
        ? rows.map((row) => (row.id === savedRow.id ? savedRow : row))
        : [savedRow, ...rows],
    );
  }
  refreshWithEvents(queryKey);
}
