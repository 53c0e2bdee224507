import type { Player } from '@jabstep/shared';
import { database, getCollection } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';
import { players } from '../players/store';

interface BlockList {
  id: string;
  playerIds: string[];
}

/**
 * Per player, everyone whom they block or are blocked by. Server-only, because a player must not
 * learn who blocked them. It lets the visibility policy run on one read.
 */
export const blockLists = getCollection<BlockList>('blockLists');

/** A player with everything that the visibility policy needs to know about them. */
export interface Viewer extends Player {
  blockedIds: ReadonlySet<string>;
}

export async function loadViewer(playerId: string): Promise<Viewer | undefined> {
  const snapshots = await database.getAll(players.doc(playerId), blockLists.doc(playerId));
  const [player, blockList] = snapshots.map((snapshot) => snapshot.data()) as [Player?, BlockList?];
  return player && { ...player, blockedIds: new Set(blockList?.playerIds) };
}

/** Re-reads a viewer under lock, for writes that must not race a block or a suspension. */
export async function lockViewer(transaction: Transaction, playerId: string): Promise<Viewer> {
  await transaction.prefetch([players.doc(playerId), blockLists.doc(playerId)]);
  const player = await transaction.getExisting(players.doc(playerId));
  const blockList = await transaction.get(blockLists.doc(playerId));
  return { ...player, blockedIds: new Set(blockList?.playerIds) };
}
