import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SchoolSummary } from '@/api/schools';

interface SelectedSchoolState {
  school: SchoolSummary | null;
}

/** The school last chosen on Sign-in. It is a setting of the phone, so sign-out keeps it. */
export const useSelectedSchoolStore = create<SelectedSchoolState>()(
  persist((): SelectedSchoolState => ({ school: null }), {
    name: 'selected-school',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setSelectedSchool(school: SchoolSummary): void {
  useSelectedSchoolStore.setState({ school });
}
