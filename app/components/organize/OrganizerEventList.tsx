import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactElement } from 'react';

import { useEventsQuery, type EventSummary } from '@/api/events';
import { useEventListQuery } from '@/api/organizerQueries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { DataList } from '@/components/layout/DataList';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

import type { EventSheetName } from './EventSheets';
import { OrganizerEventCard } from './OrganizerEventCard';
import { UnsavedChanges } from './UnsavedChanges';

export type OrganizerView = 'upcoming' | 'drafts' | 'past';

const EMPTY_STATES = {
  upcoming: {
    icon: CalendarPlusIcon,
    title: 'Nothing planned yet',
    message: 'Events that your school publishes appear here, ready for check-in.',
  },
  drafts: {
    icon: NotePencilIcon,
    title: 'No drafts',
    message: 'A draft is seen only by staff until you publish it.',
  },
  past: {
    icon: ClockCounterClockwiseIcon,
    title: 'No past events',
    message: 'Ended and cancelled events appear here, with their attendees.',
  },
};

interface OrganizerEventListProps {
  view: OrganizerView;
  onOpenSheet: (event: EventSummary, sheetName: EventSheetName) => void;
  onRefresh: () => void;
}

interface QueriedListProps extends OrganizerEventListProps {
  query: UseQueryResult<EventSummary[]> | UseInfiniteQueryResult<EventSummary[]>;
}

function QueriedList({ view, query, onOpenSheet, onRefresh }: QueriedListProps): ReactElement {
  const navigation = useNavigation();
  useRefetchOnFocus(query.refetch);
  const createAction = {
    label: 'Create an event',
    onPress: () => navigation.navigate('EventEditor'),
  };
  return (
    <QueryState query={query} errorTitle="Couldn’t load your events">
      {(events) => (
        <DataList
          data={events}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <OrganizerEventCard
              event={item}
              onOpenSheet={(sheetName) => onOpenSheet(item, sheetName)}
            />
          )}
          pagination={'fetchNextPage' in query ? query : undefined}
          onRefresh={() => {
            onRefresh();
            return query.refetch();
          }}
          ListHeaderComponent={UnsavedChanges}
          ListEmptyComponent={
            <EmptyState
              {...EMPTY_STATES[view]}
              action={view === 'past' ? undefined : createAction}
            />
          }
        />
      )}
    </QueryState>
  );
}

function UpcomingList(props: OrganizerEventListProps): ReactElement {
  return <QueriedList {...props} query={useEventsQuery()} />;
}

function PagedList(props: OrganizerEventListProps & { view: 'drafts' | 'past' }): ReactElement {
  return <QueriedList {...props} query={useEventListQuery(props.view)} />;
}

/** Upcoming events share the Events tab's complete offline copy, so the scanner opens without signal. */
export function OrganizerEventList({ view, ...props }: OrganizerEventListProps): ReactElement {
  return view === 'upcoming' ? (
    <UpcomingList {...props} view={view} />
  ) : (
    <PagedList key={view} {...props} view={view} />
  );
}
