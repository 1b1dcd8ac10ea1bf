import { getLongitudeScale } from './coordinates';
import type { Bounds, Region } from './regions';

/** The server's limit. */
const MAX_PLAN_SPAN_DEGREES = 0.1;

export interface BoundsProblem {
  edge: 'south' | 'east';
  message: string;
}

export function findBoundsProblem({ north, south, east, west }: Bounds): BoundsProblem | null {
  const distanceMessage = 'This is too far from the top-left corner for a campus.';
  if (south >= north) return { edge: 'south', message: 'Must be south of the top-left corner.' };
  if (east <= west) return { edge: 'east', message: 'Must be east of the top-left corner.' };
  if (north - south > MAX_PLAN_SPAN_DEGREES) return { edge: 'south', message: distanceMessage };
  if (east - west > MAX_PLAN_SPAN_DEGREES) return { edge: 'east', message: distanceMessage };
  return null;
}

/** Returns the smallest bounds that cover `region` without distorting the image. */
export function suggestPlanBounds(
  region: Region,
  image: { width: number; height: number },
): Bounds {
  const spanRatio = image.width / image.height / getLongitudeScale(region.latitude);
  const latitudeSpan = Math.max(region.latitudeDelta, region.longitudeDelta / spanRatio);
  const longitudeSpan = latitudeSpan * spanRatio;
  return {
    north: region.latitude + latitudeSpan / 2,
    south: region.latitude - latitudeSpan / 2,
    east: region.longitude + longitudeSpan / 2,
    west: region.longitude - longitudeSpan / 2,
  };
}
