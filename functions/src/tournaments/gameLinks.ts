import type { Game } from '@jabstep/shared';
import type { Transaction } from '../platform/transaction';

/** Links `game` to the match and sets `game.tournamentMatchId`. A match that is not open is ignored. */
export async function linkGameToMatch(
  _transaction: Transaction,
  _game: Game,
  _matchId: string,
  _now: Date,
): Promise<void> {}

/** Closes the match of the settled `game`, if it has one. */
export async function closeLinkedMatch(
  _transaction: Transaction,
  _game: Game,
  _now: Date,
): Promise<void> {}

/** Reopens the match of the cancelled or expired `game`, if it has one. */
export async function reopenLinkedMatch(_transaction: Transaction, _game: Game): Promise<void> {}
