import {
  advanceStreak,
  calculateRatingChange,
  calculateSkillDelta,
  getPerspective,
  isUnderPairLimit,
  MAX_RATED_GAMES_PER_PAIR,
  type BadgeKey,
  type Game,
  type HeadToHead,
  type Player,
  type RatingChange,
  type SkillInputs,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import { recordCourtVisit } from '../courts/store';
import { readSkill, skills } from '../matchmaking/skills';
import { preferences } from '../notifications/store';
import type { Transaction } from '../platform/transaction';
import { players, savePlayer } from '../players/store';
import { closeLinkedMatch } from '../tournaments/gameLinks';
import { awardEndorsements, removeRepeatedEndorsements } from './badges';
import { postLedgerEntry, ratingHistories } from './ledger';
import { games, getBadges, getHeadToHeads } from './store';

const NO_RATING_CHANGE: RatingChange = { baseGain: 0, winnerDelta: 0, loserDelta: 0 };

/** One player's state before the game is applied. */
interface Side {
  player: Player;
  headToHead: HeadToHead | undefined;
  skillInputs: SkillInputs;
  givenEndorsements: BadgeKey[];
}

interface Settlement {
  game: Game;
  isRated: boolean;
  ratingChange: RatingChange;
  now: Date;
}

function listSideReferences(game: Game, playerId: string) {
  const { opponentId, receivedEndorsements } = getPerspective(game, playerId);
  return [
    players.doc(playerId),
    skills.doc(playerId),
    ratingHistories.doc(playerId),
    preferences.doc(playerId),
    getHeadToHeads(playerId).doc(opponentId),
    ...receivedEndorsements.map((badgeKey) => getBadges(playerId).doc(badgeKey)),
  ];
}

async function readSide(
  transaction: Transaction,
  game: Game,
  playerId: string,
  now: Date,
): Promise<Side> {
  const { opponentId, ownScore, givenEndorsements } = getPerspective(game, playerId);
  const player = await transaction.getExisting(players.doc(playerId));
  const headToHead = await transaction.get(getHeadToHeads(playerId).doc(opponentId));
  const skill = await readSkill(transaction, playerId);
  return {
    player,
    headToHead,
    skillInputs: { skill: skill.value, ratedGameCount: player.ratedGameCount, score: ownScore },
    givenEndorsements: removeRepeatedEndorsements(givenEndorsements, headToHead, now),
  };
}

function advanceHeadToHead(
  { player, headToHead, givenEndorsements }: Side,
  { game, isRated, now }: Settlement,
): Omit<HeadToHead, 'id'> {
  const { wins = 0, losses = 0, recentRatedAt = [], lastEndorsedAt = {} } = headToHead ?? {};
  const isWinner = game.winnerId === player.id;
  return {
    wins: isWinner ? wins + 1 : wins,
    losses: isWinner ? losses : losses + 1,
    lastPlayedAt: now,
    recentRatedAt: isRated
      ? [...recentRatedAt, now].slice(-MAX_RATED_GAMES_PER_PAIR)
      : recentRatedAt,
    lastEndorsedAt: {
      ...lastEndorsedAt,
      ...Object.fromEntries(givenEndorsements.map((badgeKey) => [badgeKey, now])),
    },
  };
}

async function applyToSide(
  transaction: Transaction,
  side: Side,
  opposingSide: Side,
  settlement: Settlement,
): Promise<void> {
  const { game, isRated, ratingChange, now } = settlement;
  const { player } = side;
  const opponent = opposingSide.player;
  const isWinner = game.winnerId === player.id;
  const currentStreak = advanceStreak(player.currentStreak, isWinner);

  await savePlayer(transaction, player.id, {
    wins: isWinner ? player.wins + 1 : player.wins,
    losses: isWinner ? player.losses : player.losses + 1,
    currentStreak,
    longestStreak: Math.max(player.longestStreak, currentStreak),
    ratedGameCount: isRated ? player.ratedGameCount + 1 : player.ratedGameCount,
    lastActiveAt: now,
  });
  transaction.set(getHeadToHeads(player.id).doc(opponent.id), advanceHeadToHead(side, settlement));
  if (game.courtId && player.status !== 'deleted')
    recordCourtVisit(transaction, game.courtId, player.id, now);

  const badges = await awardEndorsements(
    transaction,
    { gameId: game.id, fromId: opponent.id, toId: player.id },
    opposingSide.givenEndorsements,
    now,
  );
  await postLedgerEntry(
    transaction,
    {
      playerId: player.id,
      kind: 'game',
      sourceId: game.id,
      ratingDelta: isWinner ? ratingChange.winnerDelta : ratingChange.loserDelta,
      credibilityDelta: 1,
      skillDelta: isRated ? calculateSkillDelta(side.skillInputs, opposingSide.skillInputs) : 0,
      calculation: {
        ratedGameCountBefore: player.ratedGameCount,
        opponent: pick(opponent, ['rating', 'credibility', 'ratedGameCount']),
        baseGain: ratingChange.baseGain,
        streakAfter: currentStreak,
        badges,
      },
    },
    now,
  );
}

/** Confirms a game and applies all of its effects. Does nothing if the game is already settled. */
export async function settleGame(
  transaction: Transaction,
  gameId: string,
  now: Date,
): Promise<void> {
  const game = await transaction.getExisting(games.doc(gameId));
  if (game.settledAt) return;

  await transaction.prefetch(
    game.playerIds.flatMap((playerId) => listSideReferences(game, playerId)),
  );
  const reporter = await readSide(transaction, game, game.reporterId, now);
  const opponent = await readSide(transaction, game, game.opponentId, now);
  const [winner, loser] =
    game.winnerId === game.reporterId ? [reporter, opponent] : [opponent, reporter];
  const isRated = isUnderPairLimit(reporter.headToHead?.recentRatedAt ?? [], now);
  const ratingChange = isRated
    ? calculateRatingChange(winner.player, loser.player)
    : NO_RATING_CHANGE;

  const settlement = { game, isRated, ratingChange, now };
  await applyToSide(transaction, reporter, opponent, settlement);
  await applyToSide(transaction, opponent, reporter, settlement);
  transaction.update(games.doc(gameId), {
    status: 'confirmed',
    countsForRating: isRated,
    ratingDeltaWinner: ratingChange.winnerDelta,
    ratingDeltaLoser: ratingChange.loserDelta,
    reporterEndorsements: reporter.givenEndorsements,
    opponentEndorsements: opponent.givenEndorsements,
    resolvedAt: now,
    settledAt: now,
  });
  await closeLinkedMatch(transaction, await transaction.getExisting(games.doc(gameId)), now);
}
