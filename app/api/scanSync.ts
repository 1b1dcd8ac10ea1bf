import { useAuthStore, type AuthSession } from '@/stores/auth';
import {
  acknowledgeScans,
  loadScanQueue,
  useScanQueueStore,
  type QueuedScan,
  type ScanReceipt,
} from '@/stores/scanQueue';
import { measureClockOffset } from '@/stores/serverClock';

import { api } from './client';
import { refreshRoster } from './rosters';

const MAX_SCANS_PER_SYNC = 500;
const CONFLICT_OUTCOMES = ['not_registered', 'outside_checkin_window'];

const runningSyncs = new WeakMap<AuthSession, Promise<void>>();

async function sendScans(session: AuthSession, scans: QueuedScan[]): Promise<void> {
  const requestedAtMs = Date.now();
  const { results, serverTime } = await api.post('/checkins/sync', { body: { scans } });
  measureClockOffset(serverTime, requestedAtMs);

  const resultsById = new Map(results.map((result) => [result.id, result]));
  const receipts = scans.map(({ id, eventId, registrationId, scannedAt }): ScanReceipt => {
    const result = resultsById.get(id);
    if (!result) throw new Error(`Sync response has no result for scan id=${id}`);
    return { ...result, eventId, registrationId, scannedAt, receivedAtMs: Date.now() };
  });
  await acknowledgeScans(session.userId, receipts);

  const conflicts = receipts.filter(({ outcome }) => CONFLICT_OUTCOMES.includes(outcome));
  new Set(conflicts.map(({ eventId }) => eventId)).forEach(
    (eventId) => void refreshRoster(eventId),
  );
}

async function drainQueue(session: AuthSession): Promise<void> {
  // After a change of user, the token is no longer that of the person who scanned.
  const isSignedIn = (): boolean => useAuthStore.getState().session === session;
  try {
    await loadScanQueue(session.userId);
    while (isSignedIn() && useScanQueueStore.getState().scans.length > 0) {
      await sendScans(session, useScanQueueStore.getState().scans.slice(0, MAX_SCANS_PER_SYNC));
    }
  } catch {
    if (isSignedIn()) useScanQueueStore.setState({ hasSyncFailed: true });
  } finally {
    runningSyncs.delete(session);
  }
}

/** Sends the signed-in user's queue, or joins the running sync. A failure leaves the scans queued. */
export async function syncScanQueue(): Promise<void> {
  const { session } = useAuthStore.getState();
  if (!session) return;
  if (!runningSyncs.has(session)) runningSyncs.set(session, drainQueue(session));
  await runningSyncs.get(session);
}
