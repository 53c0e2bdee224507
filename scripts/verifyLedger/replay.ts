import {
  advanceStreak,
  clampCredibility,
  getPerspective,
  isUnderPairLimit,
  MAX_RATED_GAMES_PER_PAIR,
  STARTING_CREDIBILITY,
  STARTING_RATING,
  type Game,
  type HeadToHead,
  type PlayerRecord,
  type RatingInputs,
  type SkillInputs,
} from '@jabstep/shared';
import { keyBy } from 'es-toolkit';
import type { LedgerEntry } from '../../functions/src/games/ledger';
import type { PlayerSnapshot } from './snapshots';

/** One player's state just before a game was settled. */
export interface GameSide {
  game: Game;
  entry: LedgerEntry;
  inputs: RatingInputs & SkillInputs;
  isRated: boolean;
}

/** What one player's games and ledger entries add up to. */
export interface Replay {
  totals: RatingInputs & PlayerRecord;
  skill: number;
  badgeCounts: Map<string, number>;
  headToHeads: Map<string, Pick<HeadToHead, 'wins' | 'losses' | 'recentRatedAt'>>;
  sides: GameSide[];
}

function applyGame(replay: Replay, game: Game, entry: LedgerEntry): void {
  const { totals, badgeCounts, headToHeads } = replay;
  const { opponentId, ownScore, isWinner, receivedEndorsements } = getPerspective(
    game,
    entry.playerId,
  );
  const headToHead = headToHeads.get(opponentId) ?? { wins: 0, losses: 0, recentRatedAt: [] };
  headToHeads.set(opponentId, headToHead);
  const isRated = isUnderPairLimit(headToHead.recentRatedAt, entry.createdAt);

  // The entry's opening balances are verified separately. Using them here keeps one wrong delta
  // from causing a mismatch in every later game.
  const inputs = {
    rating: entry.ratingBefore,
    credibility: entry.credibilityBefore,
    ratedGameCount: totals.ratedGameCount,
    skill: replay.skill,
    score: ownScore,
  };
  replay.sides.push({ game, entry, inputs, isRated });

  const resultField = isWinner ? 'wins' : 'losses';
  totals[resultField]++;
  headToHead[resultField]++;
  totals.currentStreak = advanceStreak(totals.currentStreak, isWinner);
  totals.longestStreak = Math.max(totals.longestStreak, totals.currentStreak);
  if (isRated) {
    totals.ratedGameCount++;
    headToHead.recentRatedAt.push(entry.createdAt);
    if (headToHead.recentRatedAt.length > MAX_RATED_GAMES_PER_PAIR)
      headToHead.recentRatedAt.shift();
  }
  for (const badgeKey of receivedEndorsements) {
    badgeCounts.set(badgeKey, (badgeCounts.get(badgeKey) ?? 0) + 1);
  }
}

/** Follows ledger order, because concurrent settlements can commit out of timestamp order. */
export function replayPlayer({ entries, playerGames }: PlayerSnapshot): Replay {
  const gamesById = keyBy(playerGames, ({ id }) => id);
  const totals = {
    rating: STARTING_RATING,
    credibility: STARTING_CREDIBILITY,
    ratedGameCount: 0,
    wins: 0,
    losses: 0,
    currentStreak: 0,
    longestStreak: 0,
  };
  const replay: Replay = {
    totals,
    skill: STARTING_RATING,
    badgeCounts: new Map(),
    headToHeads: new Map(),
    sides: [],
  };
  for (const entry of entries) {
    const game = gamesById[entry.sourceId];
    if (entry.kind === 'game' && game?.status === 'confirmed') applyGame(replay, game, entry);
    totals.rating += entry.ratingDelta;
    totals.credibility = clampCredibility(totals.credibility + entry.credibilityDelta);
    replay.skill += entry.skillDelta;
  }
  return replay;
}
