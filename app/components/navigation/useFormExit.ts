import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ConfirmOptions } from '@/components/feedback/ConfirmDialog';
import { useConfirm } from '@/components/feedback/useConfirm';

const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the user leaves a form with unsaved changes, and goes back once `isFinished`. */
export function useFormExit(
  hasChanges: boolean,
  isFinished = false,
  confirmation = DISCARD_CONFIRMATION,
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    const isConfirmed = await confirm(confirmation);
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
