import type { Handler } from '../api/context';
import { groups } from '../groups/store';
import { readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { runTransaction } from '../platform/transaction';
import { players } from '../players/store';
import { removeParticipant } from './lifecycle';
import { assertUpcoming, lockRun } from './schedule';
import { saveRun } from './store';
import { canSeeRun } from './views';

export const joinRun: Handler<'joinRun'> = ({ runId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const run = await lockRun(transaction, runId);
    // Read without locks, so that joining does not contend with the host's games or the group chat.
    const [host, group] = await Promise.all([
      readDocument(players.doc(run.hostId)),
      run.groupId ? readDocument(groups.doc(run.groupId)) : undefined,
    ]);
    if (run.challenge || host?.status !== 'active' || !canSeeRun(viewer, run, group))
      throw new Refusal('run_not_found');
    assertUpcoming(run, now);
    if (run.attendeeIds.includes(viewer.id)) return;
    if (run.minRating !== null && viewer.rating < run.minRating) {
      throw new Refusal('rating_too_low', {
        message: `This run is for ratings of ${run.minRating} and up. Your rating is ${viewer.rating}.`,
      });
    }
    if (run.status === 'full') throw new Refusal('run_full');
    saveRun(transaction, { ...run, attendeeIds: [...run.attendeeIds, viewer.id] });
  });

/** Leaving a challenge calls it off. */
export const leaveRun: Handler<'leaveRun'> = ({ runId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const run = await lockRun(transaction, runId);
    if (!run.participantIds.includes(viewer.id) || run.status === 'cancelled') return;
    assertUpcoming(run, now);
    if (run.hostId === viewer.id && !run.challenge) throw new Refusal('host_cannot_leave');
    await removeParticipant(transaction, run, viewer.id, now);
  });
