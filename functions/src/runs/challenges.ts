import { randomUUID } from 'node:crypto';
import type { Handler } from '../api/context';
import { addNotification } from '../notifications/store';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { lockAvailablePair } from '../privacy/lookup';
import { insertRun } from './hosting';
import { lockRun } from './schedule';
import { hasLapsed, queryOwnUpcomingRuns, runs, saveRun, type Run } from './store';

function isAwaitingAnswer(run: Run, now: Date): boolean {
  return run.isActive && run.challenge?.status === 'pending' && !hasLapsed(run, now);
}

export const createChallenge: Handler<'createChallenge'> = (
  { playerId, courtId, startsAt, timeZone },
  { viewer, now },
) =>
  runTransaction(async (transaction) => {
    const { target } = await lockAvailablePair(transaction, viewer.id, playerId);
    if (!target.acceptsChallenges) throw new Refusal('challenges_off');
    const ownRuns = await transaction.query(queryOwnUpcomingRuns(viewer.id, now));
    if (
      ownRuns.some((run) => isAwaitingAnswer(run, now) && run.participantIds.includes(playerId))
    ) {
      throw new Refusal('challenge_exists');
    }
    const id = randomUUID();
    await insertRun(
      transaction,
      {
        id,
        hostId: viewer.id,
        groupId: null,
        courtId,
        startsAt: new Date(startsAt),
        timeZone,
        capacity: 2,
        minRating: null,
        challenge: { inviteeId: playerId, status: 'pending' },
      },
      now,
    );
    await addNotification(
      transaction,
      playerId,
      { kind: 'challenge_received', actorId: viewer.id, subjectId: id },
      now,
    );
    return { id };
  });

export const answerChallenge: Handler<'answerChallenge'> = (
  { runId, isAccepted },
  { viewer, now },
) =>
  runTransaction(async (transaction) => {
    const run = await lockRun(transaction, runId);
    if (run.challenge?.inviteeId !== viewer.id) throw new Refusal('run_not_found');
    const challenge = {
      inviteeId: viewer.id,
      status: isAccepted ? 'accepted' : 'declined',
    } as const;
    if (run.challenge.status === challenge.status) return;
    if (!isAwaitingAnswer(run, now)) throw new Refusal('challenge_closed');
    saveRun(
      transaction,
      isAccepted
        ? { ...run, challenge, attendeeIds: run.participantIds }
        : { ...run, challenge, status: 'cancelled' },
    );
    await addNotification(
      transaction,
      run.hostId,
      { kind: `challenge_${challenge.status}`, actorId: viewer.id, subjectId: runId },
      now,
    );
  });

/** Marks an accepted challenge between `playerIds` as played. Any other `runId` is ignored. */
export async function completeChallenge(
  transaction: Transaction,
  runId: string,
  playerIds: string[],
): Promise<void> {
  const run = await transaction.get(runs.doc(runId));
  if (run?.challenge && run.isActive && playerIds.every((id) => run.attendeeIds.includes(id))) {
    saveRun(transaction, { ...run, status: 'done' });
  }
}
