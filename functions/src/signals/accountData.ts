import type { AccountDataProvider } from '../platform/accountData';

export const signalAccountData: AccountDataProvider = {
  exportData: async () => ({}),
  deleteData: async () => {},
};
