import { findTournamentEntry, isMatchPlayer } from '@jabstep/shared';
import { pick } from 'es-toolkit';
import type { AccountDataProvider } from '../platform/accountData';
import { readQuery } from '../platform/firestore';
import { queryPlayerTournaments } from './store';
import { withdrawFromTournaments } from './withdrawal';

export const tournamentAccountData: AccountDataProvider = {
  async exportData(playerId) {
    const ownTournaments = await readQuery(queryPlayerTournaments(playerId));
    return {
      tournaments: ownTournaments.map((tournament) => ({
        ...pick(tournament, ['id', 'groupId', 'name', 'format', 'startsOn', 'status']),
        entry: findTournamentEntry(tournament, playerId),
        matches: tournament.matches.filter((match) => isMatchPlayer(match, playerId)),
      })),
    };
  },

  // Decided matches stay for the other players, as confirmed games do. They hold only the id.
  deleteData: (playerId, now) => withdrawFromTournaments(playerId, null, now),
};
