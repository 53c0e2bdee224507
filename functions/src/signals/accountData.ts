import { pick } from 'es-toolkit';
import type { AccountDataProvider } from '../platform/accountData';
import { deleteQueryResults, readQuery } from '../platform/firestore';
import { queryPlayerSignals } from './store';

export const signalAccountData: AccountDataProvider = {
  async exportData(playerId) {
    // An open signal would reveal an investigation, and the evidence holds other players' figures.
    const closedSignals = await readQuery(
      queryPlayerSignals(playerId).where('status', '==', 'closed'),
    );
    return {
      closedSignals: closedSignals.map((signal) =>
        pick(signal, ['kind', 'createdAt', 'resolvedAt']),
      ),
    };
  },

  // Signals about other players keep this player's id, as their games do.
  deleteData: (playerId) => deleteQueryResults(queryPlayerSignals(playerId)),
};
