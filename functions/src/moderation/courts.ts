import { createSearchKey, type Court } from '@jabstep/shared';
import type { ContextByAccess, Handler } from '../api/context';
import { courts, deleteCourt, saveCourt, summarizeCourt } from '../courts/store';
import { getCollection } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { registerCity } from '../players/cities';
import { clearCourtReferences, relocateRuns, transferCourtReferences } from './courtReferences';
import { PAGE_SIZE, recordDecision } from './store';

/** Tombstones by court id. `keptCourtId` is `null` if the court was removed instead of merged. */
export const deletedCourts = getCollection<{
  id: string;
  name: string;
  keptCourtId: string | null;
}>('deletedCourts');

async function lockCourt(transaction: Transaction, courtId: string): Promise<Court> {
  const court = await transaction.get(courts.doc(courtId));
  if (!court) throw new Refusal('court_not_found');
  return court;
}

/** Does nothing if repeated, so that a retry can complete an interrupted update of references. */
async function replaceWithTombstone(
  transaction: Transaction,
  { courtId, keptCourtId, note }: { courtId: string; keptCourtId: string | null; note: string },
  context: ContextByAccess['moderator'],
): Promise<void> {
  const court = await transaction.get(courts.doc(courtId));
  if (!court) {
    const tombstone = await transaction.get(deletedCourts.doc(courtId));
    if (tombstone?.keptCourtId === keptCourtId) return;
    throw new Refusal('court_not_found');
  }
  const action = keptCourtId ? 'court_merged' : 'court_removed';
  recordDecision(transaction, { action, subjectId: courtId, playerIds: [], note }, context);
  await deleteCourt(transaction, courtId);
  transaction.set(deletedCourts.doc(courtId), { name: court.name, keptCourtId });
}

export const listCourts: Handler<'listCourts'> = async ({ query, cursor }) => {
  const { items, nextCursor } = await readPage(
    query ? courts.where('searchPrefixes', 'array-contains', createSearchKey(query)) : courts,
    { orderBy: 'searchKey', pageSize: PAGE_SIZE, cursor },
  );
  return { courts: items.map(summarizeCourt), nextCursor };
};

export const updateCourt: Handler<'updateCourt'> = async (
  { courtId, note, ...details },
  context,
) => {
  const updatedCourt = await runTransaction(async (transaction) => {
    const court = await lockCourt(transaction, courtId);
    recordDecision(
      transaction,
      { action: 'court_updated', subjectId: courtId, playerIds: [], note },
      context,
    );
    await saveCourt(transaction, { ...court, ...details });
    return transaction.getExisting(courts.doc(courtId));
  });
  await relocateRuns(courtId, updatedCourt);
  await registerCity(details.city);
};

export const mergeCourt: Handler<'mergeCourt'> = async (input, context) => {
  if (input.courtId === input.keptCourtId)
    throw new Refusal('invalid_input', { field: 'keptCourtId', message: 'Pick another court.' });
  const keptCourt = await runTransaction(async (transaction) => {
    await replaceWithTombstone(transaction, input, context);
    return lockCourt(transaction, input.keptCourtId);
  });
  await transferCourtReferences(input.courtId, keptCourt);
};

export const removeCourt: Handler<'removeCourt'> = async (input, context) => {
  await runTransaction((transaction) =>
    replaceWithTombstone(transaction, { ...input, keptCourtId: null }, context),
  );
  await clearCourtReferences(input.courtId, context.now);
};
