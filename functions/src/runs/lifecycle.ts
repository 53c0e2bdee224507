import { without } from 'es-toolkit';
import { addNotifications } from '../notifications/store';
import { readQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { runTransaction, updateEachResult, type Transaction } from '../platform/transaction';
import { getRunStatus, hasLapsed, queryOwnUpcomingRuns, runs, saveRun, type Run } from './store';

/** Cancels `run` and notifies every participant except `actorId`. */
export async function markRunCancelled(
  transaction: Transaction,
  run: Run,
  actorId: string | undefined,
  now: Date,
): Promise<void> {
  saveRun(transaction, { ...run, status: 'cancelled' });
  const kind = run.challenge && actorId ? 'challenge_cancelled' : 'run_cancelled';
  await addNotifications(
    transaction,
    run.participantIds.filter((id) => id !== actorId),
    { kind, actorId, subjectId: run.id },
    now,
  );
}

/** Cancels the run if it cannot take place without `playerId`. */
export async function removeParticipant(
  transaction: Transaction,
  run: Run,
  playerId: string,
  now: Date,
): Promise<void> {
  if (run.hostId === playerId || run.challenge) {
    await markRunCancelled(transaction, run, playerId, now);
  } else {
    saveRun(transaction, { ...run, attendeeIds: without(run.attendeeIds, playerId) });
  }
}

/** Removes `playerId` from each of their upcoming runs that satisfies `predicate`. */
export async function withdrawFromRuns(
  playerId: string,
  predicate: (run: Run) => boolean,
  now: Date,
): Promise<void> {
  const upcomingRuns = await readQuery(queryOwnUpcomingRuns(playerId, now));
  for (const { id } of upcomingRuns.filter(predicate)) {
    await runTransaction(async (transaction) => {
      const run = await transaction.getExisting(runs.doc(id));
      if (run.isActive) await removeParticipant(transaction, run, playerId, now);
    });
  }
}

export const finishPastRuns = defineJob({ schedule: 'every 15 minutes' }, (now) => {
  const startedRuns = runs
    .where('isActive', '==', true)
    .where('startsAt', '<=', now)
    .orderBy('startsAt');
  return updateEachResult(startedRuns, (transaction, run) => {
    if (run.isActive && (hasLapsed(run, now) || getRunStatus(run, now) === 'done'))
      saveRun(transaction, { ...run, status: 'done' });
  });
});
