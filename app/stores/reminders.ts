import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { subscribeToSessionEnd } from './auth';

interface RemindersState {
  areRemindersEnabled: boolean;
}

export const useRemindersStore = create<RemindersState>()(
  persist((): RemindersState => ({ areRemindersEnabled: true }), {
    name: 'reminders',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

subscribeToSessionEnd(() => useRemindersStore.setState({ areRemindersEnabled: true }));
