import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { useRegistrationsQuery } from '@/api/registrations';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { DataList } from '@/components/layout/DataList';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';
import { RegistrationCard } from '@/components/registration/RegistrationCard';
import { partitionRegistrations } from '@/lib/registrationSchedule';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

const EMPTY_STATES = {
  upcoming: {
    icon: TicketIcon,
    title: 'Nothing booked yet',
    message: 'Register for an event and your ticket will be here.',
  },
  past: {
    icon: ClockCounterClockwiseIcon,
    title: 'No past events',
    message: 'Events you’ve been to will be listed here.',
  },
};

export function MyEventsScreen(): ReactElement {
  const user = useCurrentUser();
  const openTab = useOpenTab();
  const isLargeText = useIsLargeText();
  const query = useRegistrationsQuery();
  useRefetchOnFocus(query.refetch);
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  const registrations = partitionRegistrations(query.data ?? [], useCurrentTime());
  return (
    <Screen>
      <PageHeader overline={isLargeText ? undefined : user.name} title="My events" />
      <SegmentedControl
        className="mx-page mb-1"
        value={period}
        onChange={setPeriod}
        segments={[
          {
            value: 'upcoming',
            label: 'Upcoming',
            count: query.data && registrations.upcoming.length,
          },
          { value: 'past', label: 'Past', count: query.data && registrations.past.length },
        ]}
      />
      <QueryState query={query} errorTitle="Couldn’t load your events">
        {() => (
          <DataList
            key={period}
            data={registrations[period]}
            keyExtractor={(registration) => registration.id}
            renderItem={({ item }) => (
              <RegistrationCard registration={item} isPast={period === 'past'} />
            )}
            onRefresh={query.refetch}
            ListHeaderComponent={<RefreshFailureNotice query={query} className="mb-3" />}
            ListEmptyComponent={
              <EmptyState
                {...EMPTY_STATES[period]}
                action={{ label: 'Browse events', onPress: () => openTab({ screen: 'Events' }) }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
