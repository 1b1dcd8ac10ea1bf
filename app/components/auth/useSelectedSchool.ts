import { useEffect, useState } from 'react';

import { useSchoolsQuery, type SchoolSummary } from '@/api/schools';
import { useDeviceServices } from '@/device';

// Secure storage, because sign-out clears AsyncStorage.
export const SELECTED_SCHOOL_STORAGE_KEY = 'selected-school.v1';

function reportStorageError(error: unknown): void {
  console.warn(`Storage operation on key=${SELECTED_SCHOOL_STORAGE_KEY} failed`, error);
}

/** Returns the school last chosen on this phone, or the server's only school, and its setter. */
export function useSelectedSchool(): [SchoolSummary | undefined, (school: SchoolSummary) => void] {
  const { secureStorage } = useDeviceServices();
  const { data: schools } = useSchoolsQuery();
  const [chosenSchool, setChosenSchool] = useState<SchoolSummary>();

  useEffect(() => {
    secureStorage
      .getItem(SELECTED_SCHOOL_STORAGE_KEY)
      .then((storedValue) => {
        const storedSchool: SchoolSummary | undefined = storedValue && JSON.parse(storedValue);
        setChosenSchool((school) => school ?? storedSchool ?? undefined);
      })
      .catch(reportStorageError);
  }, [secureStorage]);

  function selectSchool(school: SchoolSummary): void {
    setChosenSchool(school);
    secureStorage
      .setItem(SELECTED_SCHOOL_STORAGE_KEY, JSON.stringify(school))
      .catch(reportStorageError);
  }

  if (!schools) return [chosenSchool, selectSchool];
  const listedSchool = schools.find((school) => school.id === chosenSchool?.id);
  return [schools.length === 1 ? schools[0] : listedSchool, selectSchool];
}
