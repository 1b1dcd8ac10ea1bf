export class DownloadError extends Error {
  /** The HTTP status, or `null` after a timeout or a network or storage failure. */
  readonly status: number | null;

  constructor(path: string, status: number | null, cause?: unknown) {
    super(`Download of path=${path} failed with status=${status}`, { cause });
    this.name = 'DownloadError';
    this.status = status;
  }
}
