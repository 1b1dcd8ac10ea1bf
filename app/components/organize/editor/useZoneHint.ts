import { useTimeZone } from '@/api/useTimeZone';
import { getZoneLabel } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

/** Names the school's zone when the phone's clock differs from it. */
export function useZoneHint(): string | undefined {
  const zoneLabel = getZoneLabel(useCurrentTime(), useTimeZone());
  return zoneLabel ? `All times are ${zoneLabel}.` : undefined;
}
