import { DISPUTE_PENALTY, getPerspective, type ActionInput, type Game } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { cancelGame } from '../games/cancellation';
import { settleGame } from '../games/settlement';
import { games } from '../games/store';
import { Refusal } from '../platform/refusal';
import { runTransaction } from '../platform/transaction';
import { players } from '../players/store';
import { applyPenalty } from './penalties';
import { addRuling, recordDecision } from './store';

function getPenalizedPlayerId(
  game: Game,
  { outcome, isNoFault }: ActionInput<'resolveDispute'>,
): string | null {
  if (outcome === 'confirmed') return game.opponentId;
  return isNoFault ? null : game.reporterId;
}

export const resolveDispute: Handler<'resolveDispute'> = (input, context) =>
  runTransaction(async (transaction) => {
    const { gameId, outcome, note } = input;
    const { now } = context;
    const game = await transaction.get(games.doc(gameId));
    if (!game?.disputedAt) throw new Refusal('case_not_found');
    if (game.status !== 'disputed') throw new Refusal('case_closed');

    const penalizedId = getPenalizedPlayerId(game, input);
    const kind = outcome === 'confirmed' ? 'dispute_confirmed' : 'dispute_cancelled';
    const action = penalizedId ? kind : 'dispute_cancelled_no_fault';
    recordDecision(
      transaction,
      { action, subjectId: gameId, playerIds: game.playerIds, note },
      context,
    );

    // Settlement comes first, so that the game is rated on the credibility before the penalty.
    if (outcome === 'confirmed') await settleGame(transaction, gameId, now);
    else await cancelGame(transaction, game, 'moderator', now);
    if (penalizedId) {
      const penalty = { playerId: penalizedId, sourceId: gameId, points: DISPUTE_PENALTY };
      await applyPenalty(transaction, penalty, now);
    }

    for (const playerId of game.playerIds) {
      // Account deletion keeps the reason, which may name the player, only while the case is open.
      const { status } = await transaction.getExisting(players.doc(playerId));
      if (status === 'deleted') transaction.update(games.doc(gameId), { disputeReason: null });
      const otherPlayerId = getPerspective(game, playerId).opponentId;
      const credibilityDelta = playerId === penalizedId ? -DISPUTE_PENALTY : 0;
      await addRuling(
        transaction,
        { playerId, kind, gameId, otherPlayerId, credibilityDelta, note },
        now,
      );
    }
  });
