import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { EMPTY_EVENT_FORM, type EventForm } from '@/lib/organize/eventForm';
import { findChangedFields } from '@/lib/organize/formChanges';
import type { StepName } from '@/lib/organize/steps';

import { subscribeToSessionEnd } from './auth';

/** Input that the server does not have yet. */
export interface EditorDraft {
  /** Generated on the phone for a new event, so that a repeated save creates it once. */
  eventId: string;
  /** The server's event when editing began, or `null` for a new event. */
  base: { form: EventForm; version: number } | null;
  form: EventForm;
  stepName: StepName;
}

interface EditorDraftsState {
  draftsByEventId: Record<string, EditorDraft>;
}

export const useEditorDraftsStore = create<EditorDraftsState>()(
  persist(() => ({ draftsByEventId: {} }), {
    name: 'editor-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAreEditorDraftsRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useEditorDraftsStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

export function hasUnsavedInput({ base, form }: EditorDraft): boolean {
  return findChangedFields(base?.form ?? EMPTY_EVENT_FORM, form).length > 0;
}

export function getEditorDraft(eventId: string): EditorDraft | undefined {
  return useEditorDraftsStore.getState().draftsByEventId[eventId];
}

export function findNewEventDraft(): EditorDraft | undefined {
  const drafts = Object.values(useEditorDraftsStore.getState().draftsByEventId);
  return drafts.find((draft) => draft.base === null);
}

export function storeEditorDraft(draft: EditorDraft): void {
  useEditorDraftsStore.setState(({ draftsByEventId }) => ({
    draftsByEventId: { ...draftsByEventId, [draft.eventId]: draft },
  }));
}

export function deleteEditorDraft(eventId: string): void {
  const { [eventId]: _deletedDraft, ...draftsByEventId } =
    useEditorDraftsStore.getState().draftsByEventId;
  useEditorDraftsStore.setState({ draftsByEventId });
}

subscribeToSessionEnd(() => useEditorDraftsStore.setState({ draftsByEventId: {} }));
