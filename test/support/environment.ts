import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';

import { storeCurrentUser, type CurrentUser } from '@/api/currentUser';
import { watchConnectivity } from '@/api/online';
import { queryClient } from '@/api/queryClient';
import { setApiUrl } from '@/config/apiUrl';
import type { DeviceServices } from '@/device';
import { endSession, restoreSession, startSession, useAuthStore } from '@/stores/auth';

import { createFakeDeviceServices } from '../fakes/device';
import { FakeApi } from '../fakes/FakeApi';
import { emitNetworkState } from '../fakes/network';

// Importing this module gives each test of the file an empty API, cache, storage and session.

export const API_URL = 'https://api.belltower.test';
export const ACCESS_TOKEN = 'access-token';

export const fakeApi = new FakeApi();

export function setOnline(isConnected: boolean) {
  act(() => emitNetworkState({ isConnected }));
}

export async function signIn(user: CurrentUser, device: DeviceServices) {
  await restoreSession(device);
  await startSession({ accessToken: ACCESS_TOKEN, userId: user.id });
  storeCurrentUser(user);
}

/** Drops what the process holds in memory and keeps what is stored, as closing the app does. */
export async function terminateApp() {
  cleanup();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useAuthStore.setState(useAuthStore.getInitialState());
  await restoreSession(createFakeDeviceServices());
  await endSession();
  useAuthStore.setState(useAuthStore.getInitialState());
  await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value ?? '']));
}

setApiUrl(API_URL);
globalThis.fetch = fakeApi.fetch;
watchConnectivity();

// Retries and garbage collection run on timers, which would outlive a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  await terminateApp();
  await AsyncStorage.clear();
  fakeApi.reset();
  emitNetworkState({ isConnected: true });
  jest.useRealTimers();
});
