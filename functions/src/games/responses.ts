import { getEffectiveStatus, isTwinGame, type Game } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { addNotification } from '../notifications/store';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { closeLinkedMatch, linkGameToMatch } from '../tournaments/gameLinks';
import { cancelGame } from './cancellation';
import { settleGame } from './settlement';
import { games } from './store';

async function lockOwnGame(
  transaction: Transaction,
  gameId: string,
  playerId: string,
  role: 'reporter' | 'opponent',
): Promise<Game> {
  const game = await transaction.get(games.doc(gameId));
  if (!game?.playerIds.includes(playerId)) throw new Refusal('game_not_found');
  if (role === 'reporter' && game.reporterId !== playerId) throw new Refusal('reporter_only');
  if (role === 'opponent' && game.opponentId !== playerId) throw new Refusal('opponent_only');
  return game;
}

function assertPending(game: Game, now: Date): void {
  const status = getEffectiveStatus(game, now);
  if (status === 'expired') throw new Refusal('game_expired');
  if (status !== 'pending') throw new Refusal('game_not_pending');
}

// Each handler succeeds without effect if repeated, because a reply can be lost after the commit.

export const confirmGame: Handler<'confirmGame'> = ({ gameId, endorsements }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const game = await lockOwnGame(transaction, gameId, viewer.id, 'opponent');
    if (game.status === 'confirmed') return;
    assertPending(game, now);
    transaction.update(games.doc(gameId), { opponentEndorsements: endorsements });
    await settleGame(transaction, gameId, now);
    await addNotification(
      transaction,
      game.reporterId,
      { kind: 'game_confirmed', actorId: viewer.id, subjectId: gameId },
      now,
    );
  });

export const disputeGame: Handler<'disputeGame'> = ({ gameId, reason }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const game = await lockOwnGame(transaction, gameId, viewer.id, 'opponent');
    if (game.status === 'disputed') return;
    assertPending(game, now);
    transaction.update(games.doc(gameId), {
      status: 'disputed',
      disputeReason: reason,
      disputedAt: now,
    });
    await addNotification(
      transaction,
      game.reporterId,
      { kind: 'game_disputed', actorId: viewer.id, subjectId: gameId },
      now,
    );
  });

export const withdrawGame: Handler<'withdrawGame'> = ({ gameId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const game = await lockOwnGame(transaction, gameId, viewer.id, 'reporter');
    if (game.status === 'cancelled') return;
    assertPending(game, now);
    await cancelGame(transaction, game, 'withdrawn', now);
    await addNotification(
      transaction,
      game.opponentId,
      { kind: 'game_withdrawn', actorId: viewer.id, subjectId: gameId },
      now,
    );
  });

/** Both players logged the same game. The caller's own copy is kept and the other is cancelled. */
export const mergeGames: Handler<'mergeGames'> = ({ gameId, twinGameId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const duplicate = await lockOwnGame(transaction, gameId, viewer.id, 'opponent');
    const ownCopy = await lockOwnGame(transaction, twinGameId, viewer.id, 'reporter');
    if (duplicate.mergedGameId === ownCopy.id) {
      // The other player may have merged first, which kept their copy instead.
      return { keptGameId: ownCopy.status === 'cancelled' ? duplicate.id : ownCopy.id };
    }
    assertPending(duplicate, now);
    if (!isTwinGame(duplicate, ownCopy, now)) throw new Refusal('games_differ');

    transaction.update(games.doc(duplicate.id), { mergedGameId: ownCopy.id });
    transaction.update(games.doc(ownCopy.id), { mergedGameId: duplicate.id });
    await cancelGame(transaction, duplicate, 'duplicate', now);

    const inheritedMatchId = ownCopy.tournamentMatchId ? null : duplicate.tournamentMatchId;
    if (inheritedMatchId) await linkGameToMatch(transaction, ownCopy, inheritedMatchId, now);

    if (ownCopy.status === 'pending') {
      // Logging the duplicate was the other player's confirmation of this result.
      transaction.update(games.doc(ownCopy.id), {
        opponentEndorsements: duplicate.reporterEndorsements,
        courtId: ownCopy.courtId ?? duplicate.courtId,
      });
      await settleGame(transaction, ownCopy.id, now);
      await addNotification(
        transaction,
        duplicate.reporterId,
        { kind: 'game_confirmed', actorId: viewer.id, subjectId: ownCopy.id },
        now,
      );
    } else if (inheritedMatchId) {
      await closeLinkedMatch(
        transaction,
        await transaction.getExisting(games.doc(ownCopy.id)),
        now,
      );
    }
    return { keptGameId: ownCopy.id };
  });
