import { create } from 'zustand';

import type { Schemas } from '@/api/types';

import { SCAN_QUEUE_KEY_PREFIX, subscribeToSessionEnd, useAuthStore } from './auth';
import { createScanStorage } from './scanStorage';

export type QueuedScan = Schemas['ScanInput'] & { registrationId: string };

/** An acknowledged scan. It is kept until the phone has a roster that includes its effect. */
export type ScanReceipt = Pick<QueuedScan, 'eventId' | 'registrationId' | 'scannedAt'> &
  Schemas['ScanResult'] & { receivedAtMs: number };

interface ScanQueueState {
  /** The owner of `scans` and `receipts`, or null until they are loaded. */
  userId: string | null;
  scans: QueuedScan[];
  receipts: ScanReceipt[];
  hasSyncFailed: boolean;
}

// A new version must migrate the queue's entries: they exist nowhere else.
const STORAGE_VERSION = 1;
const scanStorage = createScanStorage<QueuedScan>(`${SCAN_QUEUE_KEY_PREFIX}:${STORAGE_VERSION}`);
const receiptStorage = createScanStorage<ScanReceipt>(`scan-receipt:${STORAGE_VERSION}`);

export const useScanQueueStore = create<ScanQueueState>(() => ({
  userId: null,
  scans: [],
  receipts: [],
  hasSyncFailed: false,
}));

/** The signed-in user's scans that the server has not acknowledged, for all events. */
export function useUnsyncedScanCount(): number {
  return useScanQueueStore((state) => state.scans.length);
}

function excludeItems<Item extends { id: string }>(
  items: Item[],
  excludedItems: readonly { id: string }[],
): Item[] {
  const excludedIds = new Set(excludedItems.map((item) => item.id));
  return items.filter((item) => !excludedIds.has(item.id));
}

/** Reads the user's stored queue, unless it is in memory already. */
export async function loadScanQueue(userId: string): Promise<void> {
  const isLoaded = (): boolean => useScanQueueStore.getState().userId === userId;
  if (isLoaded()) return;
  const [scans, receipts] = await Promise.all([
    scanStorage.read(userId),
    receiptStorage.read(userId),
  ]);
  // The user can sign out during the read.
  const isSignedIn = useAuthStore.getState().session?.userId === userId;
  if (isSignedIn && !isLoaded()) useScanQueueStore.setState({ userId, scans, receipts });
}

/** Resolves once `scan` is in durable storage. Rejects, and queues nothing, if the write fails. */
export async function enqueueScan(userId: string, scan: QueuedScan): Promise<void> {
  await loadScanQueue(userId);
  await scanStorage.write(userId, [scan]);
  useScanQueueStore.setState((state) =>
    state.userId === userId ? { scans: [...state.scans, scan] } : state,
  );
}

export async function acknowledgeScans(userId: string, receipts: ScanReceipt[]): Promise<void> {
  if (useScanQueueStore.getState().userId !== userId) return;
  useScanQueueStore.setState((state) => ({
    scans: excludeItems(state.scans, receipts),
    receipts: [...excludeItems(state.receipts, receipts), ...receipts],
    hasSyncFailed: false,
  }));
  // In this order, an interruption repeats a scan, which the server ignores, and hides none.
  await receiptStorage.write(userId, receipts);
  await scanStorage.remove(userId, receipts);
}

export async function removeReceipts(isObsolete: (receipt: ScanReceipt) => boolean): Promise<void> {
  const { userId, receipts } = useScanQueueStore.getState();
  const obsoleteReceipts = receipts.filter(isObsolete);
  if (userId === null || obsoleteReceipts.length === 0) return;
  useScanQueueStore.setState({ receipts: excludeItems(receipts, obsoleteReceipts) });
  await receiptStorage.remove(userId, obsoleteReceipts);
}

subscribeToSessionEnd(() => useScanQueueStore.setState(useScanQueueStore.getInitialState()));
