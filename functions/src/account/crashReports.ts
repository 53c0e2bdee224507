import { addMilliseconds, DAY_MS, type CrashReport } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { getCollection } from '../platform/firestore';

const CRASH_RETENTION_MS = 30 * DAY_MS;

export const crashReports = getCollection<CrashReport>('crashReports');

export const reportCrash: Handler<'reportCrash'> = async (crash, { now }) => {
  const reference = crashReports.doc();
  await reference.set({
    ...crash,
    id: reference.id,
    createdAt: now,
    expiresAt: addMilliseconds(now, CRASH_RETENTION_MS),
  });
};
