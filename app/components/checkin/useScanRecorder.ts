import { useRef } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { syncScanQueue } from '@/api/scanSync';
import { useDeviceServices } from '@/device';
import { enqueueScan, type QueuedScan } from '@/stores/scanQueue';
import { getServerTimeMs } from '@/stores/serverClock';

import type { Attendee } from './attendance';

type ScanOptions = Pick<QueuedScan, 'ticketCode' | 'isUndo' | 'isCorrection'>;

/** Resolves to the stored scan, or to null for a double tap. Rejects if storage fails. */
type RecordScan = (attendee: Attendee, options: ScanOptions) => Promise<QueuedScan | null>;

/** The server orders by time, so a scan must follow what it reacts to even on a slow clock. */
function getScanTime({ checkedInAt, lastScannedAt }: Attendee): string {
  const minimumsMs = [checkedInAt, lastScannedAt].map((time) => (time ? Date.parse(time) + 1 : 0));
  return new Date(Math.max(getServerTimeMs(), ...minimumsMs)).toISOString();
}

export function useScanRecorder(eventId: string): RecordScan {
  const user = useCurrentUser();
  const { createUuid } = useDeviceServices();
  const savingIds = useRef(new Set<string>());

  return async (attendee, options) => {
    if (savingIds.current.has(attendee.id)) return null;
    savingIds.current.add(attendee.id);
    const scan = {
      id: createUuid(),
      eventId,
      registrationId: attendee.id,
      scannedAt: getScanTime(attendee),
      ...options,
    };
    await enqueueScan(user.id, scan).finally(() => savingIds.current.delete(attendee.id));
    void syncScanQueue();
    return scan;
  };
}
