import { pick } from 'es-toolkit';
import type { AccountDataProvider } from '../platform/accountData';
import {
  deleteQueryResults,
  readDocument,
  readQuery,
  updateQueryResults,
} from '../platform/firestore';
import { reports } from '../social/store';
import { moderators } from './moderators';
import { auditLog, holdReviews, queryAuditEntries, queryRulings, rulings } from './store';

export const moderationAccountData: AccountDataProvider = {
  async exportData(playerId) {
    // Other audit entries are omitted: they identify reporters, and `rulings` covers them.
    const suspensions = await readQuery(
      auditLog.where('subjectId', '==', playerId).where('action', '==', 'player_suspended'),
    );
    return {
      rulings: await readQuery(queryRulings(playerId).orderBy('createdAt', 'desc')),
      suspensions: suspensions.map((entry) => pick(entry, ['note', 'createdAt'])),
      moderatorRole: await readDocument(moderators.doc(playerId)),
    };
  },

  async deleteData(playerId) {
    await moderators.doc(playerId).delete();
    await holdReviews.doc(playerId).delete();
    await deleteQueryResults(queryRulings(playerId));

    // Free text can name the player. An open report keeps its note until the case closes.
    await updateQueryResults(queryAuditEntries(playerId), { note: null });
    await updateQueryResults(rulings.where('otherPlayerId', '==', playerId), { note: null });
    const closedReports = reports.where('status', 'in', ['actioned', 'dismissed']);
    for (const field of ['reporterId', 'targetPlayerId'])
      await updateQueryResults(closedReports.where(field, '==', playerId), { note: null });
  },
};
