import Supercluster from 'supercluster';

import { getVenueCoordinate, type Coordinate } from './coordinates';
import { getZoom, TILE_SIZE_POINTS, type Region } from './regions';

const CLUSTER_RADIUS_POINTS = 56;
/** The closest zoom that Apple Maps and Google Maps reach everywhere. */
const MAX_CLUSTER_ZOOM = 19;

interface LocatedVenue {
  id: string;
  lat: number;
  lng: number;
}

/** What one marker stands for: a venue, the rooms on one coordinate, or a cluster of those. */
export interface VenueGroup<Venue> {
  id: string;
  coordinate: Coordinate;
  venues: Venue[];
  /** The zoom that splits the group, or `null` if no zoom does. */
  expansionZoom: number | null;
}

/** Indexes `venues` and returns a function that lists the groups in and around a region. */
export function createVenueClusterer<Venue extends LocatedVenue>(
  venues: readonly Venue[],
): (region: Region, widthPoints: number) => VenueGroup<Venue>[] {
  const index = new Supercluster<VenueGroup<Venue>>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(groupByCoordinate(venues).map(createPointFeature));

  function describeCluster(clusterId: number, position: number[]): VenueGroup<Venue> {
    const [longitude = 0, latitude = 0] = position;
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      id: `cluster:${clusterId}`,
      coordinate: { latitude, longitude },
      venues: index.getLeaves(clusterId, Infinity).flatMap((leaf) => leaf.properties.venues),
      expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom,
    };
  }

  return (region, widthPoints) =>
    index
      .getClusters(getSurroundingBox(region), Math.round(getZoom(region, widthPoints)))
      .map(({ properties, geometry }) =>
        'cluster_id' in properties
          ? describeCluster(properties.cluster_id, geometry.coordinates)
          : properties,
      );
}

function groupByCoordinate<Venue extends LocatedVenue>(
  venues: readonly Venue[],
): VenueGroup<Venue>[] {
  const groupsById = new Map<string, VenueGroup<Venue>>();
  for (const venue of venues) {
    const id = `${venue.lat},${venue.lng}`;
    const group = groupsById.get(id) ?? {
      id,
      coordinate: getVenueCoordinate(venue),
      venues: [],
      expansionZoom: null,
    };
    group.venues.push(venue);
    groupsById.set(id, group);
  }
  return [...groupsById.values()];
}

function createPointFeature<Venue>(
  group: VenueGroup<Venue>,
): Supercluster.PointFeature<VenueGroup<Venue>> {
  const { latitude, longitude } = group.coordinate;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [longitude, latitude] },
    properties: group,
  };
}

/** Covers twice the region's longer span, so that markers are in place before a pan reveals them. */
function getSurroundingBox(region: Region): [number, number, number, number] {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const latitudeMargin = Math.max(latitudeDelta, longitudeDelta);
  return [
    longitude - longitudeDelta,
    latitude - latitudeMargin,
    longitude + longitudeDelta,
    latitude + latitudeMargin,
  ];
}
