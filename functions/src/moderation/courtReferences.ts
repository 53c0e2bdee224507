import type { Court } from '@jabstep/shared';
import { courtVisits, recordCourtVisit } from '../courts/store';
import { games } from '../games/store';
import { deleteQueryResults, updateQueryResults } from '../platform/firestore';
import { updateEachResult } from '../platform/transaction';
import { markRunCancelled } from '../runs/lifecycle';
import { getCourtFields, getRunStatus, runs, saveRun } from '../runs/store';

/** Points the runs at `courtId` to `court`, and copies its tile and city to them. */
export function relocateRuns(courtId: string, court: Court): Promise<void> {
  return updateEachResult(runs.where('courtId', '==', courtId), (transaction, run) => {
    if (run.courtId === courtId) saveRun(transaction, { ...run, ...getCourtFields(court) });
  });
}

export async function transferCourtReferences(courtId: string, keptCourt: Court): Promise<void> {
  await relocateRuns(courtId, keptCourt);
  await updateQueryResults(games.where('courtId', '==', courtId), { courtId: keptCourt.id });
  await updateEachResult(
    courtVisits.where('courtId', '==', courtId),
    async (transaction, visit) => {
      const [keptVisit] = await transaction.query(
        courtVisits.where('courtId', '==', keptCourt.id).where('playerId', '==', visit.playerId),
      );
      if (!keptVisit || keptVisit.lastPlayedAt < visit.lastPlayedAt)
        recordCourtVisit(transaction, keptCourt.id, visit.playerId, visit.lastPlayedAt);
      transaction.delete(courtVisits.doc(visit.id));
    },
  );
}

export async function clearCourtReferences(courtId: string, now: Date): Promise<void> {
  const activeRuns = runs.where('courtId', '==', courtId).where('isActive', '==', true);
  await updateEachResult(activeRuns, async (transaction, run) => {
    if (run.courtId === courtId && run.isActive && getRunStatus(run, now) !== 'done')
      await markRunCancelled(transaction, run, undefined, now);
  });
  await updateQueryResults(games.where('courtId', '==', courtId), { courtId: null });
  await deleteQueryResults(courtVisits.where('courtId', '==', courtId));
}
