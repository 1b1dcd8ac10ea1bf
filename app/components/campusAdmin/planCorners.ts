import { formatDegrees, parseCoordinate } from '@/lib/map/coordinates';
import type { Bounds } from '@/lib/map/regions';

export type BoundsTexts = Record<keyof Bounds, string>;

export const PLAN_CORNERS = [
  { value: 'topLeft', label: 'Top left', latitudeEdge: 'north', longitudeEdge: 'west' },
  { value: 'bottomRight', label: 'Bottom right', latitudeEdge: 'south', longitudeEdge: 'east' },
] as const;

export type PlanCorner = (typeof PLAN_CORNERS)[number];

export function formatBounds(bounds: Bounds | null): BoundsTexts {
  const formatEdge = (edge: keyof Bounds): string => (bounds ? formatDegrees(bounds[edge]) : '');
  return {
    north: formatEdge('north'),
    south: formatEdge('south'),
    east: formatEdge('east'),
    west: formatEdge('west'),
  };
}

export function parseBounds({ north, south, east, west }: BoundsTexts): Bounds | null {
  const topLeft = parseCoordinate(north, west);
  const bottomRight = parseCoordinate(south, east);
  if (!topLeft || !bottomRight) return null;
  return {
    north: topLeft.latitude,
    west: topLeft.longitude,
    south: bottomRight.latitude,
    east: bottomRight.longitude,
  };
}
