import { useState, type ReactElement } from 'react';

import { useVenuesQuery } from '@/api/venues';
import { Button } from '@/components/buttons/Button';
import { StatusPill } from '@/components/feedback/StatusPill';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { formatTimeSpan } from '@/lib/organize/clockTime';
import type { SessionForm } from '@/lib/organize/eventForm';
import { formatCount } from '@/lib/organize/formatCount';

const ROW_PAGE_SIZE = 20;

export interface SessionRowsProps {
  sessions: SessionForm[];
  takenSeatCounts: ReadonlyMap<string, number>;
  onEdit: (session: SessionForm) => void;
}

export function SessionRows({ sessions, takenSeatCounts, onEdit }: SessionRowsProps): ReactElement {
  const { data: venues } = useVenuesQuery();
  const [rowCount, setRowCount] = useState(ROW_PAGE_SIZE);

  function describeSession(session: SessionForm): string {
    const venueName = venues?.find(({ id }) => id === session.venueId)?.name;
    const seats = session.capacity.trim() && formatCount(Number(session.capacity), 'seat');
    return [formatTimeSpan(session), venueName, seats].filter(Boolean).join(' · ');
  }

  return (
    <>
      <ListGroup>
        {sessions.slice(0, rowCount).map((session) => {
          const takenSeatCount = takenSeatCounts.get(session.id) ?? 0;
          return (
            <ListRow
              key={session.id}
              title={session.title}
              subtitle={describeSession(session)}
              detail={
                takenSeatCount > 0 && (
                  <StatusPill label={`${takenSeatCount} booked`} tone="success" />
                )
              }
              onPress={() => onEdit(session)}
            />
          );
        })}
      </ListGroup>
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
