export interface ApiResource {
  apiUrl: string;
  /** Starts with `/` and is appended to `apiUrl`, so `accessToken` reaches no other origin. */
  path: string;
  accessToken: string;
}

export interface FileDescription {
  /** With its extension. Characters that a file system rejects are replaced. */
  fileName: string;
  mimeType: string;
}

export interface LocalFile extends FileDescription {
  uri: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
  /** The value for `formData.append('file', …)`. */
  formDataValue: Blob;
}

export interface FileService {
  /** Saves to the cache directory. Rejects with `DownloadError` and leaves no partial file. */
  downloadFile(request: ApiResource & FileDescription): Promise<LocalFile>;
  /** Saves content that the app already has, such as a POST response, to the cache directory. */
  writeFile(request: FileDescription & { content: Uint8Array | string }): Promise<LocalFile>;
  /**
   * Returns the URI of a copy that survives restarts and works offline. Downloads only when
   * `version` differs from the one stored for `cacheKey`. Rejects with `DownloadError`.
   */
  cacheImage(request: ApiResource & { cacheKey: string; version: string }): Promise<string>;
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Picks a CSV or xlsx file. Resolves to `null` when cancelled. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Picks a photo. HEIC becomes JPEG. Resolves to `null` when cancelled. */
  pickImage(): Promise<PickedFile | null>;
  /** Deletes every downloaded, written, cached and picked file. */
  clearAll(): Promise<void>;
}
