import { chunk, sortBy, uniq } from 'es-toolkit';
import { courts, deletedCourts, saveCourt } from '../../functions/src/courts/store';
import { getTileId, listTileIds, tiles } from '../../functions/src/discover/tiles';
import { runTransaction, type Transaction } from '../../functions/src/platform/transaction';
import { registerCity } from '../../functions/src/players/cities';
import type { ImportedCourt } from './importPlan';
import { MERGE_DISTANCE_KM, ProximityIndex } from './proximityIndex';

export const BATCH_SIZE = 200;

async function indexExistingCourts(
  transaction: Transaction,
  batch: ImportedCourt[],
): Promise<ProximityIndex> {
  const tileIds = uniq(batch.flatMap((court) => listTileIds(court, MERGE_DISTANCE_KM)));
  const references = tileIds.map((tileId) => tiles.doc(tileId));
  await transaction.prefetch(references);
  const nearbyTiles = await Promise.all(references.map((reference) => transaction.get(reference)));
  return new ProximityIndex(nearbyTiles.flatMap((tile) => tile?.courts ?? []));
}

/** Returns the number of courts added. */
async function writeBatch(transaction: Transaction, batch: ImportedCourt[]): Promise<number> {
  const existingCourts = await indexExistingCourts(transaction, batch);
  const candidates = batch.filter((court) => !existingCourts.hasNeighbor(court));
  await transaction.prefetch(
    candidates.flatMap(({ id }) => [courts.doc(id), deletedCourts.doc(id)]),
  );
  let addedCount = 0;
  for (const court of candidates) {
    // The id exists if an earlier import added this court and a moderator has since moved it.
    if (await transaction.get(courts.doc(court.id))) continue;
    if (await transaction.get(deletedCourts.doc(court.id))) continue;
    await saveCourt(transaction, { ...court, createdAt: new Date() });
    addedCount++;
  }
  return addedCount;
}

/** Saves those of `importedCourts` that the database lacks, and returns their number. */
export async function writeCourts(
  importedCourts: ImportedCourt[],
  city: string,
  onProgress: (processedCount: number) => void,
): Promise<number> {
  let addedCount = 0;
  let processedCount = 0;
  // Sorting keeps the number of tiles that one transaction locks small.
  for (const batch of chunk(sortBy(importedCourts, [getTileId]), BATCH_SIZE)) {
    addedCount += await runTransaction((transaction) => writeBatch(transaction, batch));
    processedCount += batch.length;
    onProgress(processedCount);
  }
  if (addedCount > 0) await registerCity(city);
  return addedCount;
}
