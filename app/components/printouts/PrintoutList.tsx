import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import { useEventQuery, type EventDetail } from '@/api/events';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { ListGroup } from '@/components/layout/ListGroup';

import { PrintoutRow } from './PrintoutRow';

function TicketsRow({ event }: { event: EventDetail }): ReactElement {
  const hasSeatHolders = event.seatsLeft < (event.capacity ?? 0);
  return (
    <PrintoutRow
      title="Tickets"
      subtitle={hasSeatHolders ? 'Eight to a page, ready to cut out' : 'Nobody has a seat yet'}
      icon={TicketIcon}
      isDisabled={!hasSeatHolders}
      printout={{ event, kind: 'tickets' }}
    />
  );
}

function HostScheduleGroup({ event }: { event: EventDetail }): ReactElement | null {
  const hostNames = [...new Set(event.sessions.flatMap(({ hostName }) => hostName ?? []))].sort();
  if (hostNames.length === 0) return null;
  return (
    <ListGroup title="Appointment schedules" className="pt-2">
      {hostNames.length > 1 && (
        <PrintoutRow
          title="All hosts"
          subtitle="Each host starts a new page"
          icon={UsersThreeIcon}
          printout={{ event, kind: 'schedule' }}
        />
      )}
      {hostNames.map((hostName) => (
        <PrintoutRow
          key={hostName}
          title={hostName}
          icon={UserIcon}
          printout={{ event, kind: 'schedule', hostName }}
        />
      ))}
    </ListGroup>
  );
}

export function PrintoutList({ eventId }: { eventId: string }): ReactElement {
  const eventQuery = useEventQuery(eventId);
  return (
    <QueryState query={eventQuery} skeleton={<ListSkeleton variant="rows" rowCount={2} />}>
      {(event) => (
        <>
          <ListGroup>
            <PrintoutRow
              title="Attendee list"
              subtitle="Names to tick off at the door"
              icon={ListChecksIcon}
              printout={{ event, kind: 'attendees' }}
            />
            <TicketsRow event={event} />
          </ListGroup>
          <HostScheduleGroup event={event} />
        </>
      )}
    </QueryState>
  );
}
