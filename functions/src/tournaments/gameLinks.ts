import {
  decideMatch,
  getPerspective,
  getTournamentIdOfMatch,
  isMatchPlayer,
  removeLapsedChallenges,
  type Game,
} from '@jabstep/shared';
import { games } from '../games/store';
import type { Transaction } from '../platform/transaction';
import { commitTournament, lockTournament } from './changes';

/**
 * Links `game` to the match and sets `game.tournamentMatchId`. A match that is not open, or is
 * between other players, is ignored: a queued game must stand whatever became of its match.
 */
export async function linkGameToMatch(
  transaction: Transaction,
  game: Game,
  matchId: string,
  now: Date,
): Promise<void> {
  const tournament = await lockTournament(transaction, getTournamentIdOfMatch(matchId));
  if (!tournament) return;
  removeLapsedChallenges(tournament, now);
  const match = tournament.matches.find(({ id }) => id === matchId);
  if (match?.status !== 'open' || !game.playerIds.every((id) => isMatchPlayer(match, id))) return;
  match.status = 'reported';
  match.gameId = game.id;
  transaction.update(games.doc(game.id), { tournamentMatchId: matchId });
  await commitTournament(transaction, tournament, { now });
}

/** Returns the match that is waiting for the outcome of `game`, if there is one. */
async function lockReportedMatch(transaction: Transaction, game: Game) {
  if (!game.tournamentMatchId) return null;
  const tournamentId = getTournamentIdOfMatch(game.tournamentMatchId);
  const tournament = await lockTournament(transaction, tournamentId);
  const match = tournament?.matches.find(({ gameId }) => gameId === game.id);
  return tournament && match?.status === 'reported' ? { tournament, match } : null;
}

/** Closes the match of the settled `game`, if it has one. */
export async function closeLinkedMatch(
  transaction: Transaction,
  game: Game,
  now: Date,
): Promise<void> {
  const link = await lockReportedMatch(transaction, game);
  if (!link) return;
  const { ownScore, opponentScore } = getPerspective(game, game.winnerId);
  decideMatch(link.tournament, link.match, {
    winnerId: game.winnerId,
    score: { winner: ownScore, loser: opponentScore },
  });
  await commitTournament(transaction, link.tournament, { now });
}

/** Reopens the match of the cancelled or expired `game`, if it has one. */
export async function reopenLinkedMatch(transaction: Transaction, game: Game): Promise<void> {
  const link = await lockReportedMatch(transaction, game);
  if (!link) return;
  link.match.status = 'open';
  link.match.gameId = null;
  await commitTournament(transaction, link.tournament);
}
