import type { ReactElement } from 'react';

import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';

import type { Attendee } from './attendance';
import { AttendeeRow } from './AttendeeRow';

interface AttendeeListProps {
  attendees: Attendee[];
  header?: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onCheckIn?: (attendee: Attendee) => void;
  onPress?: (attendee: Attendee) => void;
}

export function AttendeeList({
  attendees,
  header,
  emptyState,
  onRefresh,
  onCheckIn,
  onPress,
}: AttendeeListProps): ReactElement {
  return (
    <DataList
      data={attendees}
      keyExtractor={(attendee) => attendee.id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} rowCount={attendees.length}>
          <AttendeeRow attendee={item} onCheckIn={onCheckIn} onPress={onPress} />
        </ListGroupItem>
      )}
      hasRowGap={false}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onRefresh={onRefresh}
    />
  );
}
