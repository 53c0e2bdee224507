import { onDocumentUpdated } from 'firebase-functions/firestore';
import { runTransaction } from '../platform/transaction';
import { settleGame } from './settlement';
import { games } from './store';

/** Settles a game whose status was set to `confirmed` without going through an action. */
export const settleConfirmedGame = onDocumentUpdated(
  { document: 'games/{gameId}', retry: true },
  async ({ data, params }) => {
    if (data?.after.get('status') !== 'confirmed' || data.after.get('settledAt')) return;
    await runTransaction(async (transaction) => {
      // Events can arrive late and out of order, so the current status decides.
      const game = await transaction.get(games.doc(params.gameId));
      if (game?.status === 'confirmed') await settleGame(transaction, game.id, new Date());
    });
  },
);
