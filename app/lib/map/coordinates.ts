export interface Coordinate {
  latitude: number;
  longitude: number;
}

export type Axis = keyof Coordinate;

export const MAX_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };

const METERS_PER_LATITUDE_DEGREE = 111_195;
const DEGREE_DECIMAL_PLACES = 6;
const ARRIVAL_DISTANCE_METERS = 15;
const DEGREES_PATTERN = /^[+-]?\d+(\.\d*)?$/;

export function getVenueCoordinate({ lat, lng }: { lat: number; lng: number }): Coordinate {
  return { latitude: lat, longitude: lng };
}

/** Returns the length of a degree of longitude as a fraction of a degree of latitude. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}

/** Treats the ground as flat, which is accurate to a metre across a campus. */
export function getDistanceMeters(start: Coordinate, end: Coordinate): number {
  const longitudeScale = getLongitudeScale((start.latitude + end.latitude) / 2);
  const northDegrees = end.latitude - start.latitude;
  const eastDegrees = (end.longitude - start.longitude) * longitudeScale;
  return Math.hypot(northDegrees, eastDegrees) * METERS_PER_LATITUDE_DEGREE;
}

/** Rounds to the accuracy of a phone's position, so that the text does not flicker. */
export function formatDistance(meters: number): string {
  if (meters < ARRIVAL_DISTANCE_METERS) return 'Nearby';
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters} m away`;
  return `${(meters / 1000).toFixed(meters < 10_000 ? 1 : 0)} km away`;
}

/** Accepts a decimal point or comma. Returns `null` for other text and for a value out of range. */
export function parseDegrees(text: string, axis: Axis): number | null {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  const degrees = Number(normalizedText);
  return DEGREES_PATTERN.test(normalizedText) && Math.abs(degrees) <= MAX_DEGREES[axis]
    ? degrees
    : null;
}

export function parseCoordinate(latitudeText: string, longitudeText: string): Coordinate | null {
  const latitude = parseDegrees(latitudeText, 'latitude');
  const longitude = parseDegrees(longitudeText, 'longitude');
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** Rounds to about 10 cm. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(DEGREE_DECIMAL_PLACES)));
}
