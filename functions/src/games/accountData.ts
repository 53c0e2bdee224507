import { omit } from 'es-toolkit';
import { courtVisits } from '../courts/store';
import type { AccountDataProvider } from '../platform/accountData';
import {
  deleteQueryResults,
  readDocument,
  readQuery,
  updateQueryResults,
} from '../platform/firestore';
import { cancelPendingGames } from './cancellation';
import { ledger, ratingHistories } from './ledger';
import { getBadges, getHeadToHeads, queryPlayerGames } from './store';

export const gameAccountData: AccountDataProvider = {
  async exportData(playerId) {
    const ledgerEntries = await readQuery(
      ledger.where('playerId', '==', playerId).orderBy('sequence'),
    );
    return {
      games: await readQuery(queryPlayerGames(playerId).orderBy('createdAt', 'desc')),
      badges: await readQuery(getBadges(playerId)),
      headToHeads: await readQuery(getHeadToHeads(playerId)),
      ratingHistory: (await readDocument(ratingHistories.doc(playerId)))?.points,
      // The omitted fields would reveal the figures of opponents with hidden profiles.
      ledger: ledgerEntries.map((entry) => omit(entry, ['calculation', 'skillDelta'])),
      courtVisits: await readQuery(courtVisits.where('playerId', '==', playerId)),
    };
  },

  async deleteData(playerId, now) {
    await cancelPendingGames(playerId, now);
    // A dispute reason is free text that may name either player.
    await updateQueryResults(
      queryPlayerGames(playerId)
        .where('status', 'in', ['confirmed', 'cancelled'])
        .orderBy('createdAt', 'desc'),
      { disputeReason: null },
    );
    await deleteQueryResults(courtVisits.where('playerId', '==', playerId));
  },
};
