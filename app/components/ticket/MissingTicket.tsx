import { useNavigation } from '@react-navigation/native';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { ReactElement } from 'react';

import type { Registration } from '@/api/registrations';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { formatWaitlistPosition } from '@/lib/seatLabels';

/** Says why a registration, or an unknown ID, has no ticket. */
export function MissingTicket({ registration }: { registration?: Registration }): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  if (!registration) {
    return (
      <EmptyState
        icon={TicketIcon}
        title="Ticket not found"
        message="It may belong to another account."
        action={{ label: 'Go to My events', onPress: () => openTab({ screen: 'MyEvents' }) }}
      />
    );
  }
  const { event, waitlistPosition } = registration;
  const action = {
    label: 'View event',
    onPress: () => navigation.navigate('EventDetail', { eventId: event.id }, { pop: true }),
  };
  if (waitlistPosition !== null) {
    return (
      <EmptyState
        icon={HourglassIcon}
        tone="warning"
        title={`You’re ${formatWaitlistPosition(waitlistPosition)}`}
        message={`Your ticket for ${event.title} appears here if a seat opens.`}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={TicketIcon}
      tone="danger"
      title="This ticket is no longer valid"
      message={
        event.status === 'cancelled'
          ? `${event.title} was cancelled.`
          : `Your registration for ${event.title} was cancelled.`
      }
      action={action}
    />
  );
}
