import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { FontScaleContext } from '@/theme/fontScale';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Supplies the theme and the font scale. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((state) => state.themePreference);
  return (
    <FontScaleContext value={fontScale}>
      <ThemeProvider scheme={themePreference === 'system' ? systemScheme : themePreference}>
        {children}
      </ThemeProvider>
    </FontScaleContext>
  );
}
