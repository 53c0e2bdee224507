import { KM_PER_DEGREE, type Coordinates } from '@jabstep/shared';
import type { MapRegion } from '../../lib/services';

const REGION_MARGIN = 1.1;

/** The region that just contains the circle. */
export function createRegionAround({ lat, lng }: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2 * REGION_MARGIN * radiusKm) / KM_PER_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}
