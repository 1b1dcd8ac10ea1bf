import { useNavigation } from '@react-navigation/native';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EventSummary } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { StatusPill, type StatusPillProps } from '@/components/feedback/StatusPill';
import { Icon } from '@/components/icons/Icon';
import { Card } from '@/components/layout/Card';
import { DateTile } from '@/components/layout/DateTile';
import { Text } from '@/components/text/Text';
import { joinDetails } from '@/lib/joinDetails';
import { getEventPhase, type EventPhase } from '@/lib/organize/eventPhase';
import { formatDayAndTime, getDateKey, getZoneLabel } from '@/lib/schoolTime';
import { formatSeatsLeft } from '@/lib/seatLabels';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

import type { EventSheetName } from './EventSheets';
import { NextActions } from './NextActions';

const PILLS_BY_PHASE: Record<EventPhase, StatusPillProps> = {
  incompleteDraft: { label: 'Draft' },
  readyDraft: { label: 'Ready to publish', tone: 'primary' },
  upcoming: { label: 'Published', tone: 'success' },
  today: { label: 'Coming up', tone: 'warning' },
  running: { label: 'Happening now', tone: 'success' },
  ended: { label: 'Ended' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

interface OrganizerEventCardProps {
  event: EventSummary;
  onOpenSheet: (sheetName: EventSheetName) => void;
}

function SeatSummary({ event }: { event: EventSummary }): ReactElement {
  const label = `${event.takenSeatCount} of ${event.capacity} registered`;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="supporting" weight="semibold" className="shrink">
          {label}
        </Text>
        <Text variant="supporting" tone={event.waitlistedCount > 0 ? 'warning' : 'secondary'}>
          {event.waitlistedCount > 0
            ? `${event.waitlistedCount} waiting`
            : formatSeatsLeft(event.seatsLeft)}
        </Text>
      </View>
      <ProgressBar value={event.takenSeatCount} max={event.capacity ?? 0} label={label} />
    </View>
  );
}

export function OrganizerEventCard({ event, onOpenSheet }: OrganizerEventCardProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentTime();
  const phase = getEventPhase(event, nowMs, timeZone);
  const { title, startAt, venue } = event;
  const isActive = event.status === 'published' && phase !== 'ended';
  const zoneLabel = startAt && getZoneLabel(startAt, timeZone);
  const timeText = startAt
    ? [formatDayAndTime(startAt, timeZone, nowMs), zoneLabel].filter(Boolean).join(' ')
    : 'No date yet';
  const tile = startAt ? (
    <DateTile dateKey={getDateKey(startAt, timeZone)} tone={isActive ? 'primary' : 'neutral'} />
  ) : (
    <UndatedTile />
  );
  return (
    <Card className="gap-3">
      <View className="flex-row items-start">
        <Touchable
          className="flex-1 flex-row gap-3"
          onPress={() =>
            navigation.navigate(event.status === 'draft' ? 'EventEditor' : 'EventDetail', {
              eventId: event.id,
            })
          }
        >
          {!isLargeText && tile}
          <View className="flex-1 gap-1">
            <StatusPill {...PILLS_BY_PHASE[phase]} />
            <Text variant="cardTitle">{title}</Text>
            <Text variant="supporting" tone="secondary">
              {joinDetails(
                timeText,
                venue?.name,
                phase === 'ended' && `${event.takenSeatCount}\u00a0registered`,
              )}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={DotsThreeVerticalIcon}
          label={`More for ${title}`}
          className="-mr-3 -mt-2.5"
          onPress={() => onOpenSheet('menu')}
        />
      </View>
      {isActive && <SeatSummary event={event} />}
      {/* The key keeps a recycled card from showing another event’s request. */}
      <NextActions
        key={event.id}
        event={event}
        phase={phase}
        onDuplicate={() => onOpenSheet('duplicate')}
      />
    </Card>
  );
}

function UndatedTile(): ReactElement {
  return (
    <View className="h-14 w-[52px] items-center justify-center rounded-control bg-field">
      <Icon icon={NotePencilIcon} size="large" tone="secondary" />
    </View>
  );
}
