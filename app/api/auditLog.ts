import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { CURSOR_PAGINATION } from './pagination';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type AuditLogEntry = Schemas['AuditLogEntry'];

export function useAuditLogQuery(): UseInfiniteQueryResult<AuditLogEntry[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.auditLog,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/audit-entries', { params: { query: { cursor } }, signal }),
    ...CURSOR_PAGINATION,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
