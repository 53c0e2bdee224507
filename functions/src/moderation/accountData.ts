import type { AccountDataProvider } from '../platform/accountData';

export const moderationAccountData: AccountDataProvider = {
  exportData: async () => ({}),
  deleteData: async () => {},
};
