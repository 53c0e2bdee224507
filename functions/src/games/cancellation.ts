import type { CancelReason, Game } from '@jabstep/shared';
import { readQuery } from '../platform/firestore';
import { runTransaction, type Transaction } from '../platform/transaction';
import { reopenLinkedMatch } from '../tournaments/gameLinks';
import { games, queryPlayerGames } from './store';

export async function cancelGame(
  transaction: Transaction,
  game: Game,
  cancelReason: CancelReason,
  now: Date,
): Promise<void> {
  transaction.update(games.doc(game.id), { status: 'cancelled', cancelReason, resolvedAt: now });
  await reopenLinkedMatch(transaction, game);
}

/** Call after suspending or deleting `playerId`, when no new game can name them. */
export async function cancelPendingGames(playerId: string, now: Date): Promise<void> {
  for (const { id } of await readQuery(
    queryPlayerGames(playerId).where('status', '==', 'pending'),
  )) {
    await runTransaction(async (transaction) => {
      const game = await transaction.getExisting(games.doc(id));
      if (game.status === 'pending') await cancelGame(transaction, game, 'unavailable', now);
    });
  }
}
