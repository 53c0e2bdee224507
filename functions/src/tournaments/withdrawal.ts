import { withdrawTournamentEntry } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { lockGroupAsAdmin } from '../groups/store';
import { readQuery } from '../platform/firestore';
import { runTransaction } from '../platform/transaction';
import { changeAsMember, commitTournament, lockTournament } from './changes';
import { queryPlayerTournaments } from './store';

export const withdrawFromTournament: Handler<'withdrawFromTournament'> = (input, context) =>
  changeAsMember(input.tournamentId, context, async (tournament, transaction) => {
    const callerId = context.viewer.id;
    const playerId = input.playerId ?? callerId;
    if (playerId !== callerId) await lockGroupAsAdmin(transaction, tournament.groupId, callerId);
    withdrawTournamentEntry(tournament, playerId);
  });

/**
 * Withdraws the player from the unfinished tournaments of `groupId`, or of all groups if it is
 * `null`.
 */
export async function withdrawFromTournaments(
  playerId: string,
  groupId: string | null,
  now: Date,
): Promise<void> {
  const unfinishedTournaments = await readQuery(
    queryPlayerTournaments(playerId).where('status', 'in', ['draft', 'active']),
  );
  for (const candidate of unfinishedTournaments) {
    if (groupId && candidate.groupId !== groupId) continue;
    await runTransaction(async (transaction) => {
      const tournament = await lockTournament(transaction, candidate.id);
      if (!tournament) return;
      withdrawTournamentEntry(tournament, playerId);
      await commitTournament(transaction, tournament, { now });
    });
  }
}
