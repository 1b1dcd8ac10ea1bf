import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Venue } from '@/api/venues';
import type { MapMarker } from '@/device';
import type { Coordinate } from '@/lib/map/coordinates';
import type { Region } from '@/lib/map/regions';
import { createVenueClusterer, type VenueGroup } from '@/lib/map/venueClusters';
import { useFontScale } from '@/theme/fontScale';

import { SelectedPin, VenueGroupPin } from './MapPins';
import { formatGroupLabel } from './venueLabels';

export interface MapFocus {
  coordinate: Coordinate;
  venues: Venue[];
}

export function createSelectedMarker(
  coordinate: Coordinate,
  accessibilityLabel: string,
): MapMarker {
  return {
    id: 'selected',
    coordinate,
    accessibilityLabel,
    content: <SelectedPin />,
    appearanceKey: 'selected',
    anchor: 'bottom',
    zIndex: 1,
  };
}

/** Returns the clustered markers around `region`. The large pin replaces the marker at `focus`. */
export function useVenueMarkers(
  venues: readonly Venue[],
  region: Region,
  focus: MapFocus | null,
  onGroupPress: (group: VenueGroup<Venue>) => void,
): MapMarker[] {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const listGroups = useMemo(() => createVenueClusterer(venues), [venues]);
  const groups = useMemo(() => listGroups(region, width), [listGroups, region, width]);

  const markers = groups
    .filter(
      ({ coordinate }) =>
        coordinate.latitude !== focus?.coordinate.latitude ||
        coordinate.longitude !== focus.coordinate.longitude,
    )
    .map((group): MapMarker => ({
      id: group.id,
      coordinate: group.coordinate,
      accessibilityLabel: formatGroupLabel(group.venues),
      content: <VenueGroupPin venueCount={group.venues.length} />,
      appearanceKey: `${group.venues.length}:${fontScale}`,
      onPress: () => onGroupPress(group),
    }));
  if (!focus) return markers;
  return [
    ...markers,
    createSelectedMarker(focus.coordinate, `Selected: ${formatGroupLabel(focus.venues)}`),
  ];
}
