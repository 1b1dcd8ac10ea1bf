import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useActiveRegistration } from '@/api/registrations';
import { useTimeZone } from '@/api/useTimeZone';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Card } from '@/components/layout/Card';
import { STATUS_PILLS } from '@/components/registration/registrationStatusPill';
import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';
import type { ScheduledEvent } from '@/lib/eventFilters';
import { joinDetails } from '@/lib/joinDetails';
import { formatTime } from '@/lib/schoolTime';
import { formatSeatsLeft, isNearlyFull } from '@/lib/seatLabels';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

import { EventThumbnail } from './EventThumbnail';

interface EventCardProps {
  event: ScheduledEvent;
  onPress: () => void;
}

export function EventCard({ event, onPress }: EventCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const registration = useActiveRegistration(event.id);
  const statusPill = registration && STATUS_PILLS[registration.status];
  const startTime = formatTime(event.startAt, useTimeZone());
  const hasStarted = useCurrentTime() >= Date.parse(event.startAt);
  const timeAndCategory = joinDetails(hasStarted ? 'On now' : startTime, event.category?.name);
  const seatsLabel = formatSeatsLeft(event.seatsLeft);
  const accessibilityLabel = [
    event.title,
    timeAndCategory,
    event.venue?.name,
    seatsLabel,
    statusPill?.label,
  ]
    .filter(Boolean)
    .join(', ');
  const seatsPill = (
    <StatusPill label={seatsLabel} tone={isNearlyFull(event.seatsLeft) ? 'warning' : 'neutral'} />
  );
  return (
    <Card
      padding="compact"
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      className="flex-row gap-3"
    >
      {!isLargeText && <EventThumbnail event={event} />}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text
            variant="supporting"
            weight="semibold"
            tone={hasStarted ? 'primary' : 'secondary'}
            className="shrink"
          >
            {timeAndCategory}
          </Text>
          {!statusPill && seatsPill}
        </View>
        <Text variant="cardTitle">{event.title}</Text>
        {event.venue && <IconText icon={MapPinIcon}>{event.venue.name}</IconText>}
        {statusPill && (
          <View className="mt-0.5 flex-row flex-wrap gap-1.5">
            <StatusPill {...statusPill} />
            {seatsPill}
          </View>
        )}
      </View>
    </Card>
  );
}
