import { Directory, File } from 'expo-file-system';

import { DownloadError } from '../DownloadError';
import { buildDownloadRequest, DOWNLOAD_IDLE_TIMEOUT_MS } from '../downloadRequest';
import type { ApiResource, FileService } from '../interfaces/files';
import {
  allocateTemporaryFile,
  deleteIfPresent,
  getImageDirectory,
  sanitizeFileName,
} from './fileLocations';

/** expo-file-system reports the HTTP status only in its message, with a colon on Android. */
function parseHttpStatus(error: unknown): number | null {
  const match = /response has status:? (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : null;
}

export async function downloadToTemporaryFile(
  resource: ApiResource,
  fileName: string,
): Promise<File> {
  const { url, headers } = buildDownloadRequest(resource);
  const destination = allocateTemporaryFile(fileName);
  const controller = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => controller.abort(), DOWNLOAD_IDLE_TIMEOUT_MS);
  }

  restartIdleTimer();
  try {
    await File.downloadFileAsync(url, destination, {
      headers,
      idempotent: true,
      signal: controller.signal,
      onProgress: restartIdleTimer,
    });
    return destination;
  } catch (error) {
    deleteIfPresent(destination.parentDirectory);
    throw new DownloadError(resource.path, parseHttpStatus(error), error);
  } finally {
    clearTimeout(idleTimer);
  }
}

export const cacheImage: FileService['cacheImage'] = async ({ cacheKey, version, ...resource }) => {
  const directory = new Directory(getImageDirectory(), sanitizeFileName(cacheKey));
  const image = new File(directory, sanitizeFileName(version));
  if (image.exists) return image.uri;

  // The previous version is deleted only once its replacement is complete.
  const download = await downloadToTemporaryFile(resource, version);
  deleteIfPresent(directory);
  directory.create({ intermediates: true });
  download.moveSync(image);
  return image.uri;
};
