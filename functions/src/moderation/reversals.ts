import { getPerspective, type Game } from '@jabstep/shared';
import { uniq } from 'es-toolkit';
import type { Handler } from '../api/context';
import { getLedgerReference, postLedgerEntry } from '../games/ledger';
import { games } from '../games/store';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { addRuling, recordDecision } from './store';

async function reverseLedgerEntry(
  transaction: Transaction,
  game: Game,
  playerId: string,
  now: Date,
): Promise<void> {
  const key = { kind: 'reversal', sourceId: game.id, playerId } as const;
  if (await transaction.get(getLedgerReference(key)))
    throw new Refusal('case_closed', { message: 'One of those games is already reversed.' });
  const gameEntry = await transaction.getExisting(getLedgerReference({ ...key, kind: 'game' }));
  // Subtraction avoids the −0 that negation yields.
  const ratingDelta = 0 - gameEntry.ratingDelta;
  const skillDelta = 0 - gameEntry.skillDelta;
  await postLedgerEntry(
    transaction,
    { ...key, ratingDelta, skillDelta, credibilityDelta: 0, calculation: null },
    now,
  );
  const otherPlayerId = getPerspective(game, playerId).opponentId;
  await addRuling(
    transaction,
    { playerId, kind: 'rating_reversed', gameId: game.id, otherPlayerId, ratingDelta },
    now,
  );
}

/** Reverses all of `gameIds` or none. The games and their ledger entries stay as they are. */
export const reverseGames: Handler<'reverseGames'> = ({ gameIds, note }, context) =>
  runTransaction(async (transaction) => {
    const references = uniq(gameIds).map((gameId) => games.doc(gameId));
    await transaction.prefetch(references);
    for (const reference of references) {
      const game = await transaction.get(reference);
      if (!game) throw new Refusal('game_not_found');
      if (!game.settledAt || !game.countsForRating) throw new Refusal('game_not_reversible');
      const { id: subjectId, playerIds } = game;
      recordDecision(transaction, { action: 'game_reversed', subjectId, playerIds, note }, context);
      for (const playerId of playerIds)
        await reverseLedgerEntry(transaction, game, playerId, context.now);
    }
  });
