import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { queryClient } from '@/api/queryClient';
import { persistQueries, restoreQueries } from '@/api/queryPersistence';
import type { DeviceServices } from '@/device';

export interface AuthSession {
  accessToken: string;
  userId: string;
}

interface AuthState {
  /** False until the stored session and its cached queries have been read. */
  isRestored: boolean;
  session: AuthSession | null;
  /** True when the server, not the user, ended the last session. */
  wasSessionRevoked: boolean;
}

export const SESSION_STORAGE_KEY = 'auth-session.v1';

/** AsyncStorage keys with this prefix survive sign-out. */
export const SCAN_QUEUE_KEY_PREFIX = 'scan-queue';

/** This key survives sign-out too, so that Sign-in offers the same school. */
export const SELECTED_SCHOOL_STORAGE_KEY = 'selected-school';

export const useAuthStore = create<AuthState>(() => ({
  isRestored: false,
  session: null,
  wasSessionRevoked: false,
}));

const sessionEndListeners = new Set<() => void>();
let device: DeviceServices;
let stopPersistingQueries: (() => void) | undefined;
let pendingCleanup: Promise<unknown> = Promise.resolve();

export function getAccessToken(): string | null {
  return useAuthStore.getState().session?.accessToken ?? null;
}

/** Lets a store that holds a user's data in memory reset itself at sign-out. */
export function subscribeToSessionEnd(listener: () => void): () => void {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

function activateSession(session: AuthSession): void {
  stopPersistingQueries?.();
  stopPersistingQueries = persistQueries(session.userId);
  useAuthStore.setState({ session, wasSessionRevoked: false });
}

/** Reads the stored session and its cache. Call it before any other session function. Never rejects. */
export async function restoreSession(services: DeviceServices): Promise<void> {
  device = services;
  if (useAuthStore.getState().session) return;
  try {
    const serializedSession = await device.secureStorage.getItem(SESSION_STORAGE_KEY);
    if (serializedSession !== null) {
      const session: AuthSession = JSON.parse(serializedSession);
      await restoreQueries(session.userId);
      activateSession(session);
    }
  } catch (error) {
    console.warn(`Reading key=${SESSION_STORAGE_KEY} or its query cache failed`, error);
  }
  useAuthStore.setState({ isRestored: true });
}

export async function startSession(session: AuthSession): Promise<void> {
  await pendingCleanup;
  await device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  // A mutation of the previous user can finish after sign-out and write to the cache.
  queryClient.clear();
  activateSession(session);
}

function survivesSignOut(key: string): boolean {
  return key.startsWith(SCAN_QUEUE_KEY_PREFIX) || key === SELECTED_SCHOOL_STORAGE_KEY;
}

async function clearStoredKeys(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !survivesSignOut(key)));
}

/** Returns to Sign-in and deletes the user's data on the phone, except the scan queue. Sends no request. */
export async function endSession({ wasSessionRevoked = false } = {}): Promise<void> {
  stopPersistingQueries?.();
  useAuthStore.setState({ session: null, wasSessionRevoked });
  queryClient.clear();
  sessionEndListeners.forEach((listener) => listener());
  pendingCleanup = Promise.all(
    [
      device.secureStorage.removeItem(SESSION_STORAGE_KEY),
      clearStoredKeys(),
      device.files.clearAll(),
      device.notifications.clearAll(),
      device.backgroundFetch.unregister(),
    ].map((step) => step.catch((error) => console.warn('A sign-out cleanup step failed', error))),
  );
  await pendingCleanup;
}

/** Ignores a late 401 for an earlier session's token. */
export function handleRejectedToken(accessToken: string | null): void {
  if (accessToken !== null && accessToken === getAccessToken()) {
    void endSession({ wasSessionRevoked: true });
  }
}
