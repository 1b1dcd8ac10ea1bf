import { useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';

import { searchAttendees, type Attendee } from './attendance';
import { AttendeeRow } from './AttendeeRow';

// About what fits above the keyboard. Drawing rows, not matching them, is what a keystroke costs.
const TOP_MATCH_COUNT = 6;

interface AttendeeListProps {
  attendees: Attendee[];
  searchQuery: string;
  /** Shows only the first rows before anything is typed, too. */
  isLookup?: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onCheckIn?: (attendee: Attendee) => void;
  onPress?: (attendee: Attendee) => void;
}

export function AttendeeList({
  attendees,
  searchQuery,
  isLookup = false,
  header,
  emptyState,
  onRefresh,
  onCheckIn,
  onPress,
}: AttendeeListProps): ReactElement {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const isCollapsed = (isLookup || searchQuery !== '') && searchQuery !== expandedQuery;
  const matches = searchAttendees(attendees, searchQuery);
  const rows = isCollapsed ? matches.slice(0, TOP_MATCH_COUNT) : matches;

  return (
    <DataList
      data={rows}
      keyExtractor={(attendee) => attendee.id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} rowCount={rows.length}>
          <AttendeeRow attendee={item} onCheckIn={onCheckIn} onPress={onPress} />
        </ListGroupItem>
      )}
      hasRowGap={false}
      ListHeaderComponent={header}
      ListFooterComponent={
        matches.length > rows.length ? (
          <Button
            label={`Show all ${matches.length}`}
            variant="text"
            size="medium"
            onPress={() => setExpandedQuery(searchQuery)}
          />
        ) : null
      }
      ListEmptyComponent={emptyState}
      onRefresh={onRefresh}
    />
  );
}
