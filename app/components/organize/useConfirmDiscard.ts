import { useConfirm } from '@/components/feedback/useConfirm';
import { deleteEditorDraft } from '@/stores/editorDrafts';

/** Returns a function that asks before deleting an event's unsaved input, and resolves to the answer. */
export function useConfirmDiscard(): (eventId: string) => Promise<boolean> {
  const confirm = useConfirm();
  return async (eventId) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'They are only on this phone and can’t be brought back.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) deleteEditorDraft(eventId);
    return isConfirmed;
  };
}
