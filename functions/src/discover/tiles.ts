import {
  calculateDistanceKm,
  getGridCellCenter,
  KM_PER_DEGREE,
  type Coordinates,
  type CourtPin,
} from '@jabstep/shared';
import { omit, range, sortBy, uniq } from 'es-toolkit';
import { geohashForLocation, wrapLongitude } from 'geofire-common';
import { getCollection, readDocumentsById } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';

const TILE_GEOHASH_LENGTH = 4;
// A geohash of length 4 has 10 bits per axis.
const TILE_HEIGHT_DEGREES = 180 / 2 ** 10;
const TILE_WIDTH_DEGREES = 360 / 2 ** 10;

/**
 * The spatial index of one geohash area, at most 39 × 20 km. A few tiles tell exactly where all
 * nearby courts and players are, so a page reads only the documents that are next by distance.
 */
export interface Tile {
  id: string;
  /** The number of players in each occupied grid cell, by cell id. */
  playerCounts: Record<string, number>;
  courts: CourtPin[];
}

export const tiles = getCollection<Tile>('tiles');

export function getTileId({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng], TILE_GEOHASH_LENGTH);
}

/** Samples `center ± span` at both ends and at least once per `step`. */
function sampleInterval(center: number, span: number, step: number): number[] {
  const stepCount = Math.ceil((2 * span) / step);
  return [...range(stepCount).map((index) => center - span + index * step), center + span];
}

/** Lists the tiles that overlap the bounding box of the circle. */
export function listTileIds(center: Coordinates, radiusKm: number): string[] {
  const latitudeSpan = radiusKm / KM_PER_DEGREE;
  const polewardLatitude = Math.abs(center.lat) + latitudeSpan;
  const longitudeSpan = latitudeSpan / Math.cos((polewardLatitude * Math.PI) / 180);
  const latitudes = sampleInterval(center.lat, latitudeSpan, TILE_HEIGHT_DEGREES);
  const longitudes = sampleInterval(center.lng, longitudeSpan, TILE_WIDTH_DEGREES);
  return uniq(
    latitudes.flatMap((lat) =>
      longitudes.map((lng) => getTileId({ lat, lng: wrapLongitude(lng) })),
    ),
  );
}

export async function readTiles(center: Coordinates, radiusKm: number): Promise<Tile[]> {
  return [...(await readDocumentsById(tiles, listTileIds(center, radiusKm))).values()];
}

/** Keeps the points within `radiusKm` of `center`, ordered by distance and then by id. */
export function sortByDistance<Point extends Coordinates & { id: string }>(
  points: Point[],
  center: Coordinates,
  radiusKm: number,
): (Point & { distanceKm: number })[] {
  const measuredPoints = points.map((point) => ({
    ...point,
    distanceKm: calculateDistanceKm(center, point),
  }));
  return sortBy(
    measuredPoints.filter(({ distanceKm }) => distanceKm <= radiusKm),
    ['distanceKm', 'id'],
  );
}

async function lockTile(transaction: Transaction, location: Coordinates): Promise<Tile> {
  const reference = tiles.doc(getTileId(location));
  if (!(await transaction.get(reference)))
    transaction.set(reference, { playerCounts: {}, courts: [] });
  return transaction.getExisting(reference);
}

export async function adjustPlayerCount(
  transaction: Transaction,
  cellId: string,
  delta: number,
): Promise<void> {
  const tile = await lockTile(transaction, getGridCellCenter(cellId));
  const count = (tile.playerCounts[cellId] ?? 0) + delta;
  const playerCounts =
    count > 0 ? { ...tile.playerCounts, [cellId]: count } : omit(tile.playerCounts, [cellId]);
  transaction.update(tiles.doc(tile.id), { playerCounts });
}

export async function addCourtPin(
  transaction: Transaction,
  { id, lat, lng }: CourtPin,
): Promise<void> {
  const tile = await lockTile(transaction, { lat, lng });
  transaction.update(tiles.doc(tile.id), { courts: [...tile.courts, { id, lat, lng }] });
}

export async function removeCourtPin(transaction: Transaction, court: CourtPin): Promise<void> {
  const tile = await lockTile(transaction, court);
  transaction.update(tiles.doc(tile.id), {
    courts: tile.courts.filter(({ id }) => id !== court.id),
  });
}

export function listCourtPins(nearbyTiles: Tile[], center: Coordinates, radiusKm: number) {
  return sortByDistance(
    nearbyTiles.flatMap((tile) => tile.courts),
    center,
    radiusKm,
  );
}
