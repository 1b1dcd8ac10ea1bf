import { useState } from 'react';

import { hasErrorCode, isConnectionError } from '@/api/ApiError';
import { usePublishEventMutation, useSaveEventMutation } from '@/api/eventEditing';
import type { EventDetail } from '@/api/events';
import type { SaveResult } from '@/api/saveEvent';
import { useTimeZone } from '@/api/useTimeZone';
import { useConfirm } from '@/components/feedback/useConfirm';
import { formatCount } from '@/lib/formatCount';
import type { EventForm } from '@/lib/organize/eventForm';
import { deleteEditorDraft, type EditorDraft } from '@/stores/editorDrafts';

export type SaveIntent = 'save' | 'publish';

export type SaveState =
  | { status: 'idle' }
  | { status: 'saving'; intent: SaveIntent }
  | { status: 'conflict'; intent: SaveIntent }
  | { status: 'failed'; intent: SaveIntent; error: unknown };

interface EditorSaveOptions {
  eventId: string;
  /** Receives each newer copy of the event that saving brings back. */
  onEventLoaded: (event: EventDetail) => void;
  onSaved: (event: EventDetail, intent: SaveIntent) => void;
  onProblem: () => void;
}

interface EditorSave {
  saveState: SaveState;
  saveDraft: (draft: EditorDraft, intent: SaveIntent) => Promise<void>;
}

export function useEditorSave({
  eventId,
  onEventLoaded,
  onSaved,
  onProblem,
}: EditorSaveOptions): EditorSave {
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const saveMutation = useSaveEventMutation();
  const publishMutation = usePublishEventMutation(eventId);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  const [unansweredForms, setUnansweredForms] = useState<EventForm[]>([]);

  function sendRequest(draft: EditorDraft, isSessionRemovalConfirmed?: true): Promise<SaveResult> {
    const request = { draft, timeZone, isSessionRemovalConfirmed, unansweredForms };
    return saveMutation.mutateAsync(request, {
      onError: (error) => {
        if (isConnectionError(error)) setUnansweredForms((forms) => [...forms, draft.form]);
      },
    });
  }

  /** Resolves to `null` if the user decides against removing a booked session. */
  async function sendDraft(draft: EditorDraft): Promise<SaveResult | null> {
    try {
      return await sendRequest(draft);
    } catch (error) {
      if (!hasErrorCode(error, 'session_removal_unconfirmed')) throw error;
      const people = formatCount(
        Number(error.details.registrationCount),
        'person has',
        'people have',
      );
      const isConfirmed = await confirm({
        title: 'Remove booked sessions?',
        message: `${people} booked a session that you removed. They stay registered, and we’ll ask them to choose again.`,
        confirmLabel: 'Remove and notify',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return null;
      return sendRequest(draft, true);
    }
  }

  async function runSave(draft: EditorDraft, intent: SaveIntent): Promise<SaveState> {
    const result = await sendDraft(draft);
    if (result === null) return { status: 'idle' };
    onEventLoaded(result.event);
    if (result.hasConflict) return { status: 'conflict', intent };
    deleteEditorDraft(eventId);
    onSaved(intent === 'publish' ? await publishMutation.mutateAsync() : result.event, intent);
    return { status: 'idle' };
  }

  async function saveDraft(draft: EditorDraft, intent: SaveIntent): Promise<void> {
    setSaveState({ status: 'saving', intent });
    const nextState = await runSave(draft, intent).catch((error: unknown): SaveState => ({
      status: 'failed',
      intent,
      error,
    }));
    setSaveState(nextState);
    if (nextState.status !== 'idle') onProblem();
  }

  return { saveState, saveDraft };
}
