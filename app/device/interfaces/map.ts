import type { ReactElement, Ref } from 'react';

import type { Coordinate } from './common';

/** The centre and span, in degrees, of the map's area between `topPadding` and `bottomPadding`. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Must not handle touches itself. */
  content: ReactElement;
  /** Native maps rasterize `content`, so this must change whenever its appearance does. */
  appearanceKey: string;
  /** The point of `content` that lies on `coordinate`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
}

export interface MapOverlay {
  /** A north-up image, as returned by `FileService.cacheImage`. */
  imageUri: string;
  bounds: { north: number; south: number; east: number; west: number };
  /** From 0 to 1. Apple Maps ignores it. */
  opacity?: number;
}

export interface MapViewHandle {
  /** A `durationMs` of 0 moves without animation. */
  animateToRegion(region: MapRegion, durationMs: number): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  userPosition?: Coordinate | null;
  overlay?: MapOverlay | null;
  /** Height covered by controls. Regions are centred in the area below it. */
  topPadding?: number;
  /** Height covered by a sheet. Regions are centred in the area above it. */
  bottomPadding?: number;
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  /** Called when a gesture or an animation ends. */
  onRegionChange?: (region: MapRegion) => void;
}
