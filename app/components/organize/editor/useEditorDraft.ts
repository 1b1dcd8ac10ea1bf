import { useEffect, useMemo, useRef, useState } from 'react';

import { createEventForm } from '@/api/eventFormMapping';
import type { EventDetail } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { EMPTY_EVENT_FORM, type EventForm } from '@/lib/organize/eventForm';
import type { StepName } from '@/lib/organize/steps';
import {
  deleteEditorDraft,
  getEditorDraft,
  hasUnsavedInput,
  storeEditorDraft,
  useEditorDraftsStore,
  type EditorDraft,
} from '@/stores/editorDrafts';

export interface EditorDraftControls {
  draft: EditorDraft;
  /** True until the first step change, when the editor opened with earlier input. */
  isRestoredInput: boolean;
  updateForm: (changes: Partial<EventForm>) => void;
  setStepName: (stepName: StepName) => void;
}

function deleteUnchangedDraft(eventId: string): void {
  const draft = getEditorDraft(eventId);
  if (draft && !hasUnsavedInput(draft)) deleteEditorDraft(eventId);
}

/** Follows `event` until the first change, and from then on keeps the input on the phone. */
export function useEditorDraft(
  eventId: string,
  event: EventDetail | undefined,
): EditorDraftControls {
  const timeZone = useTimeZone();
  const storedDraft = useEditorDraftsStore((state) => state.draftsByEventId[eventId]);
  const [stepName, setStepName] = useState(storedDraft?.stepName ?? 'details');
  const [isRestored, setIsRestored] = useState(Boolean(storedDraft));
  const base = useMemo(
    () => (event ? { form: createEventForm(event, timeZone), version: event.version } : null),
    [event, timeZone],
  );
  const initialDraft = { eventId, base, form: base?.form ?? EMPTY_EVENT_FORM, stepName };

  // Such a draft would only keep the editor on an old version of the event.
  useEffect(() => deleteUnchangedDraft(eventId), [eventId]);

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    draft: { ...(storedDraft ?? initialDraft), stepName },
    isRestoredInput: isRestored && storedDraft !== undefined,
    updateForm: (changes) => {
      // An upload can finish after later edits, or after the editor has closed.
      if (!isMounted.current) return;
      const draft = getEditorDraft(eventId) ?? initialDraft;
      if (!storedDraft) setIsRestored(false);
      storeEditorDraft({ ...draft, form: { ...draft.form, ...changes } });
    },
    setStepName: (nextStepName) => {
      const draft = getEditorDraft(eventId);
      if (draft) storeEditorDraft({ ...draft, stepName: nextStepName });
      setStepName(nextStepName);
      setIsRestored(false);
    },
  };
}
