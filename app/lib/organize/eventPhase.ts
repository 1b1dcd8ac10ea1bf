import { getCheckinOpeningMs, type EventTiming } from '../checkin/checkinWindow';
import { getDateKey } from '../schoolTime';

export type EventPhase =
  'incompleteDraft' | 'readyDraft' | 'upcoming' | 'today' | 'running' | 'ended' | 'cancelled';

interface PhasedEvent extends EventTiming {
  categoryId: string | null;
  venueId: string | null;
  capacity: number | null;
}

/** Decides an organizer's next action. */
export function getEventPhase(event: PhasedEvent, nowMs: number, timeZone: string): EventPhase {
  const { status, startAt, endAt } = event;
  if (status === 'cancelled') return 'cancelled';
  if (!startAt || !endAt) return 'incompleteDraft';
  const hasEnded = Date.parse(endAt) <= nowMs;
  if (status === 'draft') {
    const isReady = event.categoryId && event.venueId && event.capacity && !hasEnded;
    return isReady ? 'readyDraft' : 'incompleteDraft';
  }
  if (status === 'completed' || hasEnded) return 'ended';
  if (Date.parse(startAt) <= nowMs) return 'running';
  const isCheckinOpen = getCheckinOpeningMs(startAt) <= nowMs;
  const isToday = getDateKey(startAt, timeZone) === getDateKey(nowMs, timeZone);
  return isToday || isCheckinOpen ? 'today' : 'upcoming';
}
