import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { useToast } from '@/components/feedback/useToast';
import { useDeviceServices } from '@/device';
import { createCodeDebouncer } from '@/lib/checkin/codeDebouncer';
import { verifyTicketCode, warmTicketVerifier } from '@/lib/checkin/ticketCode';
import { useScanQueueStore, type ScanReceipt } from '@/stores/scanQueue';
import { getServerTimeMs } from '@/stores/serverClock';

import { buildUnlistedAttendee, type Attendee } from './attendance';
import { describeScanResult, SAVE_FAILED_MESSAGE } from './checkinText';
import { getResultAppearance } from './resultAppearance';
import { decideScan, type ScanResult } from './scanResult';
import type { Attendance } from './useAttendance';
import { useScanRecorder } from './useScanRecorder';

export interface Scanner {
  result: ScanResult | null;
  scanCode: (code: string) => void;
  checkInByName: (attendee: Attendee) => void;
  /** Undoes the check-in that `result` shows. */
  undoCheckin: () => void;
}

export function useScanner({ eventId, rosterQuery, findAttendee }: Attendance): Scanner {
  const { school } = useCurrentUser();
  const { playHaptic, createUuid } = useDeviceServices();
  const showToast = useToast();
  const recordScan = useScanRecorder(eventId);
  const [result, setResult] = useState<ScanResult | null>(null);
  const [isNewRead] = useState(createCodeDebouncer);
  const shownResultId = useRef<string>(null);
  const unconfirmedResults = useRef(new Map<string, ScanResult>());
  const event = rosterQuery.data?.event;

  function showResult(nextResult: ScanResult): void {
    shownResultId.current = nextResult.id;
    setResult(nextResult);
    playHaptic(getResultAppearance(nextResult.kind).haptic);
  }

  async function checkIn(attendee: Attendee, ticketCode?: string): Promise<void> {
    const kind = decideScan(attendee, event, getServerTimeMs());
    // A repeat is queued too: another phone may have undone the first check-in.
    if (kind !== 'checked_in' && kind !== 'already_checked_in') {
      return showResult({ id: createUuid(), kind, attendee });
    }
    const scan = await recordScan(attendee, { ticketCode });
    if (!scan) return;
    const checkedInAt = attendee.checkedInAt ?? scan.scannedAt;
    const localResult = { id: scan.id, kind, attendee, checkedInAt };
    unconfirmedResults.current.set(scan.id, localResult);
    showResult(localResult);
  }

  function startCheckin(attendee: Attendee, ticketCode?: string): void {
    checkIn(attendee, ticketCode).catch(() =>
      showResult({ id: createUuid(), kind: 'save_failed', attendee }),
    );
  }

  function scanCode(code: string): void {
    if (!isNewRead(code)) return;
    const id = verifyTicketCode(code, eventId, school.ticketPublicKey);
    if (id === null) showResult({ id: createUuid(), kind: 'invalid_ticket' });
    else startCheckin(findAttendee(id) ?? buildUnlistedAttendee(id), code);
  }

  function undoCheckin(): void {
    const attendee = result?.attendee && findAttendee(result.attendee.id);
    if (!attendee) return;
    recordScan(attendee, { isUndo: true }).then(
      (scan) => scan && showResult({ id: scan.id, kind: 'undone', attendee }),
      () => showToast(SAVE_FAILED_MESSAGE, 'danger'),
    );
  }

  const applyReceipts = useEffectEvent((receipts: ScanReceipt[]) => {
    const refusedResults: ScanResult[] = [];
    for (const { id, outcome, checkedInAt } of receipts) {
      const localResult = unconfirmedResults.current.get(id);
      unconfirmedResults.current.delete(id);
      if (!localResult || localResult.kind === outcome) continue;
      const serverResult = { ...localResult, kind: outcome, checkedInAt };
      if (id === shownResultId.current) showResult(serverResult);
      else if (localResult.kind === 'checked_in') refusedResults.push(serverResult);
    }
    const [firstRefusal, ...otherRefusals] = refusedResults;
    if (!firstRefusal) return;
    const { name, title } = describeScanResult(firstRefusal, event, school.timezone);
    const suffix = otherRefusals.length > 0 ? ` (and ${otherRefusals.length} more refused)` : '';
    showToast(`${name}: ${title}${suffix}`, 'danger');
    playHaptic('warning');
  });

  useEffect(() => warmTicketVerifier(), []);
  useEffect(() => useScanQueueStore.subscribe(({ receipts }) => applyReceipts(receipts)), []);

  return { result, scanCode, checkInByName: (attendee) => startCheckin(attendee), undoCheckin };
}
