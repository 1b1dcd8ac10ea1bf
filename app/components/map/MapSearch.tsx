import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Venue } from '@/api/venues';
import { SearchField } from '@/components/inputs/SearchField';
import { useEdgeToEdgeTopInset } from '@/components/layout/Screen';

import { SearchResultsPanel } from './SearchResultsPanel';
import type { MapSelection } from './useMapSelection';
import { useVenueSearch } from './useVenueSearch';

interface MapSearchProps {
  venues: readonly Venue[];
  selection: MapSelection | null;
  onSelectionChange: (selection: MapSelection | null) => void;
  /** Receives the height that the search field covers, in points. */
  onHeightChange: (height: number) => void;
}

/** Owns the query, so that a keystroke renders neither the map nor the keyboard animation. */
function SearchContent({
  venues,
  selection,
  onSelectionChange,
  onHeightChange,
}: MapSearchProps): ReactElement {
  const topInset = useEdgeToEdgeTopInset();
  const [query, setQuery] = useState('');
  const results = useVenueSearch(venues, query);
  const isOpen = selection?.kind === 'search';
  if (!selection && query !== '') setQuery('');

  const selectVenue = useCallback(
    (venue: Venue) => onSelectionChange({ kind: 'venue', venueId: venue.id }),
    [onSelectionChange],
  );

  function openResults(): void {
    if (!isOpen) onSelectionChange({ kind: 'search' });
  }

  function changeQuery(nextQuery: string): void {
    openResults();
    setQuery(nextQuery);
  }

  function reportHeight({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > 0) onHeightChange(nativeEvent.layout.height);
  }

  return (
    <>
      <View pointerEvents="box-none" style={{ paddingTop: topInset }} onLayout={reportHeight}>
        <SearchField
          isFloating
          label="Search rooms, halls and buildings"
          className="mx-page my-3"
          value={query}
          onChangeText={changeQuery}
          onFocus={openResults}
        />
      </View>
      {isOpen && (
        <SearchResultsPanel
          query={query}
          results={results}
          onVenuePress={selectVenue}
          onClose={() => onSelectionChange(null)}
        />
      )}
    </>
  );
}

export function MapSearch(props: MapSearchProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <SearchContent {...props} />
    </KeyboardAvoidingView>
  );
}
