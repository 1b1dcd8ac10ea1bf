import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';

/** A screen outside the navigators, which otherwise hide the splash screen. */
export function StartupScreen({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => void hideAsync(), []);
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">{children}</ScrollView>
    </Screen>
  );
}
