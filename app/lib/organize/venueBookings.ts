import type { DateKey } from '../schoolTime';

import { mergeTimeSpans } from './clockTime';
import { getSessionInstants, type EventForm } from './eventForm';
import { EVENT_LIMITS } from './limits';
import { groupSessions } from './sessions';

export interface VenueBooking {
  venueId: string;
  startAt: string;
  endAt: string;
}

type BookedFields = Pick<EventForm, 'venueId' | 'sessions'>;

/** On each date, the event holds a venue from its first session there to its last. */
export function listVenueBookings(
  form: BookedFields,
  dates: readonly DateKey[],
  timeZone: string,
): VenueBooking[] {
  const groups = groupSessions(form.sessions, (session) => session.venueId ?? form.venueId ?? '');
  groups.delete('');
  const spans = [...groups].map(([venueId, group]) => ({ venueId, span: mergeTimeSpans(group) }));
  return dates
    .flatMap((date) => spans.map((item) => ({ ...item, date })))
    .slice(0, EVENT_LIMITS.maxVenueBookingCount)
    .map(({ venueId, span, date }) => ({ venueId, ...getSessionInstants(date, span, timeZone) }));
}
