import { getPerspective, serializeDates, type OwnOpenCase } from '@jabstep/shared';
import { orderBy } from 'es-toolkit';
import type { Handler } from '../api/context';
import { queryPlayerGames } from '../games/store';
import { loadPlayerCards } from '../privacy/lookup';
import { reports } from '../social/store';
import { queryRulings, readNewestPage } from './store';

export const listOwnRulings: Handler<'listOwnRulings'> = async ({ cursor }, { viewer }) => {
  const { items, nextCursor } = await readNewestPage(queryRulings(viewer.id), cursor);
  const getCard = await loadPlayerCards(
    viewer,
    items.map((ruling) => ruling.otherPlayerId),
  );
  return {
    rulings: items.map((ruling) => ({
      ...serializeDates(ruling),
      otherPlayer: ruling.otherPlayerId ? getCard(ruling.otherPlayerId) : null,
    })),
    nextCursor,
  };
};

export const listOwnOpenCases: Handler<'listOwnOpenCases'> = async (_input, { viewer }) => {
  const [{ items: disputedGames }, { items: openReports }] = await Promise.all([
    readNewestPage(queryPlayerGames(viewer.id).where('status', '==', 'disputed'), null),
    readNewestPage(
      reports.where('reporterId', '==', viewer.id).where('status', '==', 'open'),
      null,
    ),
  ]);
  const getCard = await loadPlayerCards(viewer, [
    ...disputedGames.flatMap((game) => game.playerIds),
    ...openReports.map((report) => report.targetPlayerId),
  ]);
  const disputeCases = disputedGames.map((game): OwnOpenCase => ({
    id: game.id,
    kind: 'dispute',
    otherPlayer: getCard(getPerspective(game, viewer.id).opponentId),
    reportReason: null,
    createdAt: (game.disputedAt ?? game.createdAt).toISOString(),
  }));
  const reportCases = openReports.map((report): OwnOpenCase => ({
    id: report.id,
    kind: 'report',
    otherPlayer: getCard(report.targetPlayerId),
    reportReason: report.reason,
    createdAt: report.createdAt.toISOString(),
  }));
  return { cases: orderBy([...disputeCases, ...reportCases], ['createdAt'], ['desc']) };
};
