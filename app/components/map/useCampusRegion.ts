import { useMemo } from 'react';

import { useCampusPlanQuery } from '@/api/campusPlan';
import type { Venue } from '@/api/venues';
import { getVenueCoordinate } from '@/lib/map/coordinates';
import { findCampusRegion, fitCoordinates, getCorners, type Region } from '@/lib/map/regions';

/** Frames the venues, or else the plan. Returns `null` for a school that has neither. */
export function useCampusRegion(venues: readonly Venue[] | undefined): Region | null {
  const planBounds = useCampusPlanQuery().data?.bounds;
  return useMemo(() => {
    if (venues?.length) return findCampusRegion(venues.map(getVenueCoordinate));
    return planBounds ? fitCoordinates(getCorners(planBounds), 1) : null;
  }, [venues, planBounds]);
}
