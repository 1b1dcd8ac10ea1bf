import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useEventQuery } from '@/api/events';
import { useRegistrationsQuery } from '@/api/registrations';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { SlotBooking } from '@/components/slots/SlotBooking';
import { useIsLargeText } from '@/theme/fontScale';

export function SlotPickerScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const eventQuery = useEventQuery(route.params.eventId);
  const registrationsQuery = useRegistrationsQuery();
  const skeleton = <ListSkeleton variant="rows" />;
  return (
    <Screen>
      <StackHeader
        title="Your times"
        subtitle={isLargeText ? undefined : eventQuery.data?.title}
        onBack={navigation.goBack}
      />
      <QueryState query={registrationsQuery} skeleton={skeleton}>
        {() => (
          <QueryState query={eventQuery} skeleton={skeleton}>
            {(event) => <SlotBooking event={event} onRefresh={eventQuery.refetch} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
