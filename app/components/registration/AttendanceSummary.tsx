import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/api/useTimeZone';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { SessionTimeline } from '@/components/eventDetail/SessionTimeline';
import { Card } from '@/components/layout/Card';
import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';
import {
  getAttendanceTimes,
  getAttendanceVenue,
  hasOwnSchedule,
  type Attendance,
} from '@/lib/registrationSchedule';
import { formatDay, formatTimeRange } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

/** Omitted at large font scales, where it would push the buttons after it off the screen. */
export function AttendanceSummary({ attendance }: { attendance: Attendance }): ReactElement | null {
  const isLargeText = useIsLargeText();
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  if (isLargeText) return null;
  const { startAt, endAt } = getAttendanceTimes(attendance);
  const venue = getAttendanceVenue(attendance);
  return (
    <Card padding="compact" className="gap-3">
      <View className="flex-row gap-3">
        <EventThumbnail event={attendance.event} />
        <View className="flex-1 justify-center gap-1">
          <Text variant="cardTitle">{attendance.event.title}</Text>
          <IconText icon={CalendarBlankIcon}>
            {formatDay(startAt, timeZone, nowMs)}, {formatTimeRange(startAt, endAt, timeZone)}
          </IconText>
          {venue && <IconText icon={MapPinIcon}>{venue.name}</IconText>}
        </View>
      </View>
      {hasOwnSchedule(attendance) && <SessionTimeline sessions={attendance.sessions} />}
    </Card>
  );
}
