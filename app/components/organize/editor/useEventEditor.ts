import { useState } from 'react';

import type { EventDetail } from '@/api/events';
import { rebaseDraft } from '@/api/saveEvent';
import { useTimeZone } from '@/api/useTimeZone';
import type { FormErrors } from '@/lib/formErrors';
import type { EventForm } from '@/lib/organize/eventForm';
import { findStepsWithErrors, getAdjacentStep, type StepName } from '@/lib/organize/steps';
import { findInvalidFields, findMissingFields } from '@/lib/organize/validation';
import { storeEditorDraft, type EditorDraft } from '@/stores/editorDrafts';

import { useEditorDraft, type EditorDraftControls } from './useEditorDraft';
import { useEditorSave, type SaveIntent, type SaveState } from './useEditorSave';

export interface EventEditor extends EditorDraftControls {
  event: EventDetail | undefined;
  /** The errors to show, which start once the user tries to go on. */
  errors: FormErrors<EventForm>;
  saveState: SaveState;
  openNextStep: () => void;
  submitForm: (intent: SaveIntent) => void;
  /** Settles a conflict by saving this phone's changes on top of the newer version. */
  saveOverConflict: (intent: SaveIntent) => void;
}

interface EventEditorOptions {
  eventId: string;
  loadedEvent: EventDetail | undefined;
  onSaved: (event: EventDetail, intent: SaveIntent) => void;
  onProblem: () => void;
}

export function useEventEditor({
  eventId,
  loadedEvent,
  onSaved,
  onProblem,
}: EventEditorOptions): EventEditor {
  const timeZone = useTimeZone();
  const [savedEvent, setSavedEvent] = useState<EventDetail>();
  const event = (savedEvent?.version ?? 0) > (loadedEvent?.version ?? 0) ? savedEvent : loadedEvent;
  const controls = useEditorDraft(eventId, event);
  const { draft, setStepName } = controls;
  const { saveState, saveDraft } = useEditorSave({
    eventId,
    onEventLoaded: setSavedEvent,
    onSaved,
    onProblem,
  });
  const [attemptedIntent, setAttemptedIntent] = useState<SaveIntent | null>(null);

  function findErrors(form: EventForm, intent: SaveIntent): FormErrors<EventForm> {
    const mustBeComplete = intent === 'publish' || event?.status === 'published';
    return {
      ...findInvalidFields(form, event?.takenSeatCount ?? 0),
      ...(mustBeComplete && findMissingFields(form)),
    };
  }

  function showErrors(stepName: StepName, intent: SaveIntent): void {
    setAttemptedIntent(intent);
    setStepName(stepName);
    onProblem();
  }

  function submitDraft(submittedDraft: EditorDraft, intent: SaveIntent): void {
    const [invalidStepName] = findStepsWithErrors(findErrors(submittedDraft.form, intent));
    if (invalidStepName) showErrors(invalidStepName, intent);
    else void saveDraft(submittedDraft, intent);
  }

  return {
    ...controls,
    event,
    errors: attemptedIntent ? findErrors(draft.form, attemptedIntent) : {},
    saveState,
    openNextStep: () => {
      const { form, stepName } = draft;
      if (findStepsWithErrors(findErrors(form, 'save')).includes(stepName)) {
        showErrors(stepName, attemptedIntent ?? 'save');
      } else setStepName(getAdjacentStep(stepName, 1) ?? stepName);
    },
    submitForm: (intent) => submitDraft(draft, intent),
    saveOverConflict: (intent) => {
      const rebasedDraft = event ? rebaseDraft(draft, event, timeZone) : draft;
      storeEditorDraft(rebasedDraft);
      submitDraft(rebasedDraft, intent);
    },
  };
}
