import type { SecureStorage, SignInBrowser } from '@/device';
import { createSignInBrowser } from '@/device/createSignInBrowser';

const STORAGE_KEY_PREFIX = 'belltower.secure.';
const POPUP_POLL_INTERVAL_MS = 50;

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(STORAGE_KEY_PREFIX + key),
};

/** Returns `null` while the popup shows another origin, whose URL cannot be read. */
function readPopupUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

/** Resolves to the redirect's URL, or to `null` when the user closes the popup. */
function waitForRedirect(popup: Window, redirectUri: string): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      const url = readPopupUrl(popup);
      const redirectUrl = url?.startsWith(`${redirectUri}?`) ? url : null;
      if (!redirectUrl && !popup.closed) return;
      clearInterval(timer);
      popup.close();
      resolve(redirectUrl);
    }, POPUP_POLL_INTERVAL_MS);
  });
}

export function createPopupSignInBrowser(): SignInBrowser {
  const redirectUri = `${window.location.origin}/auth`;
  return createSignInBrowser(redirectUri, async (request, discovery) => {
    const authorizationUrl = await request.makeAuthUrlAsync(discovery);
    const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=720');
    if (!popup) throw new Error('The browser blocked the sign-in popup');
    const redirectUrl = await waitForRedirect(popup, redirectUri);
    return redirectUrl ? request.parseReturnUrl(redirectUrl) : { type: 'cancel' };
  });
}
