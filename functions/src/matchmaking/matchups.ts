import {
  calculateDistanceKm,
  calculateWinChance,
  getGridCellCenter,
  MAX_RADIUS_KM,
  STARTING_RATING,
  type Matchup,
  type Player,
} from '@jabstep/shared';
import { chunk, sortBy } from 'es-toolkit';
import type { Handler } from '../api/context';
import { listTileIds } from '../discover/tiles';
import { MAX_IN_VALUES, readDocument, readDocumentsById, readQuery } from '../platform/firestore';
import { players } from '../players/store';
import {
  canSeeLocation,
  canSeeProfile,
  createVisibleCard,
  isListedInHomeCity,
} from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';
import { listUpcomingMatches } from '../tournaments/upcomingMatches';
import { createPoolKey, loadWinChances, skills } from './skills';

const POOL_RADIUS_KM = 10;
const LISTED_MATCHUP_COUNT = 10;
const MAX_LINKABLE_MATCHES = 5;

/** Returns `null` unless `viewer` may see the location of `player` and it is within range. */
function getVisibleDistanceKm(viewer: Viewer, player: Player): number | null {
  if (!viewer.gridCellId || !player.gridCellId || !canSeeLocation(viewer, player)) return null;
  const distanceKm = calculateDistanceKm(
    getGridCellCenter(viewer.gridCellId),
    getGridCellCenter(player.gridCellId),
  );
  return distanceKm <= MAX_RADIUS_KM ? distanceKm : null;
}

/** Returns `null` unless `viewer` may know that `player` is nearby or in the same home city. */
function describeMatchup(
  viewer: Viewer,
  player: Player | undefined,
  winChance: number,
): Matchup | null {
  if (!player) return null;
  const distanceKm = getVisibleDistanceKm(viewer, player);
  const isInHomeCity = player.cityKey === viewer.cityKey && isListedInHomeCity(viewer, player);
  return distanceKm !== null || isInHomeCity
    ? { ...createVisibleCard(player), winChance, distanceKm }
    : null;
}

/** Picks from the `matchupCount` players just above and just below the viewer's skill. */
export async function findMatchups(
  viewer: Viewer,
  matchupCount: number,
  now: Date,
): Promise<Matchup[]> {
  const tileIds = viewer.gridCellId
    ? listTileIds(getGridCellCenter(viewer.gridCellId), POOL_RADIUS_KM)
    : [];
  const areas = [{ cityKey: viewer.cityKey }, ...tileIds.map((tileId) => ({ tileId }))].slice(
    0,
    MAX_IN_VALUES,
  );
  const pool = skills.where(
    'poolKeys',
    'array-contains-any',
    areas.map((area) => createPoolKey(area, now)),
  );

  const ownSkill = (await readDocument(skills.doc(viewer.id)))?.value ?? STARTING_RATING;
  const neighbors = await Promise.all([
    // One extra, because the viewer's own document is in this range.
    readQuery(
      pool
        .where('value', '>=', ownSkill)
        .orderBy('value')
        .limit(matchupCount + 1),
    ),
    readQuery(pool.where('value', '<', ownSkill).orderBy('value', 'desc').limit(matchupCount)),
  ]);
  const candidates = sortBy(
    neighbors.flat().filter(({ id }) => id !== viewer.id),
    [({ value }) => Math.abs(value - ownSkill)],
  );

  const matchups: Matchup[] = [];
  // Later chunks are read only if the policy hid someone in an earlier one.
  for (const candidateChunk of chunk(candidates, matchupCount)) {
    const playersById = await readDocumentsById(
      players,
      candidateChunk.map(({ id }) => id),
    );
    matchups.push(
      ...candidateChunk.flatMap(
        ({ id, value }) =>
          describeMatchup(viewer, playersById.get(id), calculateWinChance(ownSkill, value)) ?? [],
      ),
    );
    if (matchups.length >= matchupCount) break;
  }
  return matchups.slice(0, matchupCount);
}

export const listMatchups: Handler<'listMatchups'> = async (_input, { viewer, now }) => {
  return { players: await findMatchups(viewer, LISTED_MATCHUP_COUNT, now) };
};

export const previewGame: Handler<'previewGame'> = async ({ opponentId }, { viewer, now }) => {
  const [opponent, getWinChance, matches] = await Promise.all([
    readDocument(players.doc(opponentId)),
    loadWinChances(viewer.id, [opponentId]),
    listUpcomingMatches(viewer, { opponentId, limit: MAX_LINKABLE_MATCHES }, now),
  ]);
  return {
    winChance: opponent && canSeeProfile(viewer, opponent) ? getWinChance(opponentId) : null,
    matches,
  };
};
