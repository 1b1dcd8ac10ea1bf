import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRoster, buildRosterEvent, TICKET } from '@test/factories/rosters';
import { buildStaffUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi, setOnline, signIn, terminateApp } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getRosterKey } from '@/api/rosters';
import { syncScanQueue } from '@/api/scanSync';
import {
  CheckinBackgroundWork,
  SYNC_RETRY_INTERVAL_MS,
} from '@/components/checkin/CheckinBackgroundWork';
import { endSession } from '@/stores/auth';
import { enqueueScan, loadScanQueue, useScanQueueStore } from '@/stores/scanQueue';

import { buildScan, buildSyncResponse, listSentBatches, respondToSync, staff } from './support';

const scan = buildScan();
const signInAs = (user = staff) => signIn(user, createFakeDeviceServices());
const getQueuedScans = () => useScanQueueStore.getState().scans;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  respondToSync();
  await signInAs();
  await enqueueScan(staff.id, scan);
});

test.each([
  ['killing the app', terminateApp],
  ['signing out', endSession],
])('%s between a scan and its sync loses nothing', async (_name, interrupt) => {
  await interrupt();
  await signInAs();

  await syncScanQueue();

  expect(listSentBatches()).toEqual([[scan]]);
});

test('a scan that gets 401 is sent again after the next sign-in', async () => {
  fakeApi.fail('post', '/checkins/sync', { status: 401 });
  await syncScanQueue();
  respondToSync();
  await signInAs();

  await syncScanQueue();

  expect(listSentBatches()).toEqual([[scan], [scan]]);
});

test('another user does not send the scan', async () => {
  await endSession();
  await signInAs(buildStaffUser({ id: 'other-user' }));

  await syncScanQueue();

  expect(listSentBatches()).toEqual([]);
});

test('an acknowledged scan is not sent again after a restart', async () => {
  await syncScanQueue();
  await terminateApp();
  await signInAs();

  await syncScanQueue();

  expect(listSentBatches()).toEqual([[scan]]);
});

test('a scan that the response omits stays queued', async () => {
  fakeApi.respond('post', '/checkins/sync', { results: [], serverTime: NOW.toISOString() });

  await syncScanQueue();

  expect(getQueuedScans()).toEqual([scan]);
});

test('an unreadable entry does not keep the other scans from syncing', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem(`scan-queue:1:${staff.id}:scan-0`, '{');
  await terminateApp();
  await signInAs();

  await syncScanQueue();

  expect(listSentBatches()).toEqual([[scan]]);
});

test('a queue that is read during sign-out does not reach the next user', async () => {
  await terminateApp();
  await signInAs();

  await Promise.all([loadScanQueue(staff.id), endSession()]);

  expect(getQueuedScans()).toEqual([]);
});

test('a scan is sent again after a restart if its entry could not be removed', async () => {
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('database is locked'));
  await syncScanQueue();
  await terminateApp();
  await signInAs();

  await syncScanQueue();

  expect(listSentBatches()).toEqual([[scan], [scan]]);
});

test('a scan that is queued during a sync is sent in the next batch', async () => {
  const laterScan = buildScan({ id: 'scan-2' });
  fakeApi.respond('post', '/checkins/sync', async ({ body }) => {
    respondToSync();
    await enqueueScan(staff.id, laterScan);
    return buildSyncResponse(body);
  });

  await syncScanQueue();

  expect(listSentBatches()).toEqual([[scan], [laterScan]]);
});

test('a scan whose request times out stays queued', async () => {
  fakeApi.stall('post', '/checkins/sync');

  await Promise.all([syncScanQueue(), jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1)]);

  expect(useScanQueueStore.getState()).toMatchObject({ scans: [scan], hasSyncFailed: true });
});

test('a long queue is sent in batches of 500', async () => {
  for (let number = 2; number <= 501; number++)
    await enqueueScan(staff.id, buildScan({ id: `scan-${number}` }));

  await syncScanQueue();

  expect(listSentBatches().map((batch) => batch.length)).toEqual([500, 1]);
});

test('concurrent syncs share one request', async () => {
  await Promise.all([syncScanQueue(), syncScanQueue()]);

  expect(listSentBatches()).toHaveLength(1);
});

describe('CheckinBackgroundWork', () => {
  test('syncs on reconnection', async () => {
    setOnline(false);
    await renderScreen(<CheckinBackgroundWork />, { user: staff });
    await act(syncScanQueue);

    setOnline(true);

    await waitFor(() => expect(getQueuedScans()).toEqual([]));
  });

  test('retries a failed sync with the same scan ID', async () => {
    fakeApi.disconnect('post', '/checkins/sync');
    await renderScreen(<CheckinBackgroundWork />, { user: staff });
    await waitFor(() => expect(useScanQueueStore.getState().hasSyncFailed).toBe(true));
    respondToSync();

    await act(() => jest.advanceTimersByTimeAsync(SYNC_RETRY_INTERVAL_MS));

    await waitFor(() => expect(listSentBatches()).toEqual([[scan], [scan]]));
  });

  test('caches the rosters of today and tomorrow', async () => {
    fakeApi.respond('get', '/events', ({ query }) => buildPage([buildEvent({ id: query.date })]));
    fakeApi.respond('get', '/events/{event_id}/roster', buildRoster());

    await renderScreen(<CheckinBackgroundWork />, { user: staff });

    await waitFor(() => expect(queryClient.getQueryData(getRosterKey('2027-01-12'))).toBeDefined());
    expect(queryClient.getQueryData(getRosterKey('2027-01-11'))).toBeDefined();
  });

  test('removes the roster of an event that ended days ago', async () => {
    fakeApi.respond('get', '/events', buildPage([]));
    const event = buildRosterEvent({ endAt: '2027-01-05T19:00:00Z' });
    await renderScreen(<CheckinBackgroundWork />, { user: staff });
    queryClient.setQueryData(getRosterKey(TICKET.eventId), {
      ...buildRoster({ event }),
      requestedAtMs: 0,
    });

    await act(() => queryClient.refetchQueries({ type: 'active' }));

    expect(queryClient.getQueryData(getRosterKey(TICKET.eventId))).toBeUndefined();
  });
});
