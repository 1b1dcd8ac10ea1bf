const CHECKIN_LEAD_TIME_MS = 60 * 60 * 1000;

export interface EventTiming {
  status: string;
  startAt: string | null;
  endAt: string | null;
}

/** `unavailable` is a draft or a cancelled event. */
export type CheckinPhase = 'unavailable' | 'upcoming' | 'open' | 'closed';

export function getCheckinOpeningMs(startAt: string): number {
  return Date.parse(startAt) - CHECKIN_LEAD_TIME_MS;
}

export function getCheckinPhase(
  { status, startAt, endAt }: EventTiming,
  nowMs: number,
): CheckinPhase {
  if (status === 'draft' || status === 'cancelled' || !startAt || !endAt) return 'unavailable';
  if (nowMs < getCheckinOpeningMs(startAt)) return 'upcoming';
  return nowMs <= Date.parse(endAt) ? 'open' : 'closed';
}
