import { addMilliseconds, GAME_EXPIRY_MS } from '@jabstep/shared';
import { addNotification, preferences } from '../notifications/store';
import { scanQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { runTransaction } from '../platform/transaction';
import { reopenLinkedMatch } from '../tournaments/gameLinks';
import { games } from './store';

export const expirePendingGames = defineJob({ schedule: 'every 15 minutes' }, async (now) => {
  const overdueGames = games
    .where('status', '==', 'pending')
    .where('createdAt', '<=', addMilliseconds(now, -GAME_EXPIRY_MS))
    .orderBy('createdAt');
  for await (const snapshots of scanQuery(overdueGames)) {
    await runTransaction(async (transaction) => {
      await transaction.prefetch(
        snapshots.flatMap((snapshot) => [
          snapshot.ref,
          preferences.doc(snapshot.data().reporterId),
        ]),
      );
      for (const { ref } of snapshots) {
        const game = await transaction.getExisting(ref);
        if (game.status !== 'pending') continue;
        transaction.update(ref, { status: 'expired', resolvedAt: now });
        await reopenLinkedMatch(transaction, game);
        await addNotification(
          transaction,
          game.reporterId,
          { kind: 'game_expired', actorId: game.opponentId, subjectId: game.id },
          now,
        );
      }
    });
  }
});
