import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Venue } from '@/api/venues';
import { Chip } from '@/components/inputs/Chip';
import { filterBySearchQuery } from '@/lib/search';

const MAX_SUGGESTION_COUNT = 6;

interface BuildingSuggestionsProps {
  venues: readonly Venue[];
  typedBuilding: string;
  /** Receives a venue in the chosen building. */
  onSelect: (venue: Venue) => void;
}

export function BuildingSuggestions({
  venues,
  typedBuilding,
  onSelect,
}: BuildingSuggestionsProps): ReactElement | null {
  const venuesByBuilding = useMemo(
    () =>
      new Map(venues.filter(({ building }) => building).map((venue) => [venue.building, venue])),
    [venues],
  );
  const suggestions = filterBySearchQuery(
    [...venuesByBuilding.values()],
    typedBuilding,
    ({ building }) => building,
  );
  if (suggestions.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Existing buildings" className="flex-row flex-wrap gap-x-2">
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((venue) => (
        <Chip
          key={venue.building}
          label={venue.building}
          isSelected={venue.building === typedBuilding}
          onPress={() => onSelect(venue)}
        />
      ))}
    </View>
  );
}
