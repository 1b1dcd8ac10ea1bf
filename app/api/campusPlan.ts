import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MapOverlay, PickedFile } from '@/device';

import { api } from './client';
import { hasFeature, useCurrentUser } from './currentUser';
import { createUploadOptions, useImageUri } from './files';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { OFFLINE_QUERY } from './queryPersistence';
import type { Schemas } from './types';

export type CampusPlan = Schemas['CampusPlanDetail'];
export type PlanImage = Schemas['PlanImage'];

export function useCampusPlanQuery(): UseQueryResult<CampusPlan> {
  return useQuery({
    queryKey: queryKeys.campusPlan,
    queryFn: ({ signal }) => api.get('/campus-plan', { signal }),
    enabled: hasFeature(useCurrentUser(), 'map'),
    ...OFFLINE_QUERY,
  });
}

export function usePlanImageUri(image: PlanImage | null | undefined): string | undefined {
  return useImageUri(
    image ? { path: `/images/${image.id}`, cacheKey: 'campus-plan', version: image.id } : null,
  );
}

/** Returns `null` until the plan has bounds and its image is on the phone. */
export function useCampusPlanOverlay(): MapOverlay | null {
  const plan = useCampusPlanQuery().data;
  const imageUri = usePlanImageUri(plan?.image);
  return imageUri && plan?.bounds ? { imageUri, bounds: plan.bounds } : null;
}

async function storeCampusPlan(plan: CampusPlan): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.campusPlan });
  queryClient.setQueryData(queryKeys.campusPlan, plan);
}

export function useUploadPlanImageMutation(): UseMutationResult<CampusPlan, Error, PickedFile> {
  return useMutation({
    mutationFn: (file) => api.put('/campus-plan/image', createUploadOptions(file)),
    onSuccess: storeCampusPlan,
  });
}

export function useSavePlanBoundsMutation(): UseMutationResult<
  CampusPlan,
  Error,
  Schemas['PlanBoundsInput']
> {
  return useMutation({
    mutationFn: (body) => api.put('/campus-plan/bounds', { body }),
    onSuccess: storeCampusPlan,
  });
}

export function useDeleteCampusPlanMutation(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/campus-plan'),
    onSuccess: () => storeCampusPlan({ image: null, bounds: null }),
  });
}
