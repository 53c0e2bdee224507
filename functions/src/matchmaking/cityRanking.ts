import type { RankingPage } from '@jabstep/shared';
import { countQueryResults, readQuery } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { players } from '../players/store';
import { canSeeProfile, createVisibleCard } from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';

const CITY_PAGE_SIZE = 50;

function queryCityLadder(viewer: Viewer) {
  return players.where('cityKey', '==', viewer.cityKey).where('isCityRanked', '==', true);
}

function queryPlayersAbove(viewer: Viewer, rating: number) {
  return queryCityLadder(viewer).where('rating', '>', rating).orderBy('rating');
}

/** A ranked player with a hidden profile sees where they would stand, without being listed. */
export async function readCityRank(viewer: Viewer): Promise<number | null> {
  return viewer.isRanked
    ? (await countQueryResults(queryPlayersAbove(viewer, viewer.rating))) + 1
    : null;
}

async function readOwnPosition(viewer: Viewer): Promise<RankingPage['ownPosition']> {
  const [rank, [nextPlayer]] = await Promise.all([
    readCityRank(viewer),
    readQuery(queryPlayersAbove(viewer, viewer.rating).limit(1)),
  ]);
  return rank === null
    ? null
    : { rank, pointsToNextRank: nextPlayer ? nextPlayer.rating - viewer.rating : null };
}

export async function readCityRanking(
  viewer: Viewer,
  cursor: string | null | undefined,
): Promise<RankingPage> {
  const [{ items, nextCursor }, ownPosition] = await Promise.all([
    readPage(queryCityLadder(viewer), {
      orderBy: 'rating',
      direction: 'desc',
      pageSize: CITY_PAGE_SIZE,
      cursor,
    }),
    cursor ? null : readOwnPosition(viewer),
  ]);
  const topRating = items[0]?.rating ?? 0;
  const lowerItems = items.filter(({ rating }) => rating < topRating);
  // Players tied at `topRating` may begin on an earlier page, so later pages count them.
  const [aboveTopCount, throughTopCount] = cursor
    ? await Promise.all([
        countQueryResults(queryPlayersAbove(viewer, topRating)),
        countQueryResults(queryPlayersAbove(viewer, topRating - 1)),
      ])
    : [0, items.length - lowerItems.length];

  function getRank(rating: number): number {
    if (rating === topRating) return aboveTopCount + 1;
    return throughTopCount + lowerItems.findIndex((player) => player.rating === rating) + 1;
  }

  return {
    players: items
      .filter((player) => canSeeProfile(viewer, player))
      .map((player) => ({ ...createVisibleCard(player), rank: getRank(player.rating) })),
    ownPosition,
    nextCursor,
  };
}
