import { useCallback, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewHandle } from '@/device';
import type { Coordinate } from '@/lib/map/coordinates';
import { createRegion, getZoom, type Region } from '@/lib/map/regions';
import { DURATIONS_MS } from '@/theme/motion';

/** Shows a building and its neighbours. */
const FOCUS_ZOOM = 17;

export interface MapCamera {
  /** The region of the last finished move. */
  region: Region;
  /** Pass it to the map's `onRegionChange`. */
  recordRegion: (region: Region) => void;
  showRegion: (region: Region) => void;
  /** Centres `coordinate`, and zooms in to `minZoom` if the map is further out. */
  focusCoordinate: (coordinate: Coordinate, minZoom?: number) => void;
}

export function useMapCamera(initialRegion: Region): [RefObject<MapViewHandle | null>, MapCamera] {
  const mapRef = useRef<MapViewHandle>(null);
  const [region, recordRegion] = useState(initialRegion);
  const { width } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : DURATIONS_MS.slow;

  const showRegion = useCallback(
    (nextRegion: Region) => mapRef.current?.animateToRegion(nextRegion, durationMs),
    [durationMs],
  );

  function focusCoordinate(coordinate: Coordinate, minZoom = FOCUS_ZOOM): void {
    showRegion(createRegion(coordinate, Math.max(getZoom(region, width), minZoom), width));
  }

  return [mapRef, { region, recordRegion, showRegion, focusCoordinate }];
}
