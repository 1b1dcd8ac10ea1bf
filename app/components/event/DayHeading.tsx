import type { ReactElement } from 'react';

import { useTimeZone } from '@/api/useTimeZone';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { joinDetails } from '@/lib/joinDetails';
import { formatInZone, formatShortDate, getRelativeDayName, getZoneLabel } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

export function DayHeading({ instant }: { instant: string }): ReactElement {
  const timeZone = useTimeZone();
  const relativeName = getRelativeDayName(instant, timeZone, useCurrentTime());
  const date = relativeName
    ? formatShortDate(instant, timeZone)
    : formatInZone(instant, timeZone, 'd MMMM');
  return (
    <SectionHeading
      title={relativeName ?? formatInZone(instant, timeZone, 'EEEE')}
      detail={joinDetails(date, getZoneLabel(instant, timeZone))}
      className="pb-3 pt-2"
    />
  );
}
