import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useCurrentUser } from '@/api/currentUser';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { StatusPill } from '@/components/feedback/StatusPill';
import { getDetailedStatusPill } from '@/components/registration/registrationStatusPill';
import { Text } from '@/components/text/Text';
import {
  getAttendanceTimes,
  getAttendanceVenue,
  type ScheduledRegistration,
} from '@/lib/registrationSchedule';
import { formatShortDate, formatTime, getZoneLabel } from '@/lib/schoolTime';
import { ELEVATION } from '@/theme/elevation';
import { useIsLargeText } from '@/theme/fontScale';
import { useTheme } from '@/theme/ThemeProvider';

import { TicketCode } from './TicketCode';

function TicketField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="min-w-[40%] max-w-full">
      <Text variant="caption" tone="tertiary">
        {label}
      </Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

function Perforation(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="-mx-3 flex-row items-center gap-2">
      <View className="h-6 w-6 rounded-full bg-track" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View className="h-6 w-6 rounded-full bg-track" />
    </View>
  );
}

interface TicketCardProps {
  registration: ScheduledRegistration;
  ticketCode: string;
}

export function TicketCard({ registration, ticketCode }: TicketCardProps): ReactElement {
  const { name, school } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const { event } = registration;
  const { startAt } = getAttendanceTimes(registration);
  const venue = getAttendanceVenue(registration);
  const startTime = [formatTime(startAt, school.timezone), getZoneLabel(startAt, school.timezone)];
  const fields = (
    <View className="flex-row flex-wrap gap-x-6 gap-y-3 px-page pb-2 pt-4">
      <TicketField label="Date" value={formatShortDate(startAt, school.timezone)} />
      <TicketField label="Starts" value={startTime.filter(Boolean).join(' ')} />
      {venue && <TicketField label="Venue" value={venue.name} />}
    </View>
  );
  const stub = (
    <View className="items-center gap-1.5 px-3 pb-5 pt-2">
      <TicketCode ticketCode={ticketCode} />
      <Text variant="heading" className="mt-1 text-center">
        {name}
      </Text>
      <StatusPill {...getDetailedStatusPill(registration)} />
    </View>
  );
  return (
    <View className="rounded-sheet bg-surface" style={ELEVATION.featured}>
      <View className="overflow-hidden rounded-sheet">
        <EventThumbnail event={event} size="banner">
          {event.category && (
            <Text variant="eyebrow" tone="onFill">
              {event.category.name}
            </Text>
          )}
          <Text role="heading" variant={isLargeText ? 'cardTitle' : 'sheetTitle'} tone="onFill">
            {event.title}
          </Text>
        </EventThumbnail>
        {/* Large text would push the code off the screen, so it comes first. */}
        {isLargeText ? stub : fields}
        <Perforation />
        {isLargeText ? <View className="pb-3">{fields}</View> : stub}
      </View>
    </View>
  );
}
