import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  ignoreMissingResource,
  ignoreRepeatedCreation,
  refreshWithEvents,
  storeSavedRow,
} from './campusWrites';
import { api } from './client';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type Category = Schemas['CategoryDetail'];
export type CategoryInput = Schemas['CategoryInput'];

/** Every category of the school, sorted by name. */
export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: queryKeys.categories,
    queryFn: async ({ signal }) => (await api.get('/categories', { signal })).items,
    ...OFFLINE_QUERY,
  });
}

/** Creates a category when `categoryId` is undefined. */
export function useSaveCategoryMutation(
  categoryId?: string,
): UseMutationResult<Category | undefined, Error, CategoryInput> {
  return useMutation({
    mutationFn: (body) =>
      categoryId
        ? api.put('/categories/{category_id}', {
            params: { path: { category_id: categoryId } },
            body,
          })
        : api.post('/categories', { body }).catch(ignoreRepeatedCreation),
    onSuccess: (savedRow) => storeSavedRow(queryKeys.categories, savedRow),
  });
}

export function useDeleteCategoryMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (categoryId) =>
      api
        .delete('/categories/{category_id}', { params: { path: { category_id: categoryId } } })
        .catch(ignoreMissingResource),
    onSuccess: () => refreshWithEvents(queryKeys.categories),
  });
}
