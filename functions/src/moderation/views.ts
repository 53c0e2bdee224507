import {
  PLACEHOLDER_NAMES,
  PLAYER_SUMMARY_FIELDS,
  serializeDates,
  type Game,
  type Player,
  type PlayerLabel,
  type PlayerSummary,
  type Report,
  type ReviewedGame,
  type ReviewedReport,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import { getLedgerReference, ledger } from '../games/ledger';
import { readDocumentsById } from '../platform/firestore';
import { players } from '../players/store';

export function summarizePlayer(player: Player): PlayerSummary {
  return serializeDates(pick(player, PLAYER_SUMMARY_FIELDS));
}

/** Reads `playerIds` in one batch and returns a getter for their labels. */
export async function loadPlayerLabels(playerIds: string[]): Promise<(id: string) => PlayerLabel> {
  const playersById = await readDocumentsById(players, playerIds);
  return (id) => ({
    id,
    displayName: playersById.get(id)?.displayName ?? PLACEHOLDER_NAMES.deleted,
  });
}

function getReversalId(game: Game): string {
  return getLedgerReference({ kind: 'reversal', sourceId: game.id, playerId: game.winnerId }).id;
}

/** Reads what `games` refer to and returns a function that converts any one of them. */
export async function loadGameConverter(games: Game[]): Promise<(game: Game) => ReviewedGame> {
  const [getLabel, reversalsById] = await Promise.all([
    loadPlayerLabels(games.flatMap((game) => game.playerIds)),
    readDocumentsById(ledger, games.filter((game) => game.settledAt).map(getReversalId)),
  ]);
  return (game) => ({
    ...serializeDates(game),
    courtId: null,
    reporter: getLabel(game.reporterId),
    opponent: getLabel(game.opponentId),
    isReversed: reversalsById.has(getReversalId(game)),
  });
}

/** Reads the authors of `reports` and returns a function that converts any one of them. */
export async function loadReportConverter(
  reports: Report[],
): Promise<(report: Report) => ReviewedReport> {
  const getLabel = await loadPlayerLabels(reports.map((report) => report.reporterId));
  return (report) => ({ ...serializeDates(report), reporter: getLabel(report.reporterId) });
}
