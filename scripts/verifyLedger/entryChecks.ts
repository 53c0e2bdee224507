import {
  clampCredibility,
  DISPUTE_PENALTY,
  REPORT_PENALTY,
  STARTING_CREDIBILITY,
  STARTING_RATING,
  type Game,
} from '@jabstep/shared';
import { getLedgerReference, ledger, type LedgerEntry } from '../../functions/src/games/ledger';
import { compareDocument, type Mismatch } from './mismatch';
import type { PlayerSnapshot } from './snapshots';

function hasLostDispute(game: Game, playerId: string): boolean {
  if (game.status === 'confirmed') return game.disputedAt !== null && game.opponentId === playerId;
  return game.cancelReason === 'moderator' && game.reporterId === playerId;
}

/** Returns `undefined` if nothing justifies the entry. `checkSettlement` covers a game's deltas. */
function deriveDeltas(
  { kind, sourceId, playerId }: LedgerEntry,
  { playerGames, receivedReports, entries }: PlayerSnapshot,
): Partial<LedgerEntry> | undefined {
  const game = playerGames.find(({ id }) => id === sourceId);
  switch (kind) {
    case 'game':
      return game?.status === 'confirmed' ? { credibilityDelta: 1 } : undefined;
    case 'penalty': {
      const isJustified = game
        ? hasLostDispute(game, playerId)
        : receivedReports.some(({ id, status }) => id === sourceId && status === 'actioned');
      const points = game ? DISPUTE_PENALTY : REPORT_PENALTY;
      return isJustified ? { ratingDelta: 0, skillDelta: 0, credibilityDelta: -points } : undefined;
    }
    case 'reversal': {
      const original = entries.find(
        (entry) => entry.kind === 'game' && entry.sourceId === sourceId,
      );
      if (!original) return undefined;
      const { ratingDelta, skillDelta } = original;
      return { ratingDelta: -ratingDelta, skillDelta: -skillDelta, credibilityDelta: 0 };
    }
  }
}

function deriveOpeningBalances(previous: LedgerEntry | undefined): Partial<LedgerEntry> {
  if (!previous) {
    return { sequence: 0, ratingBefore: STARTING_RATING, credibilityBefore: STARTING_CREDIBILITY };
  }
  return {
    sequence: previous.sequence + 1,
    ratingBefore: previous.ratingBefore + previous.ratingDelta,
    credibilityBefore: clampCredibility(previous.credibilityBefore + previous.credibilityDelta),
  };
}

/** Checks that each entry has a source, is that source's only one, and continues the previous. */
export function checkEntries(snapshot: PlayerSnapshot): Mismatch[] {
  return snapshot.entries.flatMap((entry, index, entries) => {
    const isDuplicate = entry.id !== getLedgerReference(entry).id;
    const deltas = isDuplicate ? undefined : deriveDeltas(entry, snapshot);
    const expected = deltas && { ...deriveOpeningBalances(entries[index - 1]), ...deltas };
    return compareDocument(ledger.doc(entry.id), entry, expected);
  });
}

/** Checks that each of the player's confirmed games has a ledger entry. */
export function checkGameCoverage({ player, playerGames, entries }: PlayerSnapshot): Mismatch[] {
  return playerGames
    .filter(({ status }) => status === 'confirmed')
    .flatMap((game) => {
      const reference = getLedgerReference({
        kind: 'game',
        sourceId: game.id,
        playerId: player.id,
      });
      const entry = entries.find(({ id }) => id === reference.id);
      return compareDocument(reference, entry, {});
    });
}
