import type { EventField, EventForm, SessionForm } from './eventForm';
import { groupSessions } from './sessions';
import { EVENT_FIELDS } from './steps';

function serializeSession(session: SessionForm): string {
  const { title, hostName, startTime, endTime, venueId, capacity } = session;
  const values = [title.trim(), hostName.trim(), startTime, endTime, venueId, Number(capacity)];
  return JSON.stringify(values);
}

/** Ignores what the server normalizes or assigns: outer spaces, order and session IDs. */
function serializeField(form: EventForm, field: EventField): string {
  if (field === 'sessions') return form.sessions.map(serializeSession).sort().join();
  if (field === 'audienceRoles') return [...form.audienceRoles].sort().join();
  const value = form[field];
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

export function findChangedFields(before: EventForm, after: EventForm): EventField[] {
  return EVENT_FIELDS.filter(
    (field) =>
      before[field] !== after[field] &&
      serializeField(before, field) !== serializeField(after, field),
  );
}

function mergeSessions(
  base: SessionForm[],
  local: SessionForm[],
  remote: SessionForm[],
): SessionForm[] {
  const baseContentById = new Map(base.map((session) => [session.id, serializeSession(session)]));
  const localIds = new Set(local.map((session) => session.id));
  const remoteIds = new Set(remote.map((session) => session.id));
  const addedContents = new Set(
    remote.filter(({ id }) => !baseContentById.has(id)).map(serializeSession),
  );
  const localEdits = local
    .filter((session) => serializeSession(session) !== baseContentById.get(session.id))
    // A save whose response was lost has already added these.
    .filter((session) => session.isSaved || !addedContents.has(serializeSession(session)))
    .map((session) => ({ ...session, isSaved: remoteIds.has(session.id) }));
  const editedIds = new Set(localEdits.map((session) => session.id));
  const keptRemoteSessions = remote.filter(
    ({ id }) => !editedIds.has(id) && (localIds.has(id) || !baseContentById.has(id)),
  );
  return [...keptRemoteSessions, ...localEdits];
}

/** Gives the sessions of `form` that saving `sent` created the IDs that they have in `saved`. */
export function adoptSessionIds(form: EventForm, sent: EventForm, saved: EventForm): EventForm {
  const sentIds = new Set(sent.sessions.map(({ id }) => id));
  const createdSessions = saved.sessions.filter(({ id }) => !sentIds.has(id));
  const createdByContent = groupSessions(createdSessions, serializeSession);
  const savedIdsByKey = new Map(
    sent.sessions
      .filter(({ isSaved }) => !isSaved)
      .map((session) => [session.id, createdByContent.get(serializeSession(session))?.pop()?.id]),
  );
  const sessions = form.sessions.map((session) => {
    const id = savedIdsByKey.get(session.id);
    return id ? { ...session, id, isSaved: true } : session;
  });
  return { ...form, sessions };
}

/** Applies the changes from `base` to `local` on top of `remote`. Where both differ, `local` wins. */
export function mergeEventForms(base: EventForm, local: EventForm, remote: EventForm): EventForm {
  const localChanges = findChangedFields(base, local).map((field) => [field, local[field]]);
  return {
    ...remote,
    ...Object.fromEntries(localChanges),
    sessions: mergeSessions(base.sessions, local.sessions, remote.sessions),
  };
}
