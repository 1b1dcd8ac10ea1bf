declare global {
  /** Set before the bundle runs, so that one browser build can use any API server. */
  var belltowerApiUrl: string | undefined;
}

const DEFAULT_API_URL = 'http://localhost:8000';

export function getDevelopmentApiUrl(): string {
  return globalThis.belltowerApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
}
