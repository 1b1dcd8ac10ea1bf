import AsyncStorage from '@react-native-async-storage/async-storage';

import { signInWithToken } from '@/api/currentUser';
import { queryClient } from '@/api/queryClient';
import { endSession, getAccessToken, restoreSession } from '@/stores/auth';
import { buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { ACCESS_TOKEN, fakeApi, signIn, terminateApp } from '@test/support/environment';

async function createSignedInDevice() {
  const device = createFakeDeviceServices();
  await signIn(buildUser(), device);
  return device;
}

test('the session survives a restart', async () => {
  const device = await createSignedInDevice();
  await terminateApp();

  await restoreSession(device);

  expect(getAccessToken()).toBe(ACCESS_TOKEN);
});

test('signing in stores nothing when /me fails', async () => {
  const device = createFakeDeviceServices();
  await restoreSession(device);
  fakeApi.disconnect('get', '/me');

  await expect(signInWithToken('new-token')).rejects.toMatchObject({ code: 'network_error' });

  expect(device.secureStorage.items.size).toBe(0);
});

test('sign-out keeps only the scan queue in storage', async () => {
  await createSignedInDevice();
  await AsyncStorage.multiSet([
    ['scan-queue:user-1', '[]'],
    ['editor-draft', '{}'],
  ]);

  await endSession();

  expect(await AsyncStorage.getAllKeys()).toEqual(['scan-queue:user-1']);
});

test('sign-out deletes the token, the cached queries, the files and the notifications', async () => {
  const device = await createSignedInDevice();
  const clearNotifications = jest.spyOn(device.notifications, 'clearAll');

  await endSession();

  expect(device.secureStorage.items.size).toBe(0);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(device.files.clearAll).toHaveBeenCalled();
  expect(clearNotifications).toHaveBeenCalled();
});

test('data that arrives after sign-out does not reach the next user', async () => {
  const device = await createSignedInDevice();
  await endSession();
  queryClient.setQueryData(['late'], 'previous user');

  await signIn(buildUser({ id: 'next-user' }), device);

  expect(queryClient.getQueryData(['late'])).toBeUndefined();
});
