import { addMilliseconds, MINUTE_MS } from '@jabstep/shared';
import { courts, deletedCourts } from '../courts/store';
import { cancelPendingGames } from '../games/cancellation';
import { ensureActiveAdmin } from '../groups/succession';
import { getCollection, readDocument, readQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { runTransaction, type Transaction } from '../platform/transaction';
import { players } from '../players/store';
import { withdrawFromRuns } from '../runs/lifecycle';
import { withdrawFromTournaments } from '../tournaments/withdrawal';
import { clearCourtReferences, relocateRuns, transferCourtReferences } from './courtReferences';

const STALLED_FOLLOW_UP_MS = 5 * MINUTE_MS;

/** The effects of a decision that do not fit in its transaction. `id` is a player or court id. */
interface FollowUp {
  id: string;
  kind: 'suspension' | 'court_change';
}

const followUps = getCollection<FollowUp & { createdAt: Date }>('moderationFollowUps');

async function propagateSuspension(playerId: string, now: Date): Promise<void> {
  const player = await readDocument(players.doc(playerId));
  if (player?.status !== 'suspended') return;
  await cancelPendingGames(playerId, now);
  await withdrawFromRuns(playerId, () => true, now);
  await withdrawFromTournaments(playerId, null, now);
  for (const groupId of player.groupIds)
    await runTransaction((transaction) => ensureActiveAdmin(transaction, groupId, now));
}

async function propagateCourtChange(courtId: string, now: Date): Promise<void> {
  const court = await readDocument(courts.doc(courtId));
  if (court) return relocateRuns(courtId, court);
  const keptCourtId = (await readDocument(deletedCourts.doc(courtId)))?.keptCourtId;
  const keptCourt = keptCourtId ? await readDocument(courts.doc(keptCourtId)) : undefined;
  return keptCourt
    ? transferCourtReferences(courtId, keptCourt)
    : clearCourtReferences(courtId, now);
}

async function completeFollowUp({ id, kind }: FollowUp, now: Date): Promise<void> {
  await (kind === 'suspension' ? propagateSuspension(id, now) : propagateCourtChange(id, now));
  await followUps.doc(id).delete();
}

/** Commits `applyDecision` together with a record of `followUp`, so that a job can resume it. */
export async function decideWithFollowUp(
  followUp: FollowUp,
  now: Date,
  applyDecision: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await runTransaction(async (transaction) => {
    await applyDecision(transaction);
    transaction.set(followUps.doc(followUp.id), { ...followUp, createdAt: now });
  });
  await completeFollowUp(followUp, now);
}

export const resumeModerationFollowUps = defineJob(
  { schedule: 'every 15 minutes' },
  async (now) => {
    const stalledFollowUps = await readQuery(
      followUps.where('createdAt', '<=', addMilliseconds(now, -STALLED_FOLLOW_UP_MS)),
    );
    for (const followUp of stalledFollowUps) await completeFollowUp(followUp, now);
  },
);
