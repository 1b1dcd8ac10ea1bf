import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { DoorIcon } from 'phosphor-react-native/src/icons/Door';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import type { Venue } from '@/api/venues';
import { DataList } from '@/components/layout/DataList';
import { ListGroupItem } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { formatVenueLocation } from '@/lib/venueSearch';

/** Each keystroke renders the rows that are drawn ahead, so there is only one. */
const DRAW_DISTANCE_POINTS = 64;
/** FlashList lays out all of its `data` when the length changes, so it gets one page at a time. */
const PAGE_ROW_COUNT = 100;

interface VenueRowProps {
  venue: Venue;
  subtitle: string;
  onPress: (venue: Venue) => void;
}

const VenueRow = memo(function VenueRow({ venue, subtitle, onPress }: VenueRowProps): ReactElement {
  return (
    <ListRow
      icon={venue.building ? DoorIcon : MapPinIcon}
      title={venue.name}
      subtitle={subtitle}
      hasChevron={false}
      onPress={() => onPress(venue)}
    />
  );
});

interface VenueListProps extends Pick<
  FlashListProps<Venue>,
  'ListEmptyComponent' | 'ListHeaderComponent' | 'contentContainerStyle'
> {
  venues: readonly Venue[];
  /** The list returns to its first row when this changes. */
  searchQuery?: string;
  formatSubtitle?: (venue: Venue) => string;
  onVenuePress: (venue: Venue) => void;
  onRefresh?: () => Promise<unknown>;
}

export function VenueList({
  venues,
  searchQuery,
  formatSubtitle = formatVenueLocation,
  onVenuePress,
  ...listProps
}: VenueListProps): ReactElement {
  const listRef = useRef<FlashListRef<Venue>>(null);
  const [paging, setPaging] = useState({ searchQuery, rowCount: PAGE_ROW_COUNT });
  const maxRowCount = paging.searchQuery === searchQuery ? paging.rowCount : PAGE_ROW_COUNT;
  const rowCount = Math.min(venues.length, maxRowCount);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchQuery]);

  const renderVenue = useCallback(
    ({ item: venue, index }: { item: Venue; index: number }) => (
      <ListGroupItem index={index} rowCount={rowCount}>
        <VenueRow venue={venue} subtitle={formatSubtitle(venue)} onPress={onVenuePress} />
      </ListGroupItem>
    ),
    [rowCount, formatSubtitle, onVenuePress],
  );

  function addPage(): void {
    if (rowCount < venues.length) setPaging({ searchQuery, rowCount: rowCount + PAGE_ROW_COUNT });
  }

  return (
    <DataList
      ref={listRef}
      data={venues.slice(0, rowCount)}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      hasRowGap={false}
      drawDistance={DRAW_DISTANCE_POINTS}
      renderItem={renderVenue}
      {...listProps}
    />
  );
}
