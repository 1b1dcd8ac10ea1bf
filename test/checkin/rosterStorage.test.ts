import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildRoster, buildRosterEntry, TICKET } from '@test/factories/rosters';
import { createFakeDeviceServices } from '@test/fakes/device';
import { signIn, terminateApp } from '@test/support/environment';

import { queryClient } from '@/api/queryClient';
import { OFFLINE_QUERY, restoreQueries } from '@/api/queryPersistence';
import { getRosterKey, type AttendeeRoster } from '@/api/rosters';

import { staff } from './support';

const ANDROID_ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;
const queryKey = getRosterKey(TICKET.eventId);
const entries = Array.from({ length: 5000 }, (_, index) =>
  buildRosterEntry({
    id: `registration-${index}`,
    name: '李'.repeat(120),
    emailLocalPart: 'a'.repeat(64),
  }),
);

beforeEach(async () => {
  await signIn(staff, createFakeDeviceServices());
  await queryClient.fetchQuery({
    ...OFFLINE_QUERY,
    queryKey,
    queryFn: () => buildRoster({ entries }),
  });
  await terminateApp();
});

test('5,000 rows with the longest names stay under Android’s limit for an entry', async () => {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const byteCounts = storedEntries.map(([, value]) => Buffer.byteLength(value ?? ''));

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

test('5,000 rows with the longest names are restored after a restart', async () => {
  await restoreQueries(staff.id);

  expect(queryClient.getQueryData<AttendeeRoster>(queryKey)?.entries).toEqual(entries);
});
