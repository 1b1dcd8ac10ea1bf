import { countCodePoints } from '../codePoints';
import type { FormErrors } from '../formErrors';

import { mergeTimeSpans, parseEndTime, parseStartTime, type TimeSpan } from './clockTime';
import {
  getEndWallTime,
  getSortKey,
  type EventForm,
  type SessionForm,
  type WallTime,
} from './eventForm';
import { EVENT_LIMITS, type Range } from './limits';

export function validateLength(text: string, { min, max }: Range): string | undefined {
  const characterCount = countCodePoints(text.trim());
  if (characterCount > max) return `Use at most ${max} characters.`;
  if (characterCount >= min) return undefined;
  return min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`;
}

export function validateWholeNumber(text: string, { min, max }: Range): string | undefined {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
  return isValid ? undefined : `Enter a whole number from ${min} to ${max}.`;
}

export function validateEndTime({ startTime, endTime }: TimeSpan): string | undefined {
  const isOrdered = parseEndTime(endTime) > parseStartTime(startTime);
  return isOrdered ? undefined : 'Choose a time after the start.';
}

export function describeRegisteredCount(registeredCount: number): string {
  return `${registeredCount} ${registeredCount === 1 ? 'person is' : 'people are'} already registered.`;
}

function validateOptionalCapacity(text: string, takenSeatCount: number): string | undefined {
  if (text.trim() === '') return undefined;
  const isTooLow = Number(text) < takenSeatCount;
  return (
    validateWholeNumber(text, EVENT_LIMITS.capacity) ??
    (isTooLow ? describeRegisteredCount(takenSeatCount) : undefined)
  );
}

export function validateSession(
  session: SessionForm,
  takenSeatCount: number,
): FormErrors<SessionForm> {
  return {
    title: validateLength(session.title, EVENT_LIMITS.sessionTitleLength),
    hostName: validateLength(session.hostName, EVENT_LIMITS.hostNameLength),
    endTime: validateEndTime(session),
    capacity: validateOptionalCapacity(session.capacity, takenSeatCount),
  };
}

export function getEventEnd({ date, sessions }: EventForm): WallTime | null {
  return date && sessions.length > 0
    ? getEndWallTime(date, mergeTimeSpans(sessions).endTime)
    : null;
}

export function isAtOrAfter(time: WallTime | null, limit: WallTime | null): boolean {
  return time !== null && limit !== null && getSortKey(time) >= getSortKey(limit);
}

function validateSessionCount({ date, sessions }: EventForm): string | undefined {
  const { maxSessionCount } = EVENT_LIMITS;
  // The server stores the date only in the sessions' times, so saving would drop it.
  if (date && sessions.length === 0) return 'Add a session to set the time on this date.';
  if (sessions.length <= maxSessionCount) return undefined;
  return `An event can have at most ${maxSessionCount} sessions.`;
}

/** Returns the errors that stop even a draft from being saved. */
export function findInvalidFields(form: EventForm, takenSeatCount: number): FormErrors<EventForm> {
  return {
    title: validateLength(form.title, EVENT_LIMITS.titleLength),
    description: validateLength(form.description, EVENT_LIMITS.descriptionLength),
    date: form.sessions.length > 0 && !form.date ? 'Choose a date.' : undefined,
    sessions: validateSessionCount(form),
    capacity: validateOptionalCapacity(form.capacity, takenSeatCount),
    registrationOpensAt: isAtOrAfter(form.registrationOpensAt, getEventEnd(form))
      ? 'Registration must open before the event ends.'
      : undefined,
    registrationClosesAt: isAtOrAfter(form.registrationOpensAt, form.registrationClosesAt)
      ? 'Registration must close after it opens.'
      : undefined,
  };
}

/** Returns the fields that a draft may leave empty and a published event may not. */
export function findMissingFields(form: EventForm): FormErrors<EventForm> {
  return {
    ...(!form.categoryId && { categoryId: 'Choose a category.' }),
    ...(!form.venueId && { venueId: 'Choose a venue.' }),
    ...(form.audienceRoles.length === 0 && { audienceRoles: 'Choose who can come.' }),
    ...(!form.date && { date: 'Choose a date.' }),
    ...(form.sessions.length === 0 && { sessions: 'Add at least one session.' }),
    ...(form.capacity.trim() === '' && { capacity: 'Enter how many people can come.' }),
  };
}
