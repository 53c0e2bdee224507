import {
  createSearchKey,
  createSearchPrefixes,
  type Court,
  type CourtSummary,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import { addCourtPin, removeCourtPin } from '../discover/tiles';
import { getCollection } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';

export type CourtFields = Omit<Court, 'cityKey' | 'searchKey' | 'searchPrefixes'>;

export const courts = getCollection<Court>('courts');

/** Tombstones by court id. `keptCourtId` is `null` if the court was removed instead of merged. */
export const deletedCourts = getCollection<{
  id: string;
  name: string;
  keptCourtId: string | null;
}>('deletedCourts');

/** Who has played a confirmed game at which court, for court rankings. */
export const courtVisits = getCollection<{
  id: string;
  courtId: string;
  playerId: string;
  lastPlayedAt: Date;
}>('courtVisits');

export function summarizeCourt(court: Court): CourtSummary {
  return pick(court, ['id', 'name', 'kind', 'lat', 'lng', 'city', 'credit']);
}

/** Removes the court, if it exists, and its pin in the spatial index. */
export async function deleteCourt(transaction: Transaction, courtId: string): Promise<void> {
  const court = await transaction.get(courts.doc(courtId));
  if (!court) return;
  await removeCourtPin(transaction, court);
  transaction.delete(courts.doc(courtId));
}

/** Creates or replaces a court, and keeps the spatial index consistent. */
export async function saveCourt(transaction: Transaction, court: CourtFields): Promise<void> {
  await deleteCourt(transaction, court.id);
  transaction.set(courts.doc(court.id), {
    ...court,
    cityKey: createSearchKey(court.city),
    searchKey: createSearchKey(court.name),
    searchPrefixes: createSearchPrefixes(court.name),
  });
  await addCourtPin(transaction, court);
}

export function recordCourtVisit(
  transaction: Transaction,
  courtId: string,
  playerId: string,
  lastPlayedAt: Date,
): void {
  transaction.set(courtVisits.doc(`${courtId}:${playerId}`), { courtId, playerId, lastPlayedAt });
}
