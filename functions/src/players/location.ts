import { getGridCellCenter, getGridCellId, type Coordinates } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { adjustPlayerCount } from '../discover/tiles';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { lockActivePlayer, players, savePlayer } from './store';

/** Stores `location` snapped to the grid, or erases the stored location if it is `null`. */
export async function saveLocation(
  transaction: Transaction,
  playerId: string,
  location: Coordinates | null,
  now: Date,
): Promise<void> {
  const { gridCellId: previousCellId } = await transaction.getExisting(players.doc(playerId));
  const gridCellId = location && getGridCellId(location);
  if (gridCellId !== previousCellId) {
    if (previousCellId) await adjustPlayerCount(transaction, previousCellId, -1);
    if (gridCellId) await adjustPlayerCount(transaction, gridCellId, 1);
  }
  const center = gridCellId ? getGridCellCenter(gridCellId) : null;
  await savePlayer(transaction, playerId, {
    gridCellId,
    lastLat: center?.lat ?? null,
    lastLng: center?.lng ?? null,
    locationUpdatedAt: center && now,
  });
}

export const setLocation: Handler<'setLocation'> = (location, { viewer, now }) =>
  runTransaction(async (transaction) => {
    const player = await lockActivePlayer(transaction, viewer.id);
    if (player.locationVis === 'only_me') throw new Refusal('location_hidden');
    await saveLocation(transaction, viewer.id, location, now);
  });

export const setPrivacy: Handler<'setPrivacy'> = (audiences, { viewer, now }) =>
  runTransaction(async (transaction) => {
    await savePlayer(transaction, viewer.id, audiences);
    if (audiences.locationVis === 'only_me') await saveLocation(transaction, viewer.id, null, now);
  });
