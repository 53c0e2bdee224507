import {
  calculateWinChance,
  getGridCellCenter,
  STARTING_RATING,
  WEEK_MS,
  type Player,
} from '@jabstep/shared';
import { isEqual, range } from 'es-toolkit';
import { getTileId } from '../discover/tiles';
import { getCollection, readDocumentsById } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';

const ACTIVE_WEEK_COUNT = 4;

/** The server-only `skills/{uid}` document. */
export interface Skill {
  id: string;
  value: number;
  /**
   * One key per area and week in which the player can be suggested. Encoding recency in the key
   * leaves the query's only range filter free for `value`.
   */
  poolKeys: string[];
}

export const skills = getCollection<Skill>('skills');

export function createPoolKey(
  area: { cityKey: string } | { tileId: string },
  date: Date,
  weekOffset = 0,
): string {
  const weekIndex = Math.floor(date.getTime() / WEEK_MS) + weekOffset;
  return 'cityKey' in area
    ? `city:${area.cityKey}:${weekIndex}`
    : `tile:${area.tileId}:${weekIndex}`;
}

function listPoolKeys({
  status,
  profileVis,
  locationVis,
  acceptsChallenges,
  cityKey,
  gridCellId,
  lastActiveAt,
}: Player): string[] {
  if (
    status !== 'active' ||
    profileVis === 'only_me' ||
    locationVis === 'only_me' ||
    !acceptsChallenges
  )
    return [];
  const areas = gridCellId
    ? [{ cityKey }, { tileId: getTileId(getGridCellCenter(gridCellId)) }]
    : [{ cityKey }];
  return areas.flatMap((area) =>
    range(ACTIVE_WEEK_COUNT).map((weekOffset) => createPoolKey(area, lastActiveAt, weekOffset)),
  );
}

export async function readSkill(transaction: Transaction, playerId: string): Promise<Skill> {
  return (
    (await transaction.get(skills.doc(playerId))) ?? {
      id: playerId,
      value: STARTING_RATING,
      poolKeys: [],
    }
  );
}

export async function adjustSkill(
  transaction: Transaction,
  playerId: string,
  delta: number,
): Promise<void> {
  const skill = await readSkill(transaction, playerId);
  transaction.set(skills.doc(playerId), { ...skill, value: skill.value + delta });
}

export async function syncMatchupPools(
  transaction: Transaction,
  previous: Player | null,
  current: Player,
): Promise<void> {
  const poolKeys = listPoolKeys(current);
  if (previous && isEqual(poolKeys, listPoolKeys(previous))) return;
  transaction.set(skills.doc(current.id), {
    ...(await readSkill(transaction, current.id)),
    poolKeys,
  });
}

/** Reads the skills in one batch and returns a getter for the win chance of `playerId`. */
export async function loadWinChances(
  playerId: string,
  opponentIds: string[],
): Promise<(opponentId: string) => number> {
  const skillsById = await readDocumentsById(skills, [playerId, ...opponentIds]);
  const getValue = (id: string) => skillsById.get(id)?.value ?? STARTING_RATING;
  return (opponentId) => calculateWinChance(getValue(playerId), getValue(opponentId));
}
