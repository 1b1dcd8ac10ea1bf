import { useState, type ReactElement } from 'react';

import { useVenuesQuery } from '@/api/venues';
import { Button } from '@/components/buttons/Button';
import { StatusPill } from '@/components/feedback/StatusPill';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { formatCount } from '@/lib/formatCount';
import { joinDetails } from '@/lib/joinDetails';
import { formatTimeSpan } from '@/lib/organize/clockTime';
import type { SessionForm } from '@/lib/organize/eventForm';

const ROW_PAGE_SIZE = 20;

export interface SessionRowsProps {
  sessions: SessionForm[];
  takenSeatCounts: ReadonlyMap<string, number>;
  onEdit: (session: SessionForm) => void;
}

export function SessionRows({ sessions, takenSeatCounts, onEdit }: SessionRowsProps): ReactElement {
  const { data: venues } = useVenuesQuery();
  const [rowCount, setRowCount] = useState(ROW_PAGE_SIZE);

  function renderSession(session: SessionForm): ReactElement {
    const takenSeatCount = takenSeatCounts.get(session.id) ?? 0;
    const venueName = venues?.find(({ id }) => id === session.venueId)?.name;
    const seats = session.capacity.trim() && formatCount(Number(session.capacity), 'seat');
    const time = formatTimeSpan(session);
    // A host's slots share one title, so their times tell them apart.
    const isSlot = session.hostName.trim() !== '';
    return (
      <ListRow
        key={session.id}
        title={isSlot ? time : session.title}
        subtitle={joinDetails(isSlot ? session.title : time, venueName, seats)}
        detail={
          takenSeatCount > 0 && <StatusPill label={`${takenSeatCount} booked`} tone="success" />
        }
        onPress={() => onEdit(session)}
      />
    );
  }

  return (
    <>
      <ListGroup>{sessions.slice(0, rowCount).map(renderSession)}</ListGroup>
      {sessions.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          size="medium"
          onPress={() => setRowCount(rowCount + ROW_PAGE_SIZE)}
        />
      )}
    </>
  );
}
