import { useSchoolsQuery, type SchoolSummary } from '@/api/schools';
import { useSelectedSchoolStore } from '@/stores/selectedSchool';

/** Returns the server's only school, or the remembered one unless it is no longer listed. */
export function useSelectedSchool(): SchoolSummary | undefined {
  const rememberedSchool = useSelectedSchoolStore((state) => state.school);
  const { data: schools } = useSchoolsQuery();
  if (!schools) return rememberedSchool ?? undefined;
  if (schools.length === 1) return schools[0];
  return schools.find((school) => school.id === rememberedSchool?.id);
}
