import type { Venue } from '@/api/venues';
import { getVenueCoordinate } from '@/lib/map/coordinates';

import type { MapSelection } from './useMapSelection';
import type { MapFocus } from './useVenueMarkers';

/** Returns the selected venues and the position of their pin, or `null` if there are none. */
export function findMapFocus(
  selection: MapSelection | null,
  venues: readonly Venue[],
): MapFocus | null {
  if (selection?.kind === 'rooms') {
    const { coordinate, venueIds } = selection;
    return { coordinate, venues: venues.filter(({ id }) => venueIds.has(id)) };
  }
  const venue = selection?.kind === 'venue' && venues.find(({ id }) => id === selection.venueId);
  return venue ? { coordinate: getVenueCoordinate(venue), venues: [venue] } : null;
}
