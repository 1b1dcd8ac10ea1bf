import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/theme/colors';

import { subscribeToSessionEnd } from './auth';

export type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  themePreference: ThemePreference;
  setThemePreference: (themePreference: ThemePreference) => void;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      themePreference: 'system',
      setThemePreference: (themePreference) => void set({ themePreference }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

subscribeToSessionEnd(() => usePreferencesStore.setState({ themePreference: 'system' }));
