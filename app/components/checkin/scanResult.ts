import type { Schemas } from '@/api/types';
import { getCheckinPhase } from '@/lib/checkin/checkinWindow';

import type { Attendee, RosterEvent } from './attendance';

export type ScanResultKind = Schemas['ScanOutcome'] | 'save_failed';

export interface ScanResult {
  /** The scan's ID if it was queued. It differs for each result. */
  id: string;
  kind: ScanResultKind;
  attendee?: Attendee;
  checkedInAt?: string | null;
}

/**
 * Decides a verified ticket or a chosen name without the server. Only seat holders have a ticket,
 * so one that the roster lists as waitlisted has been promoted since.
 */
export function decideScan(
  attendee: Attendee,
  event: RosterEvent | undefined,
  nowMs: number,
): Schemas['ScanOutcome'] {
  if (attendee.status === 'cancelled') return 'not_registered';
  if (event && getCheckinPhase(event, nowMs) !== 'open') return 'outside_checkin_window';
  return attendee.status === 'checked_in' ? 'already_checked_in' : 'checked_in';
}
