import type { ApiResource } from './interfaces/files';

/** A download fails after this long without receiving data. */
export const DOWNLOAD_IDLE_TIMEOUT_MS = 15_000;

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

export function buildDownloadRequest({ apiUrl, path, accessToken }: ApiResource): DownloadRequest {
  if (!path.startsWith('/')) throw new Error(`path=${path} must start with "/"`);
  return { url: `${apiUrl}${path}`, headers: { Authorization: `Bearer ${accessToken}` } };
}
