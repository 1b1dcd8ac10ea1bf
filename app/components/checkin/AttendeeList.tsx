import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';

import { searchAttendees, type Attendee } from './attendance';
import { AttendeeRow } from './AttendeeRow';

// About what fits above the keyboard. Drawing rows, not matching them, is what a keystroke costs.
const TOP_MATCH_COUNT = 6;

interface AttendeeListProps {
  attendees: Attendee[];
  /** Null lists everyone. A search, even an empty one, lists its first matches. */
  searchQuery: string | null;
  header?: ReactElement;
  /** Follows the last match. */
  footer?: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onCheckIn?: (attendee: Attendee) => void;
  onPress?: (attendee: Attendee) => void;
}

export function AttendeeList({
  attendees,
  searchQuery,
  header,
  footer,
  emptyState,
  onRefresh,
  onCheckIn,
  onPress,
}: AttendeeListProps): ReactElement {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<Attendee>>(null);
  const isSearching = searchQuery !== null;
  const isCollapsed = isSearching && searchQuery !== expandedQuery;
  const matches = searchAttendees(attendees, searchQuery ?? '');
  const rows = isCollapsed ? matches.slice(0, TOP_MATCH_COUNT) : matches;

  // The header shrinks when a search starts, which would scroll its field out of view.
  useEffect(() => {
    if (isSearching) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSearching]);

  return (
    <DataList
      ref={listRef}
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
        ) : rows.length > 0 ? (
          footer
        ) : null
      }
      ListEmptyComponent={emptyState}
      onRefresh={onRefresh}
    />
  );
}
