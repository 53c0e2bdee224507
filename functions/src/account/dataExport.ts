import { serializeDates } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { ACCOUNT_DATA_PROVIDERS } from './providers';

const EXPORT_FORMAT_VERSION = 1;

export const exportData: Handler<'exportData'> = async (_input, { account, now }) => {
  const sections = await Promise.all(
    ACCOUNT_DATA_PROVIDERS.map((provider) => provider.exportData(account.uid)),
  );
  return serializeDates({
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now,
    ...Object.fromEntries(sections.flatMap((section) => Object.entries(section))),
  });
};
