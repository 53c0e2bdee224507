import type { Coordinates } from '@jabstep/shared';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../lib/services';

const MAX_CLUSTER_ZOOM = 20;
// In supercluster's units, where the visible map is about 512 wide.
const CLUSTER_RADIUS = 84;

export interface MapPoint extends Coordinates {
  id: string;
  kind: 'player' | 'court';
}

export interface PointCluster {
  id: string;
  location: Coordinates;
  points: MapPoint[];
  /** The region in which the cluster splits, or `null` if its points share a position. */
  expansionRegion: MapRegion | null;
}

export function createClusterIndex(points: MapPoint[]) {
  return new Supercluster<MapPoint>({ radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM }).load(
    points.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
}

/** Lists the clusters in and around `region`. A lone point is a cluster of one. */
export function listClusters(
  index: ReturnType<typeof createClusterIndex>,
  { lat, lng, latDelta, lngDelta }: MapRegion,
): PointCluster[] {
  const zoom = Math.min(MAX_CLUSTER_ZOOM, Math.round(Math.log2(360 / lngDelta)));
  return index
    .getClusters([lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta], zoom)
    .map(({ geometry, properties }) => {
      const [clusterLng, clusterLat] = geometry.coordinates as [number, number];
      const location = { lat: clusterLat, lng: clusterLng };
      if (!('cluster_id' in properties))
        return { id: properties.id, location, points: [properties], expansionRegion: null };

      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      const scale = 2 ** (zoom - expansionZoom);
      return {
        id: `${properties.cluster_id}:${properties.point_count}`,
        location,
        points: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
        expansionRegion:
          expansionZoom > MAX_CLUSTER_ZOOM
            ? null
            : { ...location, latDelta: latDelta * scale, lngDelta: lngDelta * scale },
      };
    });
}
