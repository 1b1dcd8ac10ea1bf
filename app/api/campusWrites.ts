import type { QueryKey } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** A retry after a lost response finds the row that the first attempt created. */
export function ignoreRepeatedCreation(error: unknown): void {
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
