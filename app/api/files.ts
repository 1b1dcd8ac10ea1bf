import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { getApiUrl } from '@/config/apiUrl';
import {
  DownloadError,
  useDeviceServices,
  type ApiResource,
  type FileDescription,
  type PickedFile,
} from '@/device';
import { getAccessToken, handleRejectedToken } from '@/stores/auth';

import { createConnectionError, createResponseError } from './ApiError';
import { isOnline } from './online';
import { queryKeys } from './queryKeys';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface ApiFile extends FileDescription {
  /** Relative to the API's base URL, as `/events/…/attendees.csv`. */
  path: string;
}

export interface ApiImage {
  path: string;
  /** Names the stored copy, which a new `version` replaces. */
  cacheKey: string;
  version: string;
}

interface UploadOptions {
  body: { file: string };
  bodySerializer: () => FormData;
  timeoutMs: number;
}

/** Gives a device download the session's token and the API client's error handling. */
async function runDownload<Result>(
  path: string,
  download: (resource: ApiResource) => Promise<Result>,
): Promise<Result> {
  const accessToken = getAccessToken();
  if (accessToken === null) throw createResponseError(401, path);
  try {
    return await download({ apiUrl: getApiUrl(), path, accessToken });
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    if (error.status === 401) handleRejectedToken(accessToken);
    if (error.status !== null) throw createResponseError(error.status, path);
    throw createConnectionError(isOnline() ? 'network_error' : 'offline', path, error);
  }
}

/** Downloads a file and opens the share sheet. */
export function useShareFileMutation(): UseMutationResult<void, Error, ApiFile> {
  const { files } = useDeviceServices();
  return useMutation({
    mutationFn: async (file) => {
      if (!isOnline()) throw createConnectionError('offline', file.path);
      const localFile = await runDownload(file.path, (resource) =>
        files.downloadFile({ ...file, ...resource }),
      );
      await files.shareFile(localFile);
    },
  });
}

/** Returns the URI of a local copy that works offline, or `undefined` until there is one. */
export function useImageUri(image: ApiImage | null): string | undefined {
  const { files } = useDeviceServices();
  return useQuery({
    queryKey: [...queryKeys.images, image],
    queryFn: image
      ? () => runDownload(image.path, (resource) => files.cacheImage({ ...image, ...resource }))
      : skipToken,
    staleTime: Infinity,
  }).data;
}

/** Returns the `api` options that send `file` as the multipart field `file`. */
export function createUploadOptions(file: PickedFile): UploadOptions {
  return {
    // The generated types describe a binary field as a string. bodySerializer supplies the bytes.
    body: { file: file.fileName },
    bodySerializer: () => {
      const formData = new FormData();
      formData.append('file', file.formDataValue);
      return formData;
    },
    timeoutMs: UPLOAD_TIMEOUT_MS,
  };
}
