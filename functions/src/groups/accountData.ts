import type { ChatMessage } from '@jabstep/shared';
import type { AccountDataProvider } from '../platform/accountData';
import {
  deleteQueryResults,
  getCollectionGroup,
  readQuery,
  updateQueryResults,
} from '../platform/firestore';
import { departFromGroup } from './membership';
import { groupBans, type GroupMember } from './store';

function queryMemberships(playerId: string) {
  return getCollectionGroup<GroupMember>('members').where('playerId', '==', playerId);
}

function queryMessages(playerId: string) {
  return getCollectionGroup<ChatMessage>('messages').where('authorId', '==', playerId);
}

export const groupAccountData: AccountDataProvider = {
  exportData: async (playerId) => ({
    groupMemberships: await readQuery(queryMemberships(playerId)),
    messages: await readQuery(queryMessages(playerId)),
  }),

  async deleteData(playerId, now) {
    await updateQueryResults(queryMessages(playerId), { text: null });
    for (const { groupId } of await readQuery(queryMemberships(playerId)))
      await departFromGroup(groupId, playerId, now);
    await deleteQueryResults(groupBans.where('playerId', '==', playerId));
  },
};
