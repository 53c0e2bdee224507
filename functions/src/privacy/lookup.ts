import type { Player, PlayerCard } from '@jabstep/shared';
import { readDocumentsById } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { players } from '../players/store';
import { createPlayerCard, isAvailable } from './policy';
import { blockLists, lockViewer, type Viewer } from './viewer';

/** Reads players by id. The viewer's own document is reused instead of read again. */
export async function readPlayers(
  viewer: Viewer,
  playerIds: (string | null)[],
): Promise<Map<string, Player>> {
  const playersById = await readDocumentsById(
    players,
    playerIds.filter((id) => id !== viewer.id),
  );
  return playersById.set(viewer.id, viewer);
}

/** Reads `playerIds` in one batch and returns a getter for their cards. */
export async function loadPlayerCards(
  viewer: Viewer,
  playerIds: (string | null)[],
): Promise<(playerId: string) => PlayerCard> {
  const playersById = await readPlayers(viewer, playerIds);
  return (playerId) => createPlayerCard(viewer, playerId, playersById.get(playerId));
}

/** Locks two distinct players, and refuses unless they are available to each other. */
export async function lockAvailablePair(
  transaction: Transaction,
  viewerId: string,
  targetId: string,
): Promise<{ viewer: Viewer; target: Player }> {
  if (viewerId === targetId) throw new Refusal('self_target');
  await transaction.prefetch([
    players.doc(viewerId),
    blockLists.doc(viewerId),
    players.doc(targetId),
  ]);
  const viewer = await lockViewer(transaction, viewerId);
  const target = await transaction.get(players.doc(targetId));
  if (viewer.status !== 'active') throw new Refusal('suspended');
  if (!target || !isAvailable(viewer, target)) throw new Refusal('player_unavailable');
  return { viewer, target };
}
