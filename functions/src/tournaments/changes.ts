import { removeLapsedChallenges, type Tournament } from '@jabstep/shared';
import type { ContextByAccess } from '../api/context';
import { games } from '../games/store';
import { assertMember, lockGroupAsAdmin } from '../groups/store';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { notifyOfChanges, type ChangeContext } from './notifications';
import { saveTournament, tournaments } from './store';
import { syncPlayerSchedules } from './upcomingMatches';

/** Returns a copy of the tournament, to modify and then pass to `commitTournament`. */
export async function lockTournament(
  transaction: Transaction,
  tournamentId: string,
): Promise<Tournament | undefined> {
  return structuredClone(await transaction.get(tournaments.doc(tournamentId)));
}

/** A game whose match no longer refers to it becomes an ordinary game. */
async function unlinkDetachedGames(
  transaction: Transaction,
  previous: Tournament,
  current: Tournament,
): Promise<void> {
  const linkedGameIds = new Set(current.matches.map(({ gameId }) => gameId));
  const references = previous.matches.flatMap(({ status, gameId }) =>
    status === 'reported' && gameId && !linkedGameIds.has(gameId) ? [games.doc(gameId)] : [],
  );
  await transaction.prefetch(references);
  for (const reference of references) transaction.update(reference, { tournamentMatchId: null });
}

/** Saves `tournament` with everything derived from it. Without `context`, nobody is notified. */
export async function commitTournament(
  transaction: Transaction,
  tournament: Tournament,
  context?: ChangeContext,
): Promise<void> {
  const previous = await transaction.getExisting(tournaments.doc(tournament.id));
  saveTournament(transaction, tournament);
  syncPlayerSchedules(transaction, previous, tournament);
  await unlinkDetachedGames(transaction, previous, tournament);
  if (context) await notifyOfChanges(transaction, previous, tournament, context);
}

type Change<Result> = (
  tournament: Tournament,
  transaction: Transaction,
) => Result | Promise<Result>;

/** Runs `applyChange` in a transaction, for a member of the tournament's group. */
export function changeAsMember<Result>(
  tournamentId: string,
  { viewer, now }: ContextByAccess['player'],
  applyChange: Change<Result>,
): Promise<Result> {
  return runTransaction(async (transaction) => {
    const tournament = await lockTournament(transaction, tournamentId);
    if (!tournament) throw new Refusal('tournament_not_found');
    assertMember(viewer, tournament.groupId);
    removeLapsedChallenges(tournament, now);
    const result = await applyChange(tournament, transaction);
    await commitTournament(transaction, tournament, { now, callerId: viewer.id });
    return result;
  });
}

export function changeAsAdmin(
  tournamentId: string,
  context: ContextByAccess['player'],
  applyChange: Change<void>,
): Promise<void> {
  return changeAsMember(tournamentId, context, async (tournament, transaction) => {
    await lockGroupAsAdmin(transaction, tournament.groupId, context.viewer.id);
    await applyChange(tournament, transaction);
  });
}
