import { makeRedirectUri } from 'expo-auth-session';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { createSignInBrowser } from '../createSignInBrowser';
import type { SecureStorage, SignInBrowser } from '../interfaces/auth';

// Background fetch reads the access token while the phone is locked, and no backup may carry it.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. This file does not, so it marks this installation's items. */
function getInstallationMarker(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if (getInstallationMarker(key).exists) return SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
    await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    getInstallationMarker(key).create({ overwrite: true });
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export function createExpoSignInBrowser(): SignInBrowser {
  const redirectUri = makeRedirectUri({ native: 'belltower://auth', path: 'auth' });
  // An ephemeral session leaves no school cookie in Safari for the next user of a shared phone.
  return createSignInBrowser(redirectUri, (request, discovery) =>
    request.promptAsync(discovery, { preferEphemeralSession: true }),
  );
}
