import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { useEventsQuery } from '@/api/events';
import { useRegistrationsQuery } from '@/api/registrations';
import { DayHeading } from '@/components/event/DayHeading';
import { EmptyEventList } from '@/components/event/EmptyEventList';
import { EventCard } from '@/components/event/EventCard';
import { EventFilterBar } from '@/components/event/EventFilterBar';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { DataList } from '@/components/layout/DataList';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import type { EventFilters, ScheduledEvent } from '@/lib/eventFilters';
import { getDateKey } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const { school } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const [filters, setFilters] = useState<EventFilters>({});
  const eventsQuery = useEventsQuery(filters);
  const { refetch: refetchRegistrations } = useRegistrationsQuery();
  const listRef = useRef<FlashListRef<ScheduledEvent>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(eventsQuery.refetch);
  const events = eventsQuery.data ?? [];

  function applyFilters(nextFilters: EventFilters): void {
    setFilters(nextFilters);
    if (!isLargeText) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function isFirstOfDay(event: ScheduledEvent, index: number): boolean {
    const previous = events[index - 1];
    return (
      !previous ||
      getDateKey(previous.startAt, school.timezone) !== getDateKey(event.startAt, school.timezone)
    );
  }

  // At large font scales the header would leave no room for the list, so it scrolls with it.
  const header = (
    <>
      <PageHeader overline={school.name} title="Events" action={<NotificationBell />} />
      <EventFilterBar filters={filters} onChange={applyFilters} />
    </>
  );
  return (
    <Screen>
      {!isLargeText && header}
      <DataList
        ref={listRef}
        data={events}
        keyExtractor={(event) => event.id}
        onRefresh={() => Promise.all([eventsQuery.refetch(), refetchRegistrations()])}
        contentContainerStyle={{ paddingHorizontal: 0, paddingTop: 0 }}
        renderItem={({ item: event, index }) => (
          <View className="px-page">
            {isFirstOfDay(event, index) && <DayHeading instant={event.startAt} />}
            <EventCard
              event={event}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            />
          </View>
        )}
        ListHeaderComponent={
          <>
            {isLargeText && header}
            <RefreshFailureNotice query={eventsQuery} className="mx-page my-2" />
          </>
        }
        ListEmptyComponent={
          <QueryState query={eventsQuery} errorTitle="Couldn’t load events">
            {() => (
              <EmptyEventList
                isFiltered={Object.values(filters).some(Boolean)}
                onClearFilters={() => applyFilters({})}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
