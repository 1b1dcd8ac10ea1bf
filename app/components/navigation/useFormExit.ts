import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useConfirm } from '@/components/feedback/useConfirm';

/** Asks before the user leaves a form with unsaved changes, and goes back once `isFinished`. */
export function useFormExit(hasChanges: boolean, isFinished = false): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
