import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type SchoolSummary = Schemas['SchoolSummary'];

export function useSchoolsQuery(): UseQueryResult<SchoolSummary[]> {
  return useQuery({
    queryKey: queryKeys.schools,
    queryFn: async ({ signal }) => (await api.get('/schools', { signal })).items,
  });
}
