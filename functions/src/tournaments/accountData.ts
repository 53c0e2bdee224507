import type { AccountDataProvider } from '../platform/accountData';

export const tournamentAccountData: AccountDataProvider = {
  exportData: async () => ({}),
  deleteData: async () => {},
};
