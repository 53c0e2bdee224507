import { calculateRatingChange, calculateSkillDelta } from '@jabstep/shared';
import { ledger } from '../../functions/src/games/ledger';
import { games } from '../../functions/src/games/store';
import { compareDocument, type Mismatch } from './mismatch';
import type { GameSide } from './replay';

function checkSide(side: GameSide, opposingSide: GameSide, ratingDelta: number): Mismatch[] {
  const skillDelta = side.isRated ? calculateSkillDelta(side.inputs, opposingSide.inputs) : 0;
  return compareDocument(ledger.doc(side.entry.id), side.entry, { ratingDelta, skillDelta });
}

/** Recomputes a game's deltas, and compares them with the game and its two ledger entries. */
export function checkSettlement(first: GameSide, second: GameSide): Mismatch[] {
  const [winner, loser] =
    first.inputs.score > second.inputs.score ? [first, second] : [second, first];
  const { game, isRated } = winner;
  const { winnerDelta, loserDelta } = isRated
    ? calculateRatingChange(winner.inputs, loser.inputs)
    : { winnerDelta: 0, loserDelta: 0 };
  return [
    compareDocument(games.doc(game.id), game, {
      winnerId: winner.entry.playerId,
      countsForRating: isRated,
      ratingDeltaWinner: winnerDelta,
      ratingDeltaLoser: loserDelta,
      settledAt: winner.entry.createdAt,
    }),
    checkSide(winner, loser, winnerDelta),
    checkSide(loser, winner, loserDelta),
  ].flat();
}
