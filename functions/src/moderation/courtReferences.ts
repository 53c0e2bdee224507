import type { Court } from '@jabstep/shared';
import type { Query } from 'firebase-admin/firestore';
import { courtVisits, recordCourtVisit } from '../courts/store';
import { games } from '../games/store';
import {
  deleteQueryResults,
  scanQuery,
  updateQueryResults,
  type Identified,
} from '../platform/firestore';
import { runTransaction, type Transaction } from '../platform/transaction';
import { markRunCancelled } from '../runs/lifecycle';
import { getCourtFields, getRunStatus, runs, saveRun } from '../runs/store';

/** Calls `update` with the current state of each result of `query`, in one transaction a page. */
async function updateEach<Data extends Identified>(
  query: Query<Data>,
  update: (transaction: Transaction, data: Data) => Promise<void> | void,
): Promise<void> {
  for await (const snapshots of scanQuery(query)) {
    const references = snapshots.map(({ ref }) => ref);
    await runTransaction(async (transaction) => {
      await transaction.prefetch(references);
      for (const reference of references) {
        const data = await transaction.get(reference);
        if (data) await update(transaction, data);
      }
    });
  }
}

/** Points the runs at `courtId` to `court`, and copies its tile and city to them. */
export function relocateRuns(courtId: string, court: Court): Promise<void> {
  return updateEach(runs.where('courtId', '==', courtId), (transaction, run) => {
    if (run.courtId === courtId) saveRun(transaction, { ...run, ...getCourtFields(court) });
  });
}

export async function transferCourtReferences(courtId: string, keptCourt: Court): Promise<void> {
  await relocateRuns(courtId, keptCourt);
  await updateQueryResults(games.where('courtId', '==', courtId), { courtId: keptCourt.id });
  await updateEach(courtVisits.where('courtId', '==', courtId), async (transaction, visit) => {
    const [keptVisit] = await transaction.query(
      courtVisits.where('courtId', '==', keptCourt.id).where('playerId', '==', visit.playerId),
    );
    if (!keptVisit || keptVisit.lastPlayedAt < visit.lastPlayedAt)
      recordCourtVisit(transaction, keptCourt.id, visit.playerId, visit.lastPlayedAt);
    transaction.delete(courtVisits.doc(visit.id));
  });
}

export async function clearCourtReferences(courtId: string, now: Date): Promise<void> {
  const activeRuns = runs.where('courtId', '==', courtId).where('isActive', '==', true);
  await updateEach(activeRuns, async (transaction, run) => {
    if (run.courtId === courtId && run.isActive && getRunStatus(run, now) !== 'done')
      await markRunCancelled(transaction, run, undefined, now);
  });
  await updateQueryResults(games.where('courtId', '==', courtId), { courtId: null });
  await deleteQueryResults(courtVisits.where('courtId', '==', courtId));
}
