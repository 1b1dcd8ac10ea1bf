import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `onBack` is set, it replaces Android's back button and iOS's back swipe. Other navigation,
 * such as a tapped notification, still removes the screen.
 */
export function useSystemBack(onBack: (() => void) | null): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== null, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    else navigation.dispatch(action);
  });
}
