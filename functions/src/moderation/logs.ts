import { serializeDates, type AuditEntry, type AuditLogItem } from '@jabstep/shared';
import { compact, uniq } from 'es-toolkit';
import { crashReports } from '../account/crashReports';
import { adminAuth } from '../account/users';
import type { Handler } from '../api/context';
import { courts, deletedCourts } from '../courts/store';
import { readDocumentsById } from '../platform/firestore';
import { auditLog, queryAuditEntries, readNewestPage } from './store';
import { loadPlayerLabels } from './views';

async function readEmails(uids: string[]): Promise<Map<string | null, string | undefined>> {
  const { users } = await adminAuth.getUsers(uniq(uids).map((uid) => ({ uid })));
  return new Map(users.map(({ uid, email }) => [uid, email]));
}

function listSubjectIds(entries: AuditEntry[], actionPrefix: 'court_' | 'moderator_'): string[] {
  return entries
    .filter(({ action }) => action.startsWith(actionPrefix))
    .map(({ subjectId }) => subjectId);
}

export async function loadAuditLogItems(entries: AuditEntry[]): Promise<AuditLogItem[]> {
  const courtIds = listSubjectIds(entries, 'court_');
  const moderatorIds = compact(entries.map((entry) => entry.moderatorId));
  const [getLabel, emailsByUid, courtsById, deletedCourtsById] = await Promise.all([
    loadPlayerLabels(entries.flatMap((entry) => entry.playerIds)),
    readEmails([...moderatorIds, ...listSubjectIds(entries, 'moderator_')]),
    readDocumentsById(courts, courtIds),
    readDocumentsById(deletedCourts, courtIds),
  ]);
  return entries.map((entry) => {
    const court = courtsById.get(entry.subjectId) ?? deletedCourtsById.get(entry.subjectId);
    return {
      ...serializeDates(entry),
      moderatorEmail: emailsByUid.get(entry.moderatorId) ?? null,
      subjectName: court?.name ?? emailsByUid.get(entry.subjectId) ?? null,
      players: entry.playerIds.map(getLabel),
    };
  });
}

export const listAuditLog: Handler<'listAuditLog'> = async (
  { playerId, cursor },
  { moderatorId },
) => {
  const query = playerId ? queryAuditEntries(playerId) : auditLog;
  const { items, nextCursor } = await readNewestPage(query, cursor);
  // An entry for a report lists the reported player first, and then those who reported them.
  const visibleItems = items.filter(
    ({ action, playerIds }) => !action.startsWith('report_') || playerIds[0] !== moderatorId,
  );
  return { entries: await loadAuditLogItems(visibleItems), nextCursor };
};

export const listCrashReports: Handler<'listCrashReports'> = async ({ cursor }) => {
  const { items, nextCursor } = await readNewestPage(crashReports, cursor);
  return { crashReports: serializeDates(items), nextCursor };
};
