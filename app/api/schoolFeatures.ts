import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from './client';
import type { CurrentUser, SchoolFeature } from './currentUser';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

export function useSetFeatureMutation(
  feature: SchoolFeature,
): UseMutationResult<CurrentUser['school'], Error, boolean> {
  return useMutation({
    mutationFn: (isEnabled) => api.patch('/school/features', { body: { [feature]: isEnabled } }),
    // Each response lists every feature, so the responses must arrive in order.
    scope: { id: 'schoolFeatures' },
    onSuccess: (school) =>
      queryClient.setQueryData<CurrentUser>(
        queryKeys.currentUser,
        (user) => user && { ...user, school },
      ),
    // A write whose response was lost may have been applied.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.currentUser }),
  });
}
