import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useIsOnline } from '@/api/online';
import { OverlayHost } from '@/components/feedback/OverlayHost';
import { createOverlayStore, OverlayStoreContext } from '@/components/feedback/overlayStore';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useSystemFontScale } from '@/device';
import { subscribeToSessionEnd } from '@/stores/auth';
import { usePreferencesStore } from '@/stores/preferences';
import { FontScaleContext } from '@/theme/fontScale';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Supplies the theme, the font scale, the status bar style, toasts and the confirmation dialog. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayStore] = useState(createOverlayStore);
  const fontScale = useSystemFontScale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  // A dialog can name a user's data, so it must not stay open over Sign-in.
  useEffect(
    () => subscribeToSessionEnd(() => overlayStore.getState().answerConfirmation(false)),
    [overlayStore],
  );

  // Announced here, because every mounted screen has an offline banner of its own.
  useAnnouncement(useIsOnline() ? null : 'You’re offline');

  return (
    <OverlayStoreContext value={overlayStore}>
      <FontScaleContext value={fontScale}>
        <ThemeProvider scheme={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <View className="flex-1 bg-background">{children}</View>
          <OverlayHost isRoot />
        </ThemeProvider>
      </FontScaleContext>
    </OverlayStoreContext>
  );
}
