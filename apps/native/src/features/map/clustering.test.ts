import { expect, test } from 'vitest';
import { createClusterIndex, listClusters } from './clustering';
import { createRegionAround } from './regions';

const CENTER = { lat: 40.7, lng: -74 };

function indexPoints(...latitudeOffsets) {
  return createClusterIndex(
    latitudeOffsets.map((offset, index) => ({
      id: `point-${index}`,
      kind: 'court',
      lat: CENTER.lat + offset,
      lng: CENTER.lng,
    })),
  );
}

test('a cluster splits in its expansion region', () => {
  const index = indexPoints(0, 0.005);
  const clusters = listClusters(index, createRegionAround(CENTER, 25));
  expect(clusters).toHaveLength(1);
  expect(listClusters(index, clusters[0].expansionRegion)).toHaveLength(2);
});

test('points at one position have no expansion region', () => {
  expect(listClusters(indexPoints(0, 0), createRegionAround(CENTER, 1))).toMatchObject([
    { expansionRegion: null },
  ]);
});
