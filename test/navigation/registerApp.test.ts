import { onlineManager } from '@tanstack/react-query';

import { api } from '@/api/client';
import { registerApp } from '@/registerApp';
import { buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { API_URL, fakeApi, signIn, terminateApp } from '@test/support/environment';

const mockRunBackgroundFetch = jest.fn(() => api.get('/me'));

jest.mock('@/App', () => ({}));
jest.mock('@/navigation/areas', () => ({
  SIGNED_IN_AREAS: [{ runBackgroundFetch: () => mockRunBackgroundFetch() }],
}));

function startApp() {
  const device = createFakeDeviceServices();
  fakeApi.respond('get', '/me', buildUser());
  registerApp(device, API_URL);
  return device;
}

test('the background task uses the stored session of a closed app', async () => {
  const device = startApp();
  await signIn(buildUser(), device);
  await terminateApp();

  await device.backgroundFetch.runTask();

  expect(fakeApi.getRequests('get', '/me')).toHaveLength(1);
});

test('the background task notices a network that returned while the app was suspended', async () => {
  const device = startApp();
  await signIn(buildUser(), device);
  onlineManager.setOnline(false);

  await device.backgroundFetch.runTask();

  expect(fakeApi.getRequests('get', '/me')).toHaveLength(1);
});

test('the background task sends nothing while signed out', async () => {
  await startApp().backgroundFetch.runTask();

  expect(fakeApi.requests).toEqual([]);
});
