import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/online';
import { useTimeZone } from '@/api/useTimeZone';
import { useVenueScheduleQuery, type VenueScheduleEntry } from '@/api/venues';
import { EventRow } from '@/components/event/EventRow';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Text } from '@/components/text/Text';
import { joinDetails } from '@/lib/joinDetails';
import { addDaysToDateKey, getDateKey, getZoneLabel } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

function formatEntryTitle({ event, sessionTitles }: VenueScheduleEntry): string {
  const sessionTexts =
    sessionTitles.length > 1 ? [`${sessionTitles.length} sessions`] : sessionTitles;
  return joinDetails(event.title, ...sessionTexts);
}

export function VenueEventsToday({ venueId }: { venueId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useVenueScheduleQuery();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const today = getDateKey(nowMs, timeZone);
  // A response covers the day of its request and the next one.
  const coversToday = addDaysToDateKey(getDateKey(query.dataUpdatedAt, timeZone), 1) >= today;

  function renderEntries(schedule: VenueScheduleEntry[]): ReactNode {
    const entries = schedule
      .filter((entry) => entry.venueId === venueId && getDateKey(entry.startAt, timeZone) === today)
      .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
    if (entries.length === 0) return <Text tone="secondary">No events here today.</Text>;
    return entries.map((entry) => (
      <EventRow
        key={entry.event.id}
        event={{
          ...entry.event,
          title: formatEntryTitle(entry),
          startAt: entry.startAt,
          endAt: entry.endAt,
        }}
        onPress={() => navigation.navigate('EventDetail', { eventId: entry.event.id })}
      />
    ));
  }

  function renderContent(): ReactNode {
    if (query.data && coversToday) return renderEntries(query.data);
    if (!isOnline) return <Text tone="secondary">Connect to see today’s events.</Text>;
    if (query.isFetching) {
      return (
        <Skeleton>
          <SkeletonBlock className="h-[74px]" />
        </Skeleton>
      );
    }
    return (
      <Notice
        tone="danger"
        message="Couldn’t load today’s events."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="eyebrow" tone="primary">
        {joinDetails('Here today', getZoneLabel(nowMs, timeZone))}
      </Text>
      {renderContent()}
    </View>
  );
}
