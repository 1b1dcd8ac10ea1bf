import { useMemo } from 'react';

import type { Venue } from '@/api/venues';
import { createVenueSearch } from '@/lib/venueSearch';

export function useVenueSearch(venues: readonly Venue[], query: string): Venue[] {
  const searchVenues = useMemo(() => createVenueSearch(venues), [venues]);
  return useMemo(() => searchVenues(query), [searchVenues, query]);
}
