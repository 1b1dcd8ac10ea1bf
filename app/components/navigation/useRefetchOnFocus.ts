import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refetch` when the user returns to the screen, which stays mounted under other screens. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: false }) => unknown): void {
  const navigation = useNavigation();
  // On the first focus this joins the request that mounting started.
  const handleFocus = useEffectEvent(() => void refetch({ cancelRefetch: false }));
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
