import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './client';
import { fetchAllPages } from './pagination';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type Venue = Schemas['VenueDetail'];

/** Every venue of the school, sorted by name. */
export function useVenuesQuery(): UseQueryResult<Venue[]> {
  return useQuery({
    queryKey: queryKeys.venues,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => api.get('/venues', { params: { query: { cursor } }, signal })),
    ...OFFLINE_QUERY,
  });
}
