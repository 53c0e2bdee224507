import { addMilliseconds, GAME_EXPIRY_MS } from '@jabstep/shared';
import { addNotification, preferences } from '../notifications/store';
import { defineJob } from '../platform/schedule';
import { updateEachResult } from '../platform/transaction';
import { reopenLinkedMatch } from '../tournaments/gameLinks';
import { games } from './store';

export const expirePendingGames = defineJob({ schedule: 'every 15 minutes' }, async (now) => {
  const overdueGames = games
    .where('status', '==', 'pending')
    .where('createdAt', '<=', addMilliseconds(now, -GAME_EXPIRY_MS))
    .orderBy('createdAt');
  await updateEachResult(
    overdueGames,
    async (transaction, game) => {
      if (game.status !== 'pending') return;
      transaction.update(games.doc(game.id), { status: 'expired', resolvedAt: now });
      await reopenLinkedMatch(transaction, game);
      await addNotification(
        transaction,
        game.reporterId,
        { kind: 'game_expired', actorId: game.opponentId, subjectId: game.id },
        now,
      );
    },
    (game) => [preferences.doc(game.reporterId)],
  );
});
