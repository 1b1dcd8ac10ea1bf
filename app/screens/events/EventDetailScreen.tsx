import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactElement } from 'react';

import { ApiError } from '@/api/ApiError';
import { useEventQuery } from '@/api/events';
import { useLatestEvent } from '@/api/useLatestEvent';
import { EventDetailContent } from '@/components/eventDetail/EventDetailContent';
import { EmptyPage } from '@/components/feedback/EmptyPage';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

function EventSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-4 px-page">
      <SkeletonBlock className="h-28 w-full" />
      <SkeletonBlock className="h-3 w-1/4" />
      <SkeletonBlock className="h-7 w-4/5" />
      <SkeletonBlock className="h-36 w-full" />
      <SkeletonBlock className="h-4 w-full" />
      <SkeletonBlock className="h-4 w-2/3" />
    </Skeleton>
  );
}

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const { eventId } = route.params;
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const detailQuery = useEventQuery(eventId);
  const event = useLatestEvent(eventId, detailQuery);
  useRefetchOnFocus(detailQuery.refetch);
  const isNotFound = detailQuery.error instanceof ApiError && detailQuery.error.status === 404;

  if (event && !isNotFound) {
    return (
      <Screen isEdgeToEdge>
        <EventDetailContent key={eventId} event={event} detailQuery={detailQuery} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Event" onBack={navigation.goBack} />
      {isNotFound ? (
        <EmptyPage
          icon={CalendarXIcon}
          title="Event not found"
          message="It may have been removed, or it isn’t open to you."
          action={{ label: 'Browse events', onPress: () => openTab({ screen: 'Events' }) }}
        />
      ) : (
        <QueryFallback
          query={detailQuery}
          skeleton={<EventSkeleton />}
          errorTitle="Couldn’t load this event"
        />
      )}
    </Screen>
  );
}
