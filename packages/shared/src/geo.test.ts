import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDistanceKm, snapToGrid } from './geo';

const MICRODEGREES = 1e6;
const coordinatesArbitrary = fc.noBias(
  fc.record({
    lat: fc
      .integer({ min: -85 * MICRODEGREES, max: 85 * MICRODEGREES })
      .map((value) => value / MICRODEGREES),
    lng: fc
      .integer({ min: -180 * MICRODEGREES, max: 180 * MICRODEGREES })
      .map((value) => value / MICRODEGREES),
  }),
);

test('snapping moves a point by at most half the diagonal of a 500 m cell', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (point) => {
      expect(calculateDistanceKm(point, snapToGrid(point))).toBeLessThan(0.36);
    }),
  );
});

test('snapping on the server does not move a point that the phone snapped', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (point) => {
      expect(snapToGrid(snapToGrid(point))).toEqual(snapToGrid(point));
    }),
  );
});
