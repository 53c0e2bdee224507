import { MAX_SCOPED_RANKING_SIZE, type Player, type RankingPage } from '@jabstep/shared';
import { orderBy } from 'es-toolkit';
import type { Handler } from '../api/context';
import { courtVisits } from '../courts/store';
import { readVisibleGroup } from '../groups/store';
import { readDocumentsById, readQuery } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { players } from '../players/store';
import { canSeeLocation, canSeeProfile, createVisibleCard } from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';
import { readCityRanking } from './cityRanking';

function readTopPlayers(field: 'friendIds' | 'groupIds', containedId: string): Promise<Player[]> {
  return readQuery(
    players
      .where(field, 'array-contains', containedId)
      .where('isRanked', '==', true)
      .orderBy('rating', 'desc')
      .limit(MAX_SCOPED_RANKING_SIZE),
  );
}

async function readCourtPlayers(viewer: Viewer, courtId: string): Promise<Player[]> {
  const visits = await readQuery(
    courtVisits
      .where('courtId', '==', courtId)
      .orderBy('lastPlayedAt', 'desc')
      .limit(MAX_SCOPED_RANKING_SIZE),
  );
  const playersById = await readDocumentsById(
    players,
    visits.map((visit) => visit.playerId),
  );
  return [...playersById.values()].filter((player) => canSeeLocation(viewer, player));
}

function rankPlayers(viewer: Viewer, candidates: Player[]): RankingPage {
  const sortedPlayers = orderBy(
    candidates.filter((player) => player.isRanked && canSeeProfile(viewer, player)),
    ['rating', 'searchKey'],
    ['desc', 'asc'],
  );
  const rows = sortedPlayers.slice(0, MAX_SCOPED_RANKING_SIZE).map((player) => ({
    ...createVisibleCard(player),
    rank: sortedPlayers.findIndex(({ rating }) => rating === player.rating) + 1,
  }));
  const ownRow = rows.find(({ id }) => id === viewer.id);
  const nextPlayer = sortedPlayers.findLast(({ rating }) => rating > viewer.rating);
  return {
    players: rows,
    ownPosition: ownRow
      ? {
          rank: ownRow.rank,
          pointsToNextRank: nextPlayer ? nextPlayer.rating - viewer.rating : null,
        }
      : null,
    nextCursor: null,
  };
}

export const getRankings: Handler<'getRankings'> = async (
  { scope, scopeId, cursor },
  { viewer },
) => {
  switch (scope) {
    case 'city':
      return readCityRanking(viewer, cursor);
    case 'friends':
      return rankPlayers(viewer, [viewer, ...(await readTopPlayers('friendIds', viewer.id))]);
    case 'group':
      if (!scopeId) throw new Refusal('group_not_found');
      await readVisibleGroup(viewer, scopeId);
      return rankPlayers(viewer, await readTopPlayers('groupIds', scopeId));
    case 'court':
      if (!scopeId) throw new Refusal('court_not_found');
      return rankPlayers(viewer, await readCourtPlayers(viewer, scopeId));
  }
};
