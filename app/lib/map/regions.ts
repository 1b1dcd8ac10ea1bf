import { getDistanceMeters, type Coordinate } from './coordinates';

export interface Region extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const WORLD_REGION: Region = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 100,
  longitudeDelta: 100,
};

export const TILE_SIZE_POINTS = 256;
const MIN_FITTED_SPAN_DEGREES = 0.002;
const CAMPUS_RADIUS_METERS = 2000;
/** Leaves room for the pins and for the buildings around them. */
const CAMPUS_MARGIN_FACTOR = 2;

/** Returns the web-map zoom level at which `region` fills `widthPoints`. */
export function getZoom(region: Region, widthPoints: number): number {
  return Math.log2((360 * widthPoints) / (TILE_SIZE_POINTS * region.longitudeDelta));
}

export function createRegion(center: Coordinate, zoom: number, widthPoints: number): Region {
  const longitudeDelta = (360 * widthPoints) / (TILE_SIZE_POINTS * 2 ** zoom);
  // A map fits both spans, so a thin region lets the width decide the zoom.
  return { ...center, longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

export function containsCoordinate(region: Region, { latitude, longitude }: Coordinate): boolean {
  return (
    Math.abs(latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(longitude - region.longitude) <= region.longitudeDelta / 2
  );
}

export function getCorners({ north, south, east, west }: Bounds): [Coordinate, Coordinate] {
  return [
    { latitude: north, longitude: west },
    { latitude: south, longitude: east },
  ];
}

/** `coordinates` must not be empty. */
export function fitCoordinates(coordinates: readonly Coordinate[], marginFactor: number): Region {
  const latitudes = coordinates.map(({ latitude }) => latitude);
  const longitudes = coordinates.map(({ longitude }) => longitude);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: Math.max((north - south) * marginFactor, MIN_FITTED_SPAN_DEGREES),
    longitudeDelta: Math.max((east - west) * marginFactor, MIN_FITTED_SPAN_DEGREES),
  };
}

/** Frames the venues around the median one, so that a distant venue does not shrink the campus. */
export function findCampusRegion(coordinates: readonly Coordinate[]): Region | null {
  const sortedCoordinates = [...coordinates].sort(
    (first, second) => first.latitude - second.latitude,
  );
  const median = sortedCoordinates[Math.floor(coordinates.length / 2)];
  if (!median) return null;
  return fitCoordinates(
    coordinates.filter(
      (coordinate) => getDistanceMeters(median, coordinate) <= CAMPUS_RADIUS_METERS,
    ),
    CAMPUS_MARGIN_FACTOR,
  );
}
