import {
  addMilliseconds,
  DAY_MS,
  type GamePerspective,
  type HeadToHead,
  type Player,
} from '@jabstep/shared';
import { groupBy, orderBy, sumBy, uniq } from 'es-toolkit';
import { INPUT_LIMITS } from './thresholds';

/** A resolved game from the side of the player being evaluated. */
export interface SignalGame extends Pick<
  GamePerspective,
  'opponentId' | 'isReporter' | 'isWinner' | 'ratingDelta'
> {
  createdAt: Date;
  resolvedAt: Date;
}

export type SignalPlayer = Pick<Player, 'id' | 'lastActiveAt'>;

/** The evaluated player's all-time record against the opponent `id`. */
export interface OpponentRecord extends Pick<HeadToHead, 'id' | 'wins' | 'losses'> {
  /** The opponent's confirmed games against anyone. */
  totalGameCount: number;
}

/** Returns at most `limit` games resolved at or after `since`, newest first. */
type GameQuery = (playerId: string, since: Date, limit: number) => Promise<SignalGame[]>;

/** The reads that detection needs. Firestore and the benchmark's simulation each implement it. */
export interface SignalSource {
  listConfirmedGames: GameQuery;
  /** Games that were sent to the player and expired. */
  listExpiredGames: GameQuery;
  /** Games that the player cancelled by blocking the other side. */
  listBlockedGames: GameQuery;
  listOpponentRecords(playerId: string, opponentIds: string[]): Promise<OpponentRecord[]>;
  /** Returns at most `limit` of `candidateIds` with whom `playerId` has a confirmed game. */
  filterPastOpponents(playerId: string, candidateIds: string[], limit: number): Promise<string[]>;
}

/** An account that logged a win over the player and got no answer. */
export interface Claimant {
  id: string;
  /**
   * The player's confirmed opponents who link the claimant to the player: the claimant itself if
   * the two have a confirmed game, otherwise some opponents that they have in common.
   */
  contactIds: string[];
}

export interface SignalInputs {
  lastActiveAt: Date;
  /** Newest first. */
  confirmedGames: SignalGame[];
  /** Losses sent to the player that expired. */
  expiredLosses: SignalGame[];
  /** Losses sent to the player that the player cancelled by a block. */
  blockedLosses: SignalGame[];
  /** The opponents from whom the player gained the most in `confirmedGames`. */
  feederCandidates: OpponentRecord[];
  claimants: Claimant[];
}

export function sumRatingDeltas(games: SignalGame[]): number {
  return sumBy(games, (game) => game.ratingDelta ?? 0);
}

export function listOpponentIds(games: SignalGame[]): string[] {
  return uniq(games.map((game) => game.opponentId));
}

function isReceivedLoss(game: SignalGame): boolean {
  return !game.isReporter && !game.isWinner;
}

function listFeederCandidateIds(confirmedGames: SignalGame[]): string[] {
  const gains = Object.entries(groupBy(confirmedGames, (game) => game.opponentId))
    .map(([id, games]) => ({ id, netPoints: sumRatingDeltas(games) }))
    .filter(({ netPoints }) => netPoints > 0);
  return orderBy(gains, ['netPoints'], ['desc'])
    .slice(0, INPUT_LIMITS.feederCandidates)
    .map(({ id }) => id);
}

async function loadClaimant(
  source: SignalSource,
  id: string,
  playerId: string,
  recentOpponentIds: string[],
): Promise<Claimant> {
  if (recentOpponentIds.includes(id)) return { id, contactIds: [id] };
  const pastOpponentIds = await source.filterPastOpponents(
    id,
    [playerId, ...recentOpponentIds.slice(0, INPUT_LIMITS.contacts)],
    INPUT_LIMITS.contactsPerClaimant,
  );
  return { id, contactIds: pastOpponentIds.includes(playerId) ? [id] : pastOpponentIds };
}

export async function loadSignalInputs(
  source: SignalSource,
  player: SignalPlayer,
  now: Date,
): Promise<SignalInputs> {
  const since = addMilliseconds(now, -INPUT_LIMITS.lookbackDays * DAY_MS);
  const [confirmedGames, expiredGames, blockedGames] = await Promise.all([
    source.listConfirmedGames(player.id, since, INPUT_LIMITS.confirmedGames),
    source.listExpiredGames(player.id, since, INPUT_LIMITS.expiredGames),
    source.listBlockedGames(player.id, since, INPUT_LIMITS.blockedGames),
  ]);
  const expiredLosses = expiredGames.filter(isReceivedLoss);
  const blockedLosses = blockedGames.filter(isReceivedLoss);
  const recentOpponentIds = listOpponentIds(confirmedGames);
  const claimantIds = listOpponentIds([...expiredLosses, ...blockedLosses]).slice(
    0,
    INPUT_LIMITS.claimants,
  );
  const [feederCandidates, claimants] = await Promise.all([
    source.listOpponentRecords(player.id, listFeederCandidateIds(confirmedGames)),
    Promise.all(claimantIds.map((id) => loadClaimant(source, id, player.id, recentOpponentIds))),
  ]);
  return {
    lastActiveAt: player.lastActiveAt,
    confirmedGames,
    expiredLosses,
    blockedLosses,
    feederCandidates,
    claimants,
  };
}
