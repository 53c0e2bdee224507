import { gameAccountData } from '../games/accountData';
import { groupAccountData } from '../groups/accountData';
import { mailOutbox } from '../mail/outbox';
import { moderationAccountData } from '../moderation/accountData';
import { notificationAccountData } from '../notifications/accountData';
import type { AccountDataProvider } from '../platform/accountData';
import { deleteQueryResults } from '../platform/firestore';
import { playerAccountData } from '../players/accountData';
import { runAccountData } from '../runs/accountData';
import { signalAccountData } from '../signals/accountData';
import { socialAccountData } from '../social/accountData';
import { tournamentAccountData } from '../tournaments/accountData';
import { adminAuth, findUser } from './users';

const loginAccountData: AccountDataProvider = {
  async exportData(uid) {
    const user = await findUser({ uid });
    return {
      login: {
        email: user?.email,
        isEmailVerified: user?.emailVerified,
        providers: user?.providerData.map(({ providerId }) => providerId),
      },
    };
  },

  async deleteData(uid) {
    if (await findUser({ uid })) await adminAuth.deleteUser(uid);
    await deleteQueryResults(mailOutbox.where('mentionedIds', 'array-contains', uid));
  },
};

/**
 * In deletion order. The player is anonymized first, which stops new data from naming them.
 * Notifications come late because earlier steps create some.
 */
export const ACCOUNT_DATA_PROVIDERS = [
  playerAccountData,
  gameAccountData,
  socialAccountData,
  runAccountData,
  tournamentAccountData,
  groupAccountData,
  signalAccountData,
  moderationAccountData,
  notificationAccountData,
  loginAccountData,
];
