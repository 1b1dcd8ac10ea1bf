import type { Schemas } from '@/api/types';
import type { CalendarEvent } from '@/device';

import { hasEventEnded, isScheduledEvent, type ScheduledEvent } from './eventFilters';
import { formatTimeRange } from './schoolTime';

type EventSession = Schemas['EventSessionDetail'];
type Registration = Schemas['RegistrationDetail'];

/** An event and the sessions that the user chose at it. A registration is one. */
export interface Attendance {
  event: ScheduledEvent;
  sessions: readonly EventSession[];
}

export type ScheduledRegistration = Registration & { event: ScheduledEvent };

export function isScheduledRegistration(
  registration: Registration,
): registration is ScheduledRegistration {
  return isScheduledEvent(registration.event);
}

/** Spans the chosen sessions, which are sorted and disjoint, or the whole event without any. */
export function getAttendanceTimes({ event, sessions }: Attendance): {
  startAt: string;
  endAt: string;
} {
  return {
    startAt: sessions.at(0)?.startAt ?? event.startAt,
    endAt: sessions.at(-1)?.endAt ?? event.endAt,
  };
}

/** The session's own room when all chosen sessions share one, else the event's venue. */
export function getAttendanceVenue({
  event,
  sessions,
}: Attendance): Schemas['VenueSummary'] | null {
  const isShared = new Set(sessions.map((session) => session.venueId)).size === 1;
  return (isShared ? sessions[0]?.venue : null) ?? event.venue;
}

/** False when the only chosen session is the whole event, so that listing it adds nothing. */
export function hasOwnSchedule({ event, sessions }: Attendance): boolean {
  return sessions.some(
    ({ startAt, endAt, hostName }) =>
      startAt !== event.startAt || endAt !== event.endAt || hostName !== null,
  );
}

/** `Maths · Priya Raman`, without repeating a host whom the title names. */
export function getSessionName({ title, hostName }: EventSession): string {
  return hostName && !title.includes(hostName) ? `${title} · ${hostName}` : title;
}

/** `15:30 – 16:15 · Main stage` */
export function formatSessionDetails(session: EventSession, timeZone: string): string {
  const timeRange = formatTimeRange(session.startAt, session.endAt, timeZone);
  return session.venue ? `${timeRange} · ${session.venue.name}` : timeRange;
}

export function buildCalendarEvent(attendance: Attendance, timeZone: string): CalendarEvent {
  const { startAt, endAt } = getAttendanceTimes(attendance);
  const venue = getAttendanceVenue(attendance);
  const listedSessions = hasOwnSchedule(attendance) ? attendance.sessions : [];
  return {
    title: attendance.event.title,
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    timeZone,
    location: [venue?.name, venue?.building].filter(Boolean).join(', '),
    notes: listedSessions
      .map((session) => `${getSessionName(session)}: ${formatSessionDetails(session, timeZone)}`)
      .join('\n'),
  };
}

/**
 * Keeps the newest registration of each event, unless the user cancelled it. A cancelled event
 * stays upcoming until its date, so that the user sees what happened to it.
 */
export function partitionRegistrations(
  newestFirst: readonly Registration[],
  nowMs: number,
): Record<'upcoming' | 'past', ScheduledRegistration[]> {
  const latestByEventId = new Map([...newestFirst].reverse().map((item) => [item.eventId, item]));
  const getStartMs = (item: Attendance): number => Date.parse(getAttendanceTimes(item).startAt);
  const registrations = [...latestByEventId.values()]
    .filter(isScheduledRegistration)
    .filter(({ status, event }) => status !== 'cancelled' || event.status === 'cancelled')
    .sort((first, second) => getStartMs(first) - getStartMs(second));
  return {
    upcoming: registrations.filter(({ event }) => !hasEventEnded(event, nowMs)),
    past: registrations.filter(({ event }) => hasEventEnded(event, nowMs)).reverse(),
  };
}
