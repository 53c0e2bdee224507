import { idField, snapToGrid } from '@jabstep/shared';
import { number, object, string } from 'yup';
import type { Handler } from '../api/context';
import { COURT_PAGE_SIZE, readNearbyCourts } from '../courts/queries';
import { decodeCursor, encodeCursor } from '../platform/cursor';
import { canSeeLocation } from '../privacy/policy';
import {
  isAtOrAfter,
  listOccupiedCells,
  PLAYER_SCAN_SIZE,
  scanFriends,
  scanPlayers,
  type PlayerScan,
} from './playerScan';
import { describeDiscoveredPlayers, matchesFilters } from './results';
import { listCourtPins, readTiles } from './tiles';

const MAX_COURT_PINS = 2500;

const positionSchema = object({ id: string().defined(), distanceKm: number().required() });

/** A `null` position means that the list is exhausted. */
const cursorSchema = object({
  player: positionSchema.shape({ lastPlayerId: idField.nullable() }).nullable().defined(),
  court: positionSchema.nullable().defined(),
});

const FIRST_POSITION = { id: '', distanceKm: 0, lastPlayerId: null };

export const discover: Handler<'discover'> = async (input, { viewer }) => {
  const { radiusKm, cursor, friendsOnly } = input;
  const position = cursor
    ? decodeCursor(cursor, cursorSchema)
    : { player: FIRST_POSITION, court: FIRST_POSITION };
  const center = snapToGrid(input);
  const tiles = await readTiles(center, radiusKm);

  const cells = listOccupiedCells(tiles, center, radiusKm);
  async function scanNextPlayers(): Promise<PlayerScan> {
    if (!position.player) return { players: [], nextPosition: null };
    const isFriendListScan = friendsOnly && !cursor && viewer.friendIds.length <= PLAYER_SCAN_SIZE;
    return isFriendListScan
      ? scanFriends(cells, viewer.friendIds)
      : scanPlayers(cells, position.player);
  }

  const pins = listCourtPins(tiles, center, radiusKm);
  const remainingPins = pins.filter((pin) => position.court && isAtOrAfter(pin, position.court));
  const nextPin = remainingPins[COURT_PAGE_SIZE];

  const [scan, courts] = await Promise.all([
    scanNextPlayers(),
    readNearbyCourts(remainingPins.slice(0, COURT_PAGE_SIZE)),
  ]);
  const visiblePlayers = scan.players.filter(
    (player) => canSeeLocation(viewer, player) && matchesFilters(viewer, player, input),
  );
  const nextPosition = {
    player: scan.nextPosition,
    court: nextPin ? { id: nextPin.id, distanceKm: nextPin.distanceKm } : null,
  };
  return {
    players: await describeDiscoveredPlayers(viewer, visiblePlayers, center),
    courts,
    courtPins: cursor
      ? []
      : pins.slice(0, MAX_COURT_PINS).map(({ id, lat, lng }) => ({ id, lat, lng })),
    hasMore: { players: nextPosition.player !== null, courts: nextPosition.court !== null },
    nextCursor: nextPosition.player || nextPosition.court ? encodeCursor(nextPosition) : null,
  };
};
