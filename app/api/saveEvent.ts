import type { EventForm } from '@/lib/organize/eventForm';
import { adoptSessionIds, findChangedFields, mergeEventForms } from '@/lib/organize/formChanges';
import { hasUnsavedInput, type EditorDraft } from '@/stores/editorDrafts';

import { hasErrorCode } from './ApiError';
import { api } from './client';
import { createChangesBody, createEventBody, createEventForm } from './eventFormMapping';
import type { EventDetail } from './events';

export const INITIAL_VERSION = 1;

export interface SaveRequest {
  draft: EditorDraft;
  timeZone: string;
  isSessionRemovalConfirmed?: boolean;
  /** Earlier saves of this draft that got no response, so the server may have applied one. */
  unansweredForms: readonly EventForm[];
}

export interface SaveResult {
  /** The server's current event. */
  event: EventDetail;
  /** True when someone else saved first, so `event` lacks the draft's changes. */
  hasConflict: boolean;
}

/** Moves the draft's changes on top of the server's `event`. */
export function rebaseDraft(draft: EditorDraft, event: EventDetail, timeZone: string): EditorDraft {
  const remoteForm = createEventForm(event, timeZone);
  return {
    ...draft,
    base: { form: remoteForm, version: event.version },
    form: draft.base ? mergeEventForms(draft.base.form, draft.form, remoteForm) : draft.form,
  };
}

function fetchEvent(eventId: string): Promise<EventDetail> {
  return api.get('/events/{event_id}', { params: { path: { event_id: eventId } } });
}

/** Continues from an unanswered save that the server applied, which is no colleague's edit. */
async function resumeDraft({
  draft,
  timeZone,
  unansweredForms,
}: SaveRequest): Promise<EditorDraft> {
  if (draft.base === null || unansweredForms.length === 0) return draft;
  const event = await fetchEvent(draft.eventId);
  const savedForm = createEventForm(event, timeZone);
  const sentForm = unansweredForms.find((form) => findChangedFields(form, savedForm).length === 0);
  if (!sentForm) return draft;
  return {
    ...draft,
    base: { form: savedForm, version: event.version },
    form: adoptSessionIds(draft.form, sentForm, savedForm),
  };
}

async function createEvent(request: SaveRequest): Promise<SaveResult> {
  const { draft, timeZone } = request;
  const body = { ...createEventBody(draft.form, timeZone), id: draft.eventId };
  const event = await api.post('/events', { body });
  // A retry returns the event as the first attempt created it, without the input added since.
  const rebasedDraft = rebaseDraft(draft, event, timeZone);
  if (!hasUnsavedInput(rebasedDraft)) return { event, hasConflict: false };
  if (event.version > INITIAL_VERSION) return { event, hasConflict: true };
  return saveEvent({ ...request, draft: rebasedDraft, unansweredForms: [] });
}

/** Creates or updates the event. Repeating it after a lost response is safe. */
export async function saveEvent(request: SaveRequest): Promise<SaveResult> {
  const { timeZone, isSessionRemovalConfirmed } = request;
  const draft = await resumeDraft(request);
  if (draft.base === null) return createEvent(request);
  const params = { path: { event_id: draft.eventId } };
  if (!hasUnsavedInput(draft))
    return { event: await fetchEvent(draft.eventId), hasConflict: false };
  const body = {
    ...createChangesBody(draft.base.form, draft.form, timeZone),
    version: draft.base.version,
    confirmSessionRemoval: isSessionRemovalConfirmed,
  };
  try {
    const event = await api.patch('/events/{event_id}', { params, body });
    return { event, hasConflict: false };
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    // The newer version may be this draft's own save from before a restart.
    const event = await fetchEvent(draft.eventId);
    return { event, hasConflict: hasUnsavedInput(rebaseDraft(draft, event, timeZone)) };
  }
}
