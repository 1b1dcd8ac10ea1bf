import type { Coordinate, MapRegion } from '@/device';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapCamera {
  center: Coordinate;
  pixelsPerLatitudeDegree: number;
}

const MIN_PIXELS_PER_DEGREE = 5;
const MAX_PIXELS_PER_DEGREE = 3_000_000;
const MAX_LATITUDE_DEGREES = 85;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** An equirectangular projection, which matches Mercator at the scale of a campus. */
function getLongitudeScale({ latitude }: Coordinate): number {
  return Math.cos((latitude * Math.PI) / 180);
}

function createCamera({ latitude, longitude }: Coordinate, scale: number): MapCamera {
  return {
    center: {
      latitude: clampValue(latitude, -MAX_LATITUDE_DEGREES, MAX_LATITUDE_DEGREES),
      longitude,
    },
    pixelsPerLatitudeDegree: clampValue(scale, MIN_PIXELS_PER_DEGREE, MAX_PIXELS_PER_DEGREE),
  };
}

export function fitRegion(region: MapRegion, { width, height }: Size): MapCamera {
  const horizontalScale = width / (region.longitudeDelta * getLongitudeScale(region));
  return createCamera(region, Math.min(height / region.latitudeDelta, horizontalScale));
}

export function getRegion(camera: MapCamera, { width, height }: Size): MapRegion {
  const { center, pixelsPerLatitudeDegree: scale } = camera;
  return {
    ...center,
    latitudeDelta: height / scale,
    longitudeDelta: width / (scale * getLongitudeScale(center)),
  };
}

/** Returns the offset of `coordinate` from the camera's centre, in pixels. */
export function projectCoordinate(camera: MapCamera, coordinate: Coordinate): Point {
  const { center, pixelsPerLatitudeDegree: scale } = camera;
  return {
    x: (coordinate.longitude - center.longitude) * scale * getLongitudeScale(center),
    y: (center.latitude - coordinate.latitude) * scale,
  };
}

export function unprojectOffset(camera: MapCamera, { x, y }: Point): Coordinate {
  const { center, pixelsPerLatitudeDegree: scale } = camera;
  return {
    latitude: center.latitude - y / scale,
    longitude: center.longitude + x / (scale * getLongitudeScale(center)),
  };
}

export function panCamera(camera: MapCamera, drag: Point): MapCamera {
  const center = unprojectOffset(camera, { x: -drag.x, y: -drag.y });
  return createCamera(center, camera.pixelsPerLatitudeDegree);
}

/** Keeps the coordinate at the offset `focus` stationary. */
export function zoomCamera(camera: MapCamera, factor: number, focus: Point): MapCamera {
  const scale = camera.pixelsPerLatitudeDegree * factor;
  return panCamera(createCamera(unprojectOffset(camera, focus), scale), focus);
}
