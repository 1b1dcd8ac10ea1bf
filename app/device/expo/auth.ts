import { makeRedirectUri } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';

import { createSignInBrowser } from '../createSignInBrowser';
import type { SecureStorage, SignInBrowser } from '../interfaces/auth';

// Background fetch reads the access token while the phone is locked, and no backup may carry it.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export function createExpoSignInBrowser(): SignInBrowser {
  const redirectUri = makeRedirectUri({ native: 'belltower://auth', path: 'auth' });
  // An ephemeral session leaves no school cookie in Safari for the next user of a shared phone.
  return createSignInBrowser(redirectUri, (request, discovery) =>
    request.promptAsync(discovery, { preferEphemeralSession: true }),
  );
}
