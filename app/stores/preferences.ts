import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme/colors';

export type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  themePreference: ThemePreference;
  setThemePreference: (themePreference: ThemePreference) => void;
}

/** Settings of this phone. They hold nothing personal, so they outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      themePreference: 'system',
      setThemePreference: (themePreference) => set({ themePreference }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
