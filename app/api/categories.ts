import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type Category = Schemas['CategoryDetail'];

/** Every category of the school, sorted by name. */
export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: queryKeys.categories,
    queryFn: async ({ signal }) => (await api.get('/categories', { signal })).items,
    ...OFFLINE_QUERY,
  });
}
