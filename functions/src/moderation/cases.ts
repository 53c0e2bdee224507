import { serializeDates, type CaseEvidence, type CaseKind } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { games } from '../games/store';
import { readDocument, readQuery } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { players } from '../players/store';
import { signals } from '../signals/store';
import { reports } from '../social/store';
import { loadAuditLogItems } from './logs';
import { readConductRecord, readPlayerSummaries } from './playerRecords';
import { readIncident } from './reports';
import { auditLog, queryRulings, readNewestPage } from './store';
import { loadGameConverter, loadReportConverter, summarizePlayer } from './views';

const MAX_PARTY_RECORDS = 2;

interface StoredCase {
  evidence: CaseEvidence;
  isOpen: boolean;
  /** Everyone who is part of the case, with the accused player first. */
  playerIds: string[];
}

async function readDisputeCase(gameId: string): Promise<StoredCase | null> {
  const game = await readDocument(games.doc(gameId));
  if (!game?.disputedAt) return null;
  const convertGame = await loadGameConverter([game]);
  return {
    evidence: { kind: 'dispute', game: convertGame(game) },
    isOpen: game.status === 'disputed',
    playerIds: [game.reporterId, game.opponentId],
  };
}

async function readReportCase(reportId: string): Promise<StoredCase | null> {
  const report = await readDocument(reports.doc(reportId));
  if (!report) return null;
  const game = report.gameId ? await readDocument(games.doc(report.gameId)) : undefined;
  const [{ playerIds, isPenalized }, convertReport, convertGame] = await Promise.all([
    readIncident(report, readQuery),
    loadReportConverter([report]),
    loadGameConverter(game ? [game] : []),
  ]);
  return {
    evidence: {
      kind: 'report',
      report: convertReport(report),
      game: game ? convertGame(game) : null,
      isPenalized,
    },
    isOpen: report.status === 'open',
    playerIds,
  };
}

async function readHoldCase(playerId: string): Promise<StoredCase | null> {
  const player = await readDocument(players.doc(playerId));
  if (!player) return null;
  const { items: recentRulings } = await readNewestPage(queryRulings(playerId), null);
  const penalties = serializeDates(recentRulings.filter((ruling) => ruling.credibilityDelta < 0));
  return {
    evidence: { kind: 'hold', player: summarizePlayer(player), penalties },
    isOpen: player.heldAt !== null && player.status === 'active',
    playerIds: [playerId],
  };
}

async function readSignalCase(signalId: string): Promise<StoredCase | null> {
  const signal = await readDocument(signals.doc(signalId));
  if (!signal) return null;
  return {
    evidence: { kind: 'signal', signal: serializeDates(signal) },
    isOpen: signal.status === 'open',
    playerIds: [signal.playerId, ...signal.relatedPlayerIds],
  };
}

const CASE_READERS: Record<CaseKind, (caseId: string) => Promise<StoredCase | null>> = {
  dispute: readDisputeCase,
  report: readReportCase,
  hold: readHoldCase,
  signal: readSignalCase,
};

async function readLatestDecision(kind: CaseKind, caseId: string) {
  const subjectEntries = auditLog.where('subjectId', '==', caseId);
  // A hold's subject is the player, who is also the subject of unrelated decisions.
  const closingEntries =
    kind === 'hold'
      ? subjectEntries.where('action', 'in', ['hold_lifted', 'player_suspended'])
      : subjectEntries;
  const entries = await readQuery(closingEntries.orderBy('createdAt', 'desc').limit(1));
  const [decision] = await loadAuditLogItems(entries);
  return decision ?? null;
}

export const getCase: Handler<'getCase'> = async ({ kind, caseId }, { moderatorId }) => {
  const storedCase = await CASE_READERS[kind](caseId);
  if (!storedCase) throw new Refusal('case_not_found');
  const { evidence, isOpen, playerIds } = storedCase;
  if (kind === 'report' && playerIds[0] === moderatorId) throw new Refusal('conflict_of_interest');
  const [parties, otherPlayers, decision] = await Promise.all([
    Promise.all(
      playerIds.slice(0, MAX_PARTY_RECORDS).map((id) => readConductRecord(id, moderatorId)),
    ),
    readPlayerSummaries(playerIds.slice(MAX_PARTY_RECORDS)),
    isOpen ? null : readLatestDecision(kind, caseId),
  ]);
  return {
    evidence,
    isOpen,
    hasConflict: playerIds.includes(moderatorId),
    parties,
    otherPlayers,
    decision,
  };
};
