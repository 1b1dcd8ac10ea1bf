import { joinDetails } from './joinDetails';
import { formatFloor } from './map/floors';
import { createSearchMatcher, normalizeSearchText } from './search';

interface SearchableVenue {
  name: string;
  building: string;
  floor: string;
}

/** Returns "Arts Centre · Ground floor", or an empty string for an outdoor venue. */
export function formatVenueLocation({ building, floor }: SearchableVenue): string {
  return joinDetails(building, formatFloor(floor));
}

/**
 * Indexes `venues` and returns a search over name, building and floor. Matches in the name come
 * first, and an empty query matches everything. Memoize the result: indexing is the slow part.
 */
export function createVenueSearch<Venue extends SearchableVenue>(
  venues: readonly Venue[],
): (query: string) => Venue[] {
  const entries = venues.map((venue) => {
    const name = normalizeSearchText(venue.name);
    return { venue, name, text: `${name} ${normalizeSearchText(formatVenueLocation(venue))}` };
  });
  return (query) => {
    const isMatch = createSearchMatcher(query);
    const nameMatches: Venue[] = [];
    const locationMatches: Venue[] = [];
    for (const { venue, name, text } of entries) {
      if (isMatch(text)) (isMatch(name) ? nameMatches : locationMatches).push(venue);
    }
    return nameMatches.concat(locationMatches);
  };
}
