import {
  clampCredibility,
  type GameExplanation,
  type RatingHistory,
  type RatingInputs,
  type RatingPoint,
} from '@jabstep/shared';
import { adjustSkill } from '../matchmaking/skills';
import { getCollection } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';
import { players, savePlayer } from '../players/store';

const MAX_RATING_POINTS = 600;

export interface GameCalculation extends Pick<GameExplanation, 'badges' | 'streakAfter'> {
  ratedGameCountBefore: number;
  opponent: RatingInputs;
  baseGain: number;
}

/** The server-only, append-only record of one change to a player's rating or credibility. */
export interface LedgerEntry {
  id: string;
  playerId: string;
  /** The entry's zero-based index among the player's entries. */
  sequence: number;
  kind: 'game' | 'penalty' | 'reversal';
  /** The game or report that caused the entry. */
  sourceId: string;
  ratingBefore: number;
  ratingDelta: number;
  credibilityBefore: number;
  /** Before clamping to 0–100. */
  credibilityDelta: number;
  skillDelta: number;
  calculation: GameCalculation | null;
  createdAt: Date;
}

type LedgerKey = Pick<LedgerEntry, 'playerId' | 'kind' | 'sourceId'>;
type LedgerChange = LedgerKey &
  Pick<LedgerEntry, 'ratingDelta' | 'credibilityDelta' | 'skillDelta' | 'calculation'>;

export const ledger = getCollection<LedgerEntry>('ledger');
export const ratingHistories = getCollection<RatingHistory>('ratingHistories');

export function getLedgerReference({ kind, sourceId, playerId }: LedgerKey) {
  return ledger.doc(`${sourceId}:${playerId}:${kind}`);
}

/** Past `MAX_RATING_POINTS`, drops every second point of the older half to bound the size. */
function downsamplePoints(points: RatingPoint[]): RatingPoint[] {
  if (points.length <= MAX_RATING_POINTS) return points;
  return points.filter((_, index) => index >= MAX_RATING_POINTS / 2 || index % 2 === 0);
}

/** The only way to change a rating, credibility or skill. Post each `LedgerKey` at most once. */
export async function postLedgerEntry(
  transaction: Transaction,
  change: LedgerChange,
  now: Date,
): Promise<void> {
  const player = await transaction.getExisting(players.doc(change.playerId));
  const rating = player.rating + change.ratingDelta;
  transaction.set(getLedgerReference(change), {
    ...change,
    sequence: player.ledgerEntryCount,
    ratingBefore: player.rating,
    credibilityBefore: player.credibility,
    createdAt: now,
  });
  await savePlayer(transaction, player.id, {
    rating,
    credibility: clampCredibility(player.credibility + change.credibilityDelta),
    ledgerEntryCount: player.ledgerEntryCount + 1,
  });
  if (change.skillDelta !== 0) await adjustSkill(transaction, player.id, change.skillDelta);
  if (change.ratingDelta !== 0) {
    const history = await transaction.get(ratingHistories.doc(player.id));
    transaction.set(ratingHistories.doc(player.id), {
      points: downsamplePoints([...(history?.points ?? []), { rating, at: now }]),
    });
  }
}
