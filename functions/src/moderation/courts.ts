import { createSearchKey, type Court } from '@jabstep/shared';
import type { ContextByAccess, Handler } from '../api/context';
import { courts, deleteCourt, deletedCourts, saveCourt, summarizeCourt } from '../courts/store';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { registerCity } from '../players/cities';
import { decideWithFollowUp } from './followUps';
import { PAGE_SIZE, recordDecision } from './store';

async function lockCourt(transaction: Transaction, courtId: string): Promise<Court> {
  const court = await transaction.get(courts.doc(courtId));
  if (!court) throw new Refusal('court_not_found');
  return court;
}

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
  await decideWithFollowUp(
    { id: courtId, kind: 'court_change' },
    context.now,
    async (transaction) => {
      const court = await lockCourt(transaction, courtId);
      recordDecision(
        transaction,
        { action: 'court_updated', subjectId: courtId, playerIds: [], note },
        context,
      );
      await saveCourt(transaction, { ...court, ...details });
    },
  );
  await registerCity(details.city);
};

export const mergeCourt: Handler<'mergeCourt'> = (input, context) =>
  decideWithFollowUp(
    { id: input.courtId, kind: 'court_change' },
    context.now,
    async (transaction) => {
      if (input.courtId === input.keptCourtId)
        throw new Refusal('invalid_input', {
          field: 'keptCourtId',
          message: 'Pick another court.',
        });
      await lockCourt(transaction, input.keptCourtId);
      await replaceWithTombstone(transaction, input, context);
    },
  );

export const removeCourt: Handler<'removeCourt'> = (input, context) =>
  decideWithFollowUp({ id: input.courtId, kind: 'court_change' }, context.now, (transaction) =>
    replaceWithTombstone(transaction, { ...input, keptCourtId: null }, context),
  );
