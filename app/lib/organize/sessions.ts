import { SESSION_BUFFER_MINUTES } from '../sessionClashes';

import { formatClockTime, MINUTES_PER_DAY, mergeTimeSpans, parseEndTime } from './clockTime';
import type { EventForm, SessionForm } from './eventForm';

const DEFAULT_START_MINUTE = 9 * 60;
const DEFAULT_LENGTH_MINUTES = 60;

/** Returns a session that follows the event's last one. The first takes the event's title. */
export function createNextSession(form: EventForm, id: string): SessionForm {
  const isFirst = form.sessions.length === 0;
  const earliestStart = isFirst
    ? DEFAULT_START_MINUTE
    : parseEndTime(mergeTimeSpans(form.sessions).endTime) + SESSION_BUFFER_MINUTES;
  const start = Math.min(earliestStart, MINUTES_PER_DAY - DEFAULT_LENGTH_MINUTES);
  return {
    id,
    isSaved: false,
    title: isFirst ? form.title.trim() : '',
    hostName: '',
    startTime: formatClockTime(start),
    endTime: formatClockTime(start + DEFAULT_LENGTH_MINUTES),
    venueId: null,
    capacity: '',
  };
}

export function groupSessions(
  sessions: readonly SessionForm[],
  getKey: (session: SessionForm) => string,
): Map<string, SessionForm[]> {
  const groups = new Map<string, SessionForm[]>();
  for (const session of sessions) {
    const group = groups.get(getKey(session)) ?? [];
    group.push(session);
    groups.set(getKey(session), group);
  }
  return groups;
}

/** Each group is in time order. Sessions without a host have the key `''`. */
export function groupSessionsByHost(sessions: readonly SessionForm[]): Map<string, SessionForm[]> {
  const sorted = [...sessions].sort((left, right) => left.startTime.localeCompare(right.startTime));
  return groupSessions(sorted, (session) => session.hostName.trim());
}

/** Replaces the sessions that have the ID of one of `changes`, and appends the other `changes`. */
export function upsertSessions(
  sessions: readonly SessionForm[],
  changes: readonly SessionForm[],
): SessionForm[] {
  return [...new Map([...sessions, ...changes].map((session) => [session.id, session])).values()];
}
