import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SchoolSummary } from '@/api/schools';

import { SELECTED_SCHOOL_STORAGE_KEY } from './auth';

interface SelectedSchoolState {
  school: SchoolSummary | null;
}

/** The school last chosen on Sign-in. */
export const useSelectedSchoolStore = create<SelectedSchoolState>()(
  persist((): SelectedSchoolState => ({ school: null }), {
    name: SELECTED_SCHOOL_STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setSelectedSchool(school: SchoolSummary): void {
  useSelectedSchoolStore.setState({ school });
}
