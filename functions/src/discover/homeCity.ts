import type { Handler } from '../api/context';
import { readCityCourts } from '../courts/queries';
import { readPage } from '../platform/pagination';
import { players } from '../players/store';
import { isListedInHomeCity } from '../privacy/policy';
import { PLAYER_SCAN_SIZE } from './playerScan';
import { describeDiscoveredPlayers, matchesFilters } from './results';

export const discoverHomeCity: Handler<'discoverHomeCity'> = async (input, { viewer }) => {
  const { minRating, maxRating, friendsOnly, cursor } = input;
  let query = players.where('cityKey', '==', viewer.cityKey);
  if (friendsOnly) query = query.where('friendIds', 'array-contains', viewer.id);
  if (minRating !== undefined) query = query.where('rating', '>=', minRating);
  if (maxRating !== undefined) query = query.where('rating', '<=', maxRating);

  const [{ items, nextCursor }, courts] = await Promise.all([
    readPage(query, { orderBy: 'rating', direction: 'desc', pageSize: PLAYER_SCAN_SIZE, cursor }),
    cursor ? [] : readCityCourts(viewer.cityKey),
  ]);
  const listedPlayers = items.filter(
    (player) => isListedInHomeCity(viewer, player) && matchesFilters(viewer, player, input),
  );
  return {
    players: await describeDiscoveredPlayers(viewer, listedPlayers, null),
    courts,
    courtPins: [],
    hasMore: { players: nextCursor !== null, courts: false },
    nextCursor,
  };
};
