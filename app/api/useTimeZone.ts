import { useCurrentUser } from './currentUser';

/** Returns the school's IANA zone, for the functions of `lib/schoolTime`. */
export function useTimeZone(): string {
  return useCurrentUser().school.timezone;
}
