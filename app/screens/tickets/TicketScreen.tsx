import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRegistrationsQuery } from '@/api/registrations';
import { QueryState } from '@/components/feedback/QueryState';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { MissingTicket } from '@/components/ticket/MissingTicket';
import { TicketContent } from '@/components/ticket/TicketContent';
import { isScheduledRegistration } from '@/lib/registrationSchedule';

function TicketSkeleton(): ReactElement {
  return (
    <Skeleton className="items-center gap-5 px-page">
      <SkeletonBlock className="h-32 w-full" />
      <SkeletonBlock className="h-20 w-full" />
      <SkeletonBlock className="h-56 w-56" />
      <SkeletonBlock className="h-5 w-2/5" />
    </Skeleton>
  );
}

export function TicketScreen({
  route,
}: StaticScreenProps<{ registrationId: string }>): ReactElement {
  const navigation = useNavigation();
  const query = useRegistrationsQuery();
  const registration = query.data?.find(({ id }) => id === route.params.registrationId);
  // A cached list can predate the ticket, so only a fresh one proves that there is none.
  const isResolved = registration !== undefined || (query.isSuccess && !query.isFetching);
  return (
    <Screen>
      <StackHeader title="My ticket" onBack={navigation.goBack} />
      <QueryState
        query={{ ...query, data: isResolved ? query.data : undefined }}
        skeleton={<TicketSkeleton />}
        errorTitle="Couldn’t load your ticket"
      >
        {() => (
          <ScrollContent onRefresh={query.refetch} className="gap-4 px-page pt-1">
            {registration?.ticketCode && isScheduledRegistration(registration) ? (
              <TicketContent registration={registration} ticketCode={registration.ticketCode} />
            ) : (
              <MissingTicket registration={registration} />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
