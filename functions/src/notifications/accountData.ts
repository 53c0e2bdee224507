import type { AccountDataProvider } from '../platform/accountData';
import { deleteQueryResults, getCollection, readDocument, readQuery } from '../platform/firestore';
import { reminderStates } from './reminderSubscription';
import { getNotifications, preferences } from './store';

function getReadMarks(playerId: string) {
  return getCollection<{ id: string; readAt: Date }>(`preferences/${playerId}/readMarks`);
}

export const notificationAccountData: AccountDataProvider = {
  exportData: async (playerId) => ({
    notifications: await readQuery(getNotifications(playerId)),
    preferences: await readDocument(preferences.doc(playerId)),
    readMarks: await readQuery(getReadMarks(playerId)),
  }),

  async deleteData(playerId) {
    await deleteQueryResults(getNotifications(playerId));
    await deleteQueryResults(getReadMarks(playerId));
    await preferences.doc(playerId).delete();
    await reminderStates.doc(playerId).delete();
  },
};
