import { deriveId, addCalendarDays } from '@jabstep/shared';
import { randomUUID } from 'node:crypto';
import { without } from 'es-toolkit';
import type { Handler } from '../api/context';
import { lockGroupAsAdmin } from '../groups/store';
import { addNotifications } from '../notifications/store';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { markRunCancelled } from './lifecycle';
import { assertUpcoming, assertValidStart, lockRun, readCourtFields } from './schedule';
import { runs, saveRun, type Run } from './store';

type NewRun = Pick<
  Run,
  | 'id'
  | 'hostId'
  | 'groupId'
  | 'courtId'
  | 'startsAt'
  | 'timeZone'
  | 'capacity'
  | 'minRating'
  | 'challenge'
>;

export async function insertRun(transaction: Transaction, run: NewRun, now: Date): Promise<void> {
  assertValidStart(run.startsAt, now);
  if (run.groupId) await lockGroupAsAdmin(transaction, run.groupId, run.hostId);
  const courtFields = await readCourtFields(transaction, run.courtId);
  saveRun(transaction, {
    ...run,
    ...courtFields,
    status: 'open',
    attendeeIds: [run.hostId],
    createdAt: now,
  });
}

async function lockHostedRun(
  transaction: Transaction,
  runId: string,
  hostId: string,
): Promise<Run> {
  const run = await lockRun(transaction, runId);
  if (run.challenge) throw new Refusal('run_not_found');
  if (run.hostId !== hostId) throw new Refusal('host_only');
  return run;
}

export const createRun: Handler<'createRun'> = async (
  { groupId = null, minRating = null, startsAt, ...details },
  { viewer, now },
) => {
  const id = randomUUID();
  await runTransaction((transaction) =>
    insertRun(
      transaction,
      {
        ...details,
        id,
        hostId: viewer.id,
        groupId,
        minRating,
        startsAt: new Date(startsAt),
        challenge: null,
      },
      now,
    ),
  );
  return { id };
};

export const updateRun: Handler<'updateRun'> = (
  { runId, minRating = null, ...details },
  { viewer, now },
) =>
  runTransaction(async (transaction) => {
    const run = await lockHostedRun(transaction, runId, viewer.id);
    const startsAt = new Date(details.startsAt);
    assertUpcoming(run, now);
    if (startsAt.getTime() !== run.startsAt.getTime()) assertValidStart(startsAt, now);
    if (details.capacity < run.attendeeIds.length)
      throw new Refusal('capacity_below_headcount', { field: 'capacity' });
    saveRun(transaction, {
      ...run,
      ...details,
      ...(await readCourtFields(transaction, details.courtId)),
      startsAt,
      minRating,
    });
    await addNotifications(
      transaction,
      without(run.attendeeIds, viewer.id),
      { kind: 'run_updated', actorId: viewer.id, subjectId: runId },
      now,
    );
  });

export const cancelRun: Handler<'cancelRun'> = ({ runId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const run = await lockHostedRun(transaction, runId, viewer.id);
    if (run.status === 'cancelled') return;
    assertUpcoming(run, now);
    await markRunCancelled(transaction, run, viewer.id, now);
  });

export const repeatRun: Handler<'repeatRun'> = ({ runId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const run = await lockHostedRun(transaction, runId, viewer.id);
    // A derived id makes a second tap open the first copy instead of creating another.
    const id = deriveId('repeat', runId, run.startsAt.toISOString());
    const existingCopy = await transaction.get(runs.doc(id));
    if (!existingCopy || existingCopy.status === 'cancelled') {
      await insertRun(
        transaction,
        { ...run, id, startsAt: addCalendarDays(run.startsAt, 7, run.timeZone) },
        now,
      );
    }
    return { id };
  });
