import type { Venue } from '@/api/venues';
import { formatCount } from '@/lib/formatCount';

export function formatVenueCount(venueCount: number): string {
  return formatCount(venueCount, 'venue');
}

/** Returns the building that all `venues` are in, or an empty string. */
export function findSharedBuilding(venues: readonly Venue[]): string {
  const building = venues[0]?.building ?? '';
  return venues.every((venue) => venue.building === building) ? building : '';
}

export function formatGroupLabel(venues: readonly Venue[]): string {
  if (venues.length === 1 && venues[0]) return venues[0].name;
  return [findSharedBuilding(venues), formatVenueCount(venues.length)].filter(Boolean).join(', ');
}
