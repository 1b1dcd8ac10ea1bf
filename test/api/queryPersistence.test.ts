import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/api/queryClient';
import { OFFLINE_QUERY, PERMANENT_OFFLINE_QUERY, restoreQueries } from '@/api/queryPersistence';
import { buildStaffUser, buildUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { signIn, terminateApp } from '@test/support/environment';

const DAY_MS = 24 * 60 * 60 * 1000;
const user = buildUser();
const queryKey = ['items'];

function fetchItems(options = {}) {
  return queryClient.fetchQuery({ queryKey, queryFn: async () => ['fetched'], ...options });
}

async function restartApp({ userId = user.id, elapsedMs = 0 } = {}) {
  await terminateApp();
  jest.useFakeTimers({ now: Date.now() + elapsedMs });
  await restoreQueries(userId);
}

beforeEach(() => signIn(user, createFakeDeviceServices()));

test('an offline query is restored as stale data', async () => {
  await fetchItems(OFFLINE_QUERY);

  await restartApp();

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: ['fetched'],
    isInvalidated: true,
  });
});

test('other queries are not stored', async () => {
  await fetchItems();

  await restartApp();

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('a local update of a restored query is stored', async () => {
  await fetchItems(OFFLINE_QUERY);
  await terminateApp();
  await signIn(user, createFakeDeviceServices());
  await restoreQueries(user.id);
  queryClient.setQueryData(queryKey, ['updated']);

  await restartApp();

  expect(queryClient.getQueryData(queryKey)).toEqual(['updated']);
});

test('an offline query expires after 14 days', async () => {
  await fetchItems(OFFLINE_QUERY);

  await restartApp({ elapsedMs: 15 * DAY_MS });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('a permanent query is still there after a year', async () => {
  await fetchItems(PERMANENT_OFFLINE_QUERY);

  await restartApp({ elapsedMs: 365 * DAY_MS });

  expect(queryClient.getQueryData(queryKey)).toEqual(['fetched']);
});

test("another user's entries are deleted instead of restored", async () => {
  await fetchItems(OFFLINE_QUERY);

  await restartApp({ userId: buildStaffUser().id });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a corrupt entry does not stop the others', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const [currentUserKey = ''] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(currentUserKey, '{');
  await fetchItems(OFFLINE_QUERY);

  await restartApp();

  expect(queryClient.getQueryData(queryKey)).toEqual(['fetched']);
  warn.mockRestore();
});
