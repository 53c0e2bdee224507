import { pick, without } from 'es-toolkit';
import type { AccountDataProvider } from '../platform/accountData';
import { readQuery } from '../platform/firestore';
import { runTransaction } from '../platform/transaction';
import { withdrawFromRuns } from './lifecycle';
import { runs, saveRun } from './store';

function readAllOwnRuns(playerId: string) {
  return readQuery(runs.where('participantIds', 'array-contains', playerId));
}

export const runAccountData: AccountDataProvider = {
  async exportData(playerId) {
    const ownRuns = await readAllOwnRuns(playerId);
    return {
      runs: ownRuns.map((run) =>
        pick(run, [
          'id',
          'hostId',
          'groupId',
          'courtId',
          'startsAt',
          'timeZone',
          'status',
          'challenge',
        ]),
      ),
    };
  },

  async deleteData(playerId, now) {
    await withdrawFromRuns(playerId, () => true, now);
    // Past attendance records where the player has been.
    for (const { id } of await readAllOwnRuns(playerId)) {
      await runTransaction(async (transaction) => {
        const run = await transaction.getExisting(runs.doc(id));
        saveRun(transaction, { ...run, attendeeIds: without(run.attendeeIds, playerId) });
      });
    }
  },
};
