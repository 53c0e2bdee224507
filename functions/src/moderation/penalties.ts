import { addMilliseconds, CREDIBILITY_HOLD_THRESHOLD } from '@jabstep/shared';
import { postLedgerEntry } from '../games/ledger';
import type { Transaction } from '../platform/transaction';
import { players, savePlayer } from '../players/store';
import { addRuling, holdReviews } from './store';

/** Keeps a review in the queue exactly while the player is held and active. */
export async function syncHoldReview(transaction: Transaction, playerId: string): Promise<void> {
  const { heldAt, status } = await transaction.getExisting(players.doc(playerId));
  if (heldAt && status === 'active')
    transaction.set(holdReviews.doc(playerId), { createdAt: heldAt });
  else transaction.delete(holdReviews.doc(playerId));
}

/** Deducts `points` of credibility, and holds the player if it ends below the threshold. */
export async function applyPenalty(
  transaction: Transaction,
  { playerId, sourceId, points }: { playerId: string; sourceId: string; points: number },
  now: Date,
): Promise<void> {
  await postLedgerEntry(
    transaction,
    {
      playerId,
      kind: 'penalty',
      sourceId,
      ratingDelta: 0,
      credibilityDelta: -points,
      skillDelta: 0,
      calculation: null,
    },
    now,
  );
  const { credibility, heldAt, status } = await transaction.getExisting(players.doc(playerId));
  if (credibility >= CREDIBILITY_HOLD_THRESHOLD || heldAt || status === 'deleted') return;
  await savePlayer(transaction, playerId, { heldAt: now });
  await syncHoldReview(transaction, playerId);
  // The offset sorts the hold after the ruling that caused it, which is also created at `now`.
  await addRuling(transaction, { playerId, kind: 'hold_placed' }, addMilliseconds(now, 1));
}
