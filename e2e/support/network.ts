import type { Page, Route } from '@playwright/test';

import { API_URL, STUB_API_URL } from './environment';

type PathPattern = string | RegExp;

/**
 * Runs in the page. Playwright's own offline mode would also block the app's bundle on a reload,
 * so this reports offline and drops the API's sockets while a sessionStorage flag is set.
 */
export function installOfflineSwitch(apiHost: string) {
  const isOffline = () => sessionStorage.getItem('e2e-offline') === 'true';
  Object.defineProperty(navigator, 'onLine', { get: () => !isOffline() });
  window.WebSocket = new Proxy(WebSocket, {
    construct(NativeWebSocket, [url, protocols]) {
      const socket = new NativeWebSocket(url, protocols);
      if (new URL(socket.url).host !== apiHost) return socket;
      if (isOffline()) socket.close();
      window.addEventListener('offline', () => socket.close(), { once: true });
      return socket;
    },
  });
}

const abortAsOffline = (route: Route) => route.abort('internetdisconnected');

/** Cuts or restores the app's connection. The state survives `page.reload()`. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) await page.route(`${API_URL}/**`, abortAsOffline);
  else await page.unroute(`${API_URL}/**`, abortAsOffline);
  await page.evaluate((value) => {
    sessionStorage.setItem('e2e-offline', String(value));
    window.dispatchEvent(new Event(value ? 'offline' : 'online'));
  }, isOffline);
}

async function interceptRequests(
  page: Page,
  path: PathPattern,
  handler: (route: Route) => unknown,
) {
  const isMatch = ({ origin, pathname }: URL) =>
    origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname));
  await page.route(isMatch, handler);
  return () => page.unroute(isMatch, handler);
}

/** Leaves API requests for `path` unanswered, for a loading state. Returns the undo function. */
export function stallRequests(page: Page, path: PathPattern) {
  return interceptRequests(page, path, () => {});
}

/** Answers API requests for `path` with an error. Returns the undo function. */
export function failRequests(
  page: Page,
  path: PathPattern,
  { status = 500, error = 'internal_error', details = {} } = {},
) {
  return interceptRequests(page, path, (route) =>
    route.fulfill({
      status,
      json: { error, message: `Forced failure with status=${status}`, fields: {}, details },
    }),
  );
}

/** Sends POST requests for `path` to server/dev/stub_api.py, which refuses them with `errorCode`. */
export function redirectPostsToStub(page: Page, path: string, errorCode: string) {
  return interceptRequests(page, path, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const headers = { ...route.request().headers(), 'Stub-Error': errorCode };
    return route.fulfill({ response: await route.fetch({ url: STUB_API_URL + path, headers }) });
  });
}
