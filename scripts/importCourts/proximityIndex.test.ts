import { calculateDistanceKm } from '@jabstep/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MERGE_DISTANCE_KM, ProximityIndex } from './proximityIndex';

const offsetArbitrary = fc.integer({ min: -500, max: 500 }).map((offset) => offset / 1e6);
const clusterArbitrary = fc
  .integer({ min: -84, max: 84 })
  .chain((latitude) =>
    fc.array(
      fc.record({ lat: offsetArbitrary.map((offset) => latitude + offset), lng: offsetArbitrary }),
      { minLength: 2, maxLength: 5 },
    ),
  );

test('hasNeighbor agrees with a comparison of all pairs', () => {
  fc.assert(
    fc.property(clusterArbitrary, ([target, ...positions]) => {
      const expected = positions.some(
        (position) => calculateDistanceKm(target, position) <= MERGE_DISTANCE_KM,
      );
      expect(new ProximityIndex(positions).hasNeighbor(target)).toBe(expected);
    }),
    { numRuns: 1000 },
  );
});
