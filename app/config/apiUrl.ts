let apiUrl: string | undefined;

/** Returns `url` if a release may send access tokens to it, and throws otherwise. */
export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${url} must be an https:// URL`);
  }
  return url;
}

/** The entry point calls this once, before the first render. */
export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/+$/, '');
}

/** Returns the API's base URL, without a trailing slash. */
export function getApiUrl(): string {
  if (apiUrl === undefined) throw new Error('getApiUrl() was called before setApiUrl()');
  return apiUrl;
}
