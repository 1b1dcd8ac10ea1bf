import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Schemas } from '@/api/types';

export const SESSION_BUFFER_MINUTES = 5;

interface TimeRange {
  startAt: string;
  endAt: string;
}

type TitledTimeRange = TimeRange & { title: string };

function startsBeforeBufferEnds(first: TimeRange, second: TimeRange): boolean {
  return new Date(first.startAt) < addMinutes(second.endAt, SESSION_BUFFER_MINUTES);
}

/** A session blocks the half-open interval from its start to the end of its buffer. */
export function doSessionsOverlap(first: TimeRange, second: TimeRange): boolean {
  return startsBeforeBufferEnds(first, second) && startsBeforeBufferEnds(second, first);
}

export function sortByStartTime<Item extends TimeRange>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

/** Returns every clashing pair, with the earlier session first. */
export function findOverlappingSessions<Session extends TimeRange>(
  sessions: readonly Session[],
): [Session, Session][] {
  const sortedSessions = sortByStartTime(sessions);
  return sortedSessions.flatMap((earlier, index) =>
    sortedSessions
      .slice(index + 1)
      .filter((later) => doSessionsOverlap(earlier, later))
      .map((later): [Session, Session] => [earlier, later]),
  );
}

export function describeOverlap([earlier, later]: [TitledTimeRange, TitledTimeRange]): string {
  const gapMinutes = differenceInMinutes(later.startAt, earlier.endAt);
  if (gapMinutes < 0) return `${later.title} starts before ${earlier.title} ends.`;
  if (gapMinutes === 0) return `${later.title} starts just as ${earlier.title} ends.`;
  const gap = gapMinutes === 1 ? '1 minute' : `${gapMinutes} minutes`;
  return `${later.title} starts ${gap} after ${earlier.title} ends.`;
}

/** Returns the user's registrations at other events that clash with `sessions`. */
export function findClashingRegistrations(
  registrations: readonly Schemas['RegistrationDetail'][],
  eventId: string,
  sessions: readonly TimeRange[],
): Schemas['RegistrationDetail'][] {
  return registrations.filter(
    (registration) =>
      registration.eventId !== eventId &&
      registration.status !== 'cancelled' &&
      registration.sessions.some((booked) =>
        sessions.some((session) => doSessionsOverlap(booked, session)),
      ),
  );
}
