import {
  createPairId,
  createSearchKey,
  idField,
  type ConductRecord,
  type Player,
  type PlayerSummary,
} from '@jabstep/shared';
import { compact, uniqBy } from 'es-toolkit';
import type { Handler } from '../api/context';
import { games, queryPlayerGames } from '../games/store';
import {
  countQueryResults,
  readDocument,
  readDocumentsById,
  readQuery,
} from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { players } from '../players/store';
import { reports } from '../social/store';
import { PAGE_SIZE, readNewestPage } from './store';
import { loadGameConverter, loadReportConverter, summarizePlayer } from './views';

const RECENT_CASE_COUNT = 5;
const MAX_CODE_POINT = '\u{10FFFF}';

export async function readConductRecord(
  playerId: string,
  moderatorId: string,
): Promise<ConductRecord> {
  const disputeQuery = queryPlayerGames(playerId)
    .where('disputedAt', '>', new Date(0))
    .orderBy('disputedAt', 'desc');
  const reportQuery = reports.where('targetPlayerId', '==', playerId).orderBy('createdAt', 'desc');
  const [player, recentDisputes, disputeCount, recentReports, reportCount] = await Promise.all([
    readDocument(players.doc(playerId)),
    readQuery(disputeQuery.limit(RECENT_CASE_COUNT)),
    countQueryResults(disputeQuery),
    readQuery(reportQuery.limit(RECENT_CASE_COUNT)),
    countQueryResults(reportQuery),
  ]);
  if (!player) throw new Refusal('player_unavailable');
  const [convertGame, convertReport] = await Promise.all([
    loadGameConverter(recentDisputes),
    loadReportConverter(recentReports),
  ]);
  return {
    player: summarizePlayer(player),
    disputeCount,
    disputes: recentDisputes.map(convertGame),
    reportCount,
    // A moderator must not learn who reported them.
    reports: playerId === moderatorId ? [] : recentReports.map(convertReport),
  };
}

export async function readPlayerSummaries(playerIds: string[]): Promise<PlayerSummary[]> {
  const playersById = await readDocumentsById(players, playerIds);
  return [...playersById.values()].map(summarizePlayer);
}

async function searchAllPlayers(query: string): Promise<Player[]> {
  const searchKey = createSearchKey(query);
  const playersByName = players.orderBy('searchKey').limit(PAGE_SIZE);
  const matches = await Promise.all([
    idField.isValidSync(query) ? readDocument(players.doc(query)) : undefined,
    // Suspended players have no `searchPrefixes`, so they match only from the start of the name.
    readQuery(playersByName.startAt(searchKey).endAt(searchKey + MAX_CODE_POINT)),
    readQuery(playersByName.where('searchPrefixes', 'array-contains', searchKey)),
  ]);
  return uniqBy(compact(matches.flat()), ({ id }) => id).filter(
    ({ status }) => status !== 'deleted',
  );
}

export const findPlayerSummaries: Handler<'findPlayerSummaries'> = async ({ query, cursor }) => {
  if (query)
    return { players: (await searchAllPlayers(query)).map(summarizePlayer), nextCursor: null };
  const { items, nextCursor } = await readPage(players.where('status', '==', 'suspended'), {
    orderBy: 'searchKey',
    pageSize: PAGE_SIZE,
    cursor,
  });
  return { players: items.map(summarizePlayer), nextCursor };
};

export const getPlayerSummaries: Handler<'getPlayerSummaries'> = async ({ playerIds }) => ({
  players: await readPlayerSummaries(playerIds),
});

export const getConductRecord: Handler<'getConductRecord'> = ({ playerId }, { moderatorId }) =>
  readConductRecord(playerId, moderatorId);

export const listGamesForReview: Handler<'listGamesForReview'> = async ({
  playerId,
  opponentId,
  cursor,
}) => {
  const { items, nextCursor } = await readNewestPage(
    opponentId
      ? games.where('pairId', '==', createPairId(playerId, opponentId))
      : queryPlayerGames(playerId),
    cursor,
  );
  return { games: items.map(await loadGameConverter(items)), nextCursor };
};
