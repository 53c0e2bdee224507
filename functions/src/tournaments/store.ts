import {
  getChampionId,
  getRemainingPlayerIds,
  type Player,
  type Tournament,
} from '@jabstep/shared';
import { minBy } from 'es-toolkit';
import { getCollection } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';
import { players } from '../players/store';

/** The `tournaments/{id}` document. The added fields are derived, for queries and lists. */
export interface StoredTournament extends Tournament {
  playerIds: string[];
  championId: string | null;
  /** When the oldest open ladder challenge lapses. */
  nextLapseAt: Date | null;
}

export const tournaments = getCollection<StoredTournament>('tournaments');

export function saveTournament(transaction: Transaction, tournament: Tournament): void {
  const lapseTimes = tournament.matches.flatMap(({ status, lapsesAt }) =>
    status === 'open' && lapsesAt ? [lapsesAt] : [],
  );
  transaction.set(tournaments.doc(tournament.id), {
    ...tournament,
    playerIds: tournament.entries.map(({ playerId }) => playerId),
    championId: getChampionId(tournament),
    nextLapseAt: minBy(lapseTimes, (lapsesAt) => lapsesAt.getTime()) ?? null,
  });
}

export function queryPlayerTournaments(playerId: string) {
  return tournaments.where('playerIds', 'array-contains', playerId);
}

/** Returns, by id, the remaining entrants who are active and still members of the group. */
export async function lockEligiblePlayers(
  transaction: Transaction,
  tournament: Tournament,
): Promise<Map<string, Player>> {
  const references = getRemainingPlayerIds(tournament).map((playerId) => players.doc(playerId));
  await transaction.prefetch(references);
  const playersById = new Map<string, Player>();
  for (const reference of references) {
    const player = await transaction.getExisting(reference);
    if (player.status === 'active' && player.groupIds.includes(tournament.groupId))
      playersById.set(player.id, player);
  }
  return playersById;
}
