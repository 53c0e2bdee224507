import { REPORT_PENALTY, type Report } from '@jabstep/shared';
import { uniq, uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { Handler } from '../api/context';
import { getMessages } from '../groups/store';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { players } from '../players/store';
import { reports } from '../social/store';
import { applyPenalty } from './penalties';
import { addRuling, recordDecision } from './store';

const MAX_REPORTS_PER_DECISION = 50;

interface Incident {
  /** The given report and the incident's other open reports. */
  reports: Report[];
  /** The reported player, then the reporters. */
  playerIds: string[];
  isPenalized: boolean;
}

/** Returns `null` for a report that names no game and no message: it is an incident of its own. */
function queryIncidentReports({ targetPlayerId, gameId, message }: Report): Query<Report> | null {
  const targetReports = reports.where('targetPlayerId', '==', targetPlayerId);
  if (message) return targetReports.where('message.messageId', '==', message.messageId);
  return gameId ? targetReports.where('gameId', '==', gameId) : null;
}

export async function readIncident(
  report: Report,
  runQuery: (query: Query<Report>) => Promise<Report[]>,
): Promise<Incident> {
  const query = queryIncidentReports(report);
  const [openReports, upheldReports] = query
    ? await Promise.all([
        runQuery(query.where('status', '==', 'open').limit(MAX_REPORTS_PER_DECISION)),
        runQuery(query.where('status', '==', 'actioned').limit(1)),
      ])
    : [[], []];
  const incidentReports = uniqBy([report, ...openReports], ({ id }) => id);
  return {
    reports: incidentReports,
    playerIds: uniq([
      report.targetPlayerId,
      ...incidentReports.map(({ reporterId }) => reporterId),
    ]),
    isPenalized: upheldReports.length > 0,
  };
}

async function closeReport(
  transaction: Transaction,
  report: Report,
  status: 'actioned' | 'dismissed',
  now: Date,
): Promise<void> {
  const reporter = await transaction.getExisting(players.doc(report.reporterId));
  const target = await transaction.getExisting(players.doc(report.targetPlayerId));
  const hasDeletedParty = reporter.status === 'deleted' || target.status === 'deleted';
  transaction.update(reports.doc(report.id), {
    status,
    resolvedAt: now,
    message: report.message && { ...report.message, text: null },
    note: hasDeletedParty ? null : report.note,
  });
  await addRuling(
    transaction,
    {
      playerId: reporter.id,
      kind: `report_${status}`,
      otherPlayerId: target.id,
      reportReason: report.reason,
    },
    now,
  );
}

async function removeReportedMessage(transaction: Transaction, { message }: Report): Promise<void> {
  if (!message) return;
  const reference = getMessages(message.groupId).doc(message.messageId);
  if (await transaction.get(reference)) transaction.update(reference, { text: null });
}

async function penalizeTarget(transaction: Transaction, report: Report, now: Date): Promise<void> {
  const playerId = report.targetPlayerId;
  await applyPenalty(transaction, { playerId, sourceId: report.id, points: REPORT_PENALTY }, now);
  // The game and the moderator's note are omitted because either could identify the reporter.
  await addRuling(
    transaction,
    {
      playerId,
      kind: 'report_upheld',
      reportReason: report.reason,
      credibilityDelta: -REPORT_PENALTY,
    },
    now,
  );
}

export const resolveReport: Handler<'resolveReport'> = (input, context) =>
  runTransaction(async (transaction) => {
    const { reportId, note } = input;
    const { now } = context;
    const report = await transaction.get(reports.doc(reportId));
    if (!report) throw new Refusal('case_not_found');
    if (report.status !== 'open') throw new Refusal('case_closed');

    const incident = await readIncident(report, (query) => transaction.query(query));
    const outcome =
      input.outcome === 'upheld' && incident.isPenalized ? 'duplicate' : input.outcome;
    const closedReports = outcome === 'dismissed' ? [report] : incident.reports;
    for (const closedReport of closedReports) {
      const subjectId = closedReport.id;
      const action = subjectId === reportId ? (`report_${outcome}` as const) : 'report_duplicate';
      recordDecision(
        transaction,
        { action, subjectId, playerIds: incident.playerIds, note },
        context,
      );
      await closeReport(
        transaction,
        closedReport,
        outcome === 'dismissed' ? outcome : 'actioned',
        now,
      );
    }
    if (outcome !== 'dismissed') await removeReportedMessage(transaction, report);
    if (outcome === 'upheld') await penalizeTarget(transaction, report, now);
  });
