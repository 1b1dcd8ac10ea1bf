import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeProvider';

import type { StackParamList } from './routes';
import { Stack } from './Stack';

interface StackContainerProps {
  linking: LinkingOptions<StackParamList>;
  screens: ReactNode;
  /** Rendered beside the stack, where `useNavigation` works. */
  children?: ReactNode;
}

export function StackContainer({ linking, screens, children }: StackContainerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={hideAsync}
    >
      {screens && (
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          {screens}
        </Stack.Navigator>
      )}
      {children}
    </NavigationContainer>
  );
}
