import { calculateDistanceKm, KM_PER_DEGREE, type Coordinates } from '@jabstep/shared';

export const MERGE_DISTANCE_KM = 0.03;

function getBandIndex({ lat }: Coordinates): number {
  return Math.floor((lat * KM_PER_DEGREE) / MERGE_DISTANCE_KM);
}

/** Buckets positions into latitude bands `MERGE_DISTANCE_KM` tall, so a lookup scans three. */
export class ProximityIndex {
  private readonly positionsByBand = new Map<number, Coordinates[]>();

  constructor(positions: Coordinates[] = []) {
    for (const position of positions) this.addPosition(position);
  }

  addPosition(position: Coordinates): void {
    const bandIndex = getBandIndex(position);
    const band = this.positionsByBand.get(bandIndex) ?? [];
    band.push(position);
    this.positionsByBand.set(bandIndex, band);
  }

  /** Whether an indexed position is within `MERGE_DISTANCE_KM` of `position`. */
  hasNeighbor(position: Coordinates): boolean {
    return [-1, 0, 1].some((offset) =>
      this.positionsByBand
        .get(getBandIndex(position) + offset)
        ?.some((neighbor) => calculateDistanceKm(position, neighbor) <= MERGE_DISTANCE_KM),
    );
  }
}
