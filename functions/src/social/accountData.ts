import type { AccountDataProvider } from '../platform/accountData';
import { deleteQueryResults, readDocument, readQuery } from '../platform/firestore';
import { runTransaction } from '../platform/transaction';
import { blockLists } from '../privacy/viewer';
import { removeBlock } from './blocks';
import { endFriendship } from './friends';
import { blockCancellations, blocks, queryFriendships, reports } from './store';

export const socialAccountData: AccountDataProvider = {
  exportData: async (playerId) => ({
    friendships: await readQuery(queryFriendships(playerId)),
    blocks: await readQuery(blocks.where('blockerId', '==', playerId)),
    reportsFiled: await readQuery(reports.where('reporterId', '==', playerId)),
  }),

  async deleteData(playerId) {
    for (const { id } of await readQuery(queryFriendships(playerId))) {
      await runTransaction((transaction) => endFriendship(transaction, id));
    }
    for (const otherId of (await readDocument(blockLists.doc(playerId)))?.playerIds ?? []) {
      await removeBlock(playerId, otherId);
      await removeBlock(otherId, playerId);
    }
    await blockLists.doc(playerId).delete();
    await deleteQueryResults(blockCancellations.where('blockerId', '==', playerId));
  },
};
