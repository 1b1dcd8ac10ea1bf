import type { ReactElement } from 'react';

import { useCampusPlanOverlay } from '@/api/campusPlan';
import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { useVenueScheduleQuery, useVenuesQuery } from '@/api/venues';

function MapQueries(): null {
  useVenuesQuery();
  useVenueScheduleQuery();
  useCampusPlanOverlay();
  return null;
}

/** Keeps the map's data on the phone, so that it works offline before its tab was ever opened. */
export function MapCacheLoader(): ReactElement | null {
  return hasFeature(useCurrentUser(), 'map') ? <MapQueries /> : null;
}
