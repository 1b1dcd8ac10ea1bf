import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PickedFile } from '@/device';

import { createResponseError } from './ApiError';
import { api } from './client';
import { createUploadOptions } from './files';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export type ImportResource = 'users' | 'venues';
export type ImportResult = Schemas['ImportResult'];

/** Repeating an import changes nothing, so it is safe to retry after a lost response. */
export function useImportMutation(
  resource: ImportResource,
  { dryRun }: { dryRun: boolean },
): UseMutationResult<ImportResult, Error, PickedFile> {
  const path = `/${resource}/import` as const;
  return useMutation({
    mutationFn: async (file) => {
      if (file.sizeBytes > MAX_IMPORT_BYTES) throw createResponseError(413, path);
      return api.post(path, { params: { query: { dryRun } }, ...createUploadOptions(file) });
    },
    onSettled: () => {
      if (!dryRun) void queryClient.invalidateQueries({ queryKey: queryKeys[resource] });
    },
  });
}
