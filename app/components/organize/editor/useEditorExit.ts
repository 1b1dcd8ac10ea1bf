import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Leaves the editor once `isFinished`. Until then `onSystemBack`, if set, replaces Android's back
 * button and iOS's back swipe.
 */
export function useEditorExit(isFinished: boolean, onSystemBack: (() => void) | null): void {
  const navigation = useNavigation();

  usePreventRemove(!isFinished && onSystemBack !== null, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onSystemBack?.();
    else navigation.dispatch(action);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
