import type { Schemas } from '@/api/types';

import { hasEventEnded } from './eventFilters';

/** The window and the sessions are unknown while only a cached summary exists. */
export type PartialEventDetail = Schemas['EventSummary'] & Partial<Schemas['EventDetail']>;

export type RegistrationAvailability =
  'open' | 'waitlist' | 'sessions_full' | 'not_open' | 'closed' | 'draft' | 'cancelled' | 'ended';

export function getRegistrationAvailability(
  event: PartialEventDetail,
  nowMs: number,
): RegistrationAvailability {
  const { status, registrationOpensAt, registrationClosesAt } = event;
  if (status === 'draft' || status === 'cancelled') return status;
  if (hasEventEnded(event, nowMs)) return 'ended';
  if (registrationOpensAt && nowMs < Date.parse(registrationOpensAt)) return 'not_open';
  if (registrationClosesAt && nowMs >= Date.parse(registrationClosesAt)) return 'closed';
  if (event.seatsLeft === 0) return 'waitlist';
  return event.sessions?.every((session) => session.seatsLeft === 0) ? 'sessions_full' : 'open';
}
