import {
  convertToInstant,
  convertToWallTime,
  getSessionInstants,
  type EventForm,
  type SessionForm,
} from '@/lib/organize/eventForm';
import { findChangedFields } from '@/lib/organize/formChanges';
import { formatTime, getDateKey, type DateKey } from '@/lib/schoolTime';

import type { Schemas } from './types';

type EventBody = Required<Omit<Schemas['EventCreate'], 'id'>>;

function parseCapacity(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

function createSessionForm(session: Schemas['EventSessionDetail'], timeZone: string): SessionForm {
  return {
    id: session.id,
    isSaved: true,
    title: session.title,
    hostName: session.hostName ?? '',
    startTime: formatTime(session.startAt, timeZone),
    endTime: formatTime(session.endAt, timeZone),
    venueId: session.venueId,
    capacity: String(session.capacity ?? ''),
  };
}

export function createEventForm(event: Schemas['EventDetail'], timeZone: string): EventForm {
  const { registrationOpensAt: opensAt, registrationClosesAt: closesAt } = event;
  return {
    title: event.title,
    description: event.description,
    categoryId: event.categoryId,
    coverImageId: event.coverImageId,
    venueId: event.venueId,
    audienceRoles: event.audienceRoles,
    date: event.startAt ? getDateKey(event.startAt, timeZone) : '',
    sessions: event.sessions.map((session) => createSessionForm(session, timeZone)),
    capacity: String(event.capacity ?? ''),
    registrationOpensAt: opensAt ? convertToWallTime(opensAt, timeZone) : null,
    registrationClosesAt: closesAt ? convertToWallTime(closesAt, timeZone) : null,
    certificateType: event.certificateType,
    certificateTemplate: event.certificateTemplate,
  };
}

function createSessionBody(
  session: SessionForm,
  date: DateKey,
  timeZone: string,
): Schemas['EventSessionInput'] {
  return {
    ...getSessionInstants(date, session, timeZone),
    id: session.isSaved ? session.id : null,
    title: session.title,
    hostName: session.hostName.trim() || null,
    venueId: session.venueId,
    capacity: parseCapacity(session.capacity),
  };
}

export function createEventBody({ date, ...form }: EventForm, timeZone: string): EventBody {
  const { registrationOpensAt: opensAt, registrationClosesAt: closesAt } = form;
  return {
    ...form,
    sessions: form.sessions.map((session) => createSessionBody(session, date, timeZone)),
    capacity: parseCapacity(form.capacity),
    registrationOpensAt: opensAt && convertToInstant(opensAt, timeZone),
    registrationClosesAt: closesAt && convertToInstant(closesAt, timeZone),
  };
}

/** Returns only the fields in which `form` differs from `baseForm`. */
export function createChangesBody(
  baseForm: EventForm,
  form: EventForm,
  timeZone: string,
): Partial<EventBody> {
  const body = createEventBody(form, timeZone);
  return Object.fromEntries(
    findChangedFields(baseForm, form)
      // The API has no date field: the date is part of each session's times.
      .map((field) => (field === 'date' ? 'sessions' : field))
      .map((field) => [field, body[field]]),
  );
}
