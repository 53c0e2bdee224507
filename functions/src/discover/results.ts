import {
  calculateDistanceKm,
  getGridCellCenter,
  type ActionInput,
  type Coordinates,
  type DiscoveredPlayer,
  type Player,
} from '@jabstep/shared';
import { loadWinChances } from '../matchmaking/skills';
import { createVisibleCard } from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';

export function matchesFilters(
  viewer: Viewer,
  player: Player,
  { minRating = -Infinity, maxRating = Infinity, friendsOnly }: ActionInput<'discoverHomeCity'>,
): boolean {
  if (player.id === viewer.id || (friendsOnly && !viewer.friendIds.includes(player.id)))
    return false;
  return player.rating >= minRating && player.rating <= maxRating;
}

/** Without a `center`, the results carry no location. */
export async function describeDiscoveredPlayers(
  viewer: Viewer,
  visiblePlayers: Player[],
  center: Coordinates | null,
): Promise<DiscoveredPlayer[]> {
  const getWinChance = await loadWinChances(
    viewer.id,
    visiblePlayers.map(({ id }) => id),
  );
  return visiblePlayers.map((player) => {
    const location = center && player.gridCellId ? getGridCellCenter(player.gridCellId) : null;
    return {
      ...createVisibleCard(player),
      location,
      distanceKm: center && location && calculateDistanceKm(center, location),
      winChance: getWinChance(player.id),
    };
  });
}
