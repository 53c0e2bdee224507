import { DAY_MS, HOUR_MS, isWithinWindow, type Serialized } from '../time';
import type { BadgeKey } from './badges';

export const MAX_SCORE = 50;
export const GAME_EXPIRY_MS = 72 * HOUR_MS;
export const MAX_RATED_GAMES_PER_PAIR = 3;
const SAME_GAME_WINDOW_MS = 12 * HOUR_MS;

export const GAME_STATUS_LABELS = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  disputed: 'Disputed',
  expired: 'Expired',
  cancelled: 'Cancelled',
} as const;
export type GameStatus = keyof typeof GAME_STATUS_LABELS;

/** `unavailable` covers blocks, suspensions and deletions, which must be indistinguishable. */
export type CancelReason = 'withdrawn' | 'duplicate' | 'unavailable' | 'moderator';

/** The `games/{id}` document. Both of its players can read it. */
export interface Game {
  id: string;
  clientId: string;
  reporterId: string;
  opponentId: string;
  playerIds: string[];
  pairId: string;
  reporterScore: number;
  opponentScore: number;
  winnerId: string;
  courtId: string | null;
  tournamentMatchId: string | null;
  /** Badges that the reporter gave the opponent. */
  reporterEndorsements: BadgeKey[];
  /** Badges that the opponent gave the reporter. */
  opponentEndorsements: BadgeKey[];
  status: GameStatus;
  disputeReason: string | null;
  disputedAt: Date | null;
  cancelReason: CancelReason | null;
  /** The other copy, if both players logged this game and one of them merged the two. */
  mergedGameId: string | null;
  ratingDeltaWinner: number | null;
  ratingDeltaLoser: number | null;
  countsForRating: boolean;
  /** From the reporter's phone. Expiry uses `createdAt`. */
  playedAt: Date;
  createdAt: Date;
  resolvedAt: Date | null;
  settledAt: Date | null;
}

type AnyGame = Game | Serialized<Game>;

/** The `players/{uid}/headToHeads/{opponentId}` document. */
export interface HeadToHead {
  id: string;
  wins: number;
  losses: number;
  lastPlayedAt: Date;
  /** Confirmation times of the pair's latest rated games. */
  recentRatedAt: Date[];
  /** When the owner last gave the opponent each badge. */
  lastEndorsedAt: Partial<Record<BadgeKey, Date>>;
}

export function createPairId(firstPlayerId: string, secondPlayerId: string): string {
  return [firstPlayerId, secondPlayerId].sort().join(':');
}

export function isUnderPairLimit(recentRatedAt: (Date | string)[], now: Date): boolean {
  return (
    recentRatedAt.filter((ratedAt) => isWithinWindow(ratedAt, DAY_MS, now)).length <
    MAX_RATED_GAMES_PER_PAIR
  );
}

/** The stored status, except that an overdue pending game is expired before the sweep reaches it. */
export function getEffectiveStatus(game: AnyGame, now: Date): GameStatus {
  return game.status === 'pending' && !isWithinWindow(game.createdAt, GAME_EXPIRY_MS, now)
    ? 'expired'
    : game.status;
}

export interface GamePerspective {
  opponentId: string;
  ownScore: number;
  opponentScore: number;
  isReporter: boolean;
  isWinner: boolean;
  /** `null` unless the game is settled and rated. */
  ratingDelta: number | null;
  givenEndorsements: BadgeKey[];
  receivedEndorsements: BadgeKey[];
}

export function getPerspective(game: AnyGame, playerId: string): GamePerspective {
  const isReporter = game.reporterId === playerId;
  const isWinner = game.winnerId === playerId;
  const ratingDelta = isWinner ? game.ratingDeltaWinner : game.ratingDeltaLoser;
  return {
    opponentId: isReporter ? game.opponentId : game.reporterId,
    ownScore: isReporter ? game.reporterScore : game.opponentScore,
    opponentScore: isReporter ? game.opponentScore : game.reporterScore,
    isReporter,
    isWinner,
    ratingDelta: game.countsForRating ? ratingDelta : null,
    givenEndorsements: isReporter ? game.reporterEndorsements : game.opponentEndorsements,
    receivedEndorsements: isReporter ? game.opponentEndorsements : game.reporterEndorsements,
  };
}

/** Whether `candidate` looks like the other player's copy of `game`. A copy can be merged once. */
export function isTwinGame(game: AnyGame, candidate: AnyGame, now: Date): boolean {
  const playedAtGapMs = Math.abs(
    new Date(game.playedAt).getTime() - new Date(candidate.playedAt).getTime(),
  );
  return (
    ['pending', 'confirmed'].includes(getEffectiveStatus(candidate, now)) &&
    candidate.mergedGameId === null &&
    candidate.reporterId === game.opponentId &&
    candidate.opponentId === game.reporterId &&
    candidate.reporterScore === game.opponentScore &&
    candidate.opponentScore === game.reporterScore &&
    playedAtGapMs <= SAME_GAME_WINDOW_MS
  );
}
