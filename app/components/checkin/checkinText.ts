import { getCheckinOpeningMs, getCheckinPhase } from '@/lib/checkin/checkinWindow';
import { joinDetails } from '@/lib/joinDetails';
import { ROLE_LABELS } from '@/lib/roleLabels';
import { formatDay, formatTime, getRelativeDayName } from '@/lib/schoolTime';
import { getServerTimeMs } from '@/stores/serverClock';

import { countSeatHolders, type Attendee, type RosterEvent, type StatusCounts } from './attendance';
import type { ScanResult } from './scanResult';

export interface ResultText {
  title: string;
  name?: string;
  detail: string;
}

export const SAVE_FAILED_MESSAGE = 'This phone couldn’t save it. Free some storage and try again.';

export function describeArrivals(counts: StatusCounts): string {
  return `${counts.checked_in} of ${countSeatHolders(counts)} arrived`;
}

/** Includes the e-mail's local part, which tells namesakes apart. */
export function describeIdentity({ role, emailLocalPart }: Attendee): string {
  return role ? joinDetails(ROLE_LABELS[role], emailLocalPart) : 'Not on this phone’s list yet';
}

export function listSessions(
  attendee: Attendee,
  event: RosterEvent | undefined,
): RosterEvent['sessions'] {
  return attendee.sessionIndexes.flatMap((index) => event?.sessions[index] ?? []);
}

/** Explains why the scanner refuses tickets at this moment. */
export function describeClosedWindow(event: RosterEvent | undefined, timeZone: string): ResultText {
  const phase = event ? getCheckinPhase(event, getServerTimeMs()) : 'open';
  if (event?.status === 'cancelled') {
    return { title: 'Event cancelled', detail: 'Its tickets are no longer valid.' };
  }
  if (phase === 'upcoming' && event?.startAt) {
    const openingMs = getCheckinOpeningMs(event.startAt);
    const day =
      getRelativeDayName(openingMs, timeZone)?.toLowerCase() ??
      `on ${formatDay(openingMs, timeZone)}`;
    return {
      title: 'Check-in isn’t open yet',
      detail: `It opens ${day} at ${formatTime(openingMs, timeZone)}.`,
    };
  }
  if (phase === 'closed') {
    return { title: 'Check-in has closed', detail: 'You can still correct the attendee list.' };
  }
  return { title: 'Check-in isn’t open', detail: 'It opens an hour before a published event.' };
}

export function describeScanResult(
  { kind, attendee, checkedInAt }: ScanResult,
  event: RosterEvent | undefined,
  timeZone: string,
): ResultText {
  const name = attendee?.name;
  const time = checkedInAt ? formatTime(checkedInAt, timeZone) : '';
  const identity = attendee ? describeIdentity(attendee) : '';
  switch (kind) {
    case 'checked_in': {
      const sessions = attendee ? listSessions(attendee, event) : [];
      const sessionText = sessions.length > 1 ? `${sessions.length} sessions` : sessions[0]?.title;
      const roleText = attendee?.role ? ROLE_LABELS[attendee.role] : identity;
      return { title: 'Checked in', name, detail: joinDetails(roleText, sessionText, time) };
    }
    case 'already_checked_in':
      return { title: `Already checked in at ${time}`, name, detail: identity };
    case 'undone':
      return { title: 'Check-in undone', name, detail: identity };
    case 'voided':
      return { title: 'Check-in was undone', name, detail: 'Try again to check them in.' };
    case 'not_registered':
      return { title: 'No longer registered', name, detail: 'This registration was cancelled.' };
    case 'outside_checkin_window':
      return { ...describeClosedWindow(event, timeZone), name };
    case 'invalid_ticket':
      return { title: 'Not a valid ticket', detail: 'This code isn’t a ticket for this event.' };
    case 'save_failed':
      return { title: 'Not saved', name, detail: SAVE_FAILED_MESSAGE };
  }
}
