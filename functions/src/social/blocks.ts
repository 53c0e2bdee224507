import { createPairId, MAX_BLOCKS } from '@jabstep/shared';
import { intersection, union, without } from 'es-toolkit';
import type { Handler } from '../api/context';
import { cancelGame } from '../games/cancellation';
import { games } from '../games/store';
import { groups } from '../groups/store';
import { countQueryResults, readDocumentsById } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { players } from '../players/store';
import { loadPlayerCards } from '../privacy/lookup';
import { isAvailable } from '../privacy/policy';
import { blockLists } from '../privacy/viewer';
import { withdrawFromRuns } from '../runs/lifecycle';
import { endFriendship } from './friends';
import { blockCancellations, blocks } from './store';

const BLOCK_PAGE_SIZE = 25;

function getBlockReference(blockerId: string, blockedId: string) {
  return blocks.doc(`${blockerId}:${blockedId}`);
}

/** Puts two players on each other's block list if either blocks the other, else takes them off. */
async function syncBlockLists(
  transaction: Transaction,
  firstId: string,
  secondId: string,
): Promise<void> {
  const block =
    (await transaction.get(getBlockReference(firstId, secondId))) ??
    (await transaction.get(getBlockReference(secondId, firstId)));
  for (const [ownerId, otherId] of [
    [firstId, secondId],
    [secondId, firstId],
  ] as const) {
    const playerIds = (await transaction.get(blockLists.doc(ownerId)))?.playerIds ?? [];
    transaction.set(blockLists.doc(ownerId), {
      playerIds: block ? union(playerIds, [otherId]) : without(playerIds, otherId),
    });
  }
}

export function removeBlock(blockerId: string, blockedId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const reference = getBlockReference(blockerId, blockedId);
    if (!(await transaction.get(reference))) return;
    transaction.delete(reference);
    await syncBlockLists(transaction, blockerId, blockedId);
  });
}

export const blockPlayer: Handler<'blockPlayer'> = async ({ playerId }, { viewer, now }) => {
  if (playerId === viewer.id) throw new Refusal('self_target');
  const blockCount = await countQueryResults(blocks.where('blockerId', '==', viewer.id));
  if (blockCount >= MAX_BLOCKS) throw new Refusal('block_limit');

  const pairId = createPairId(viewer.id, playerId);
  const sharedGroupIds = await runTransaction(async (transaction) => {
    const target = await transaction.get(players.doc(playerId));
    if (!target) throw new Refusal('player_unavailable');
    const reference = getBlockReference(viewer.id, playerId);
    const wasUnavailable =
      (await transaction.get(reference))?.wasUnavailable ?? !isAvailable(viewer, target);
    transaction.set(reference, {
      blockerId: viewer.id,
      blockedId: playerId,
      wasUnavailable,
      createdAt: now,
    });
    await syncBlockLists(transaction, viewer.id, playerId);
    await endFriendship(transaction, pairId);
    const pendingGames = games.where('pairId', '==', pairId).where('status', '==', 'pending');
    for (const game of await transaction.query(pendingGames)) {
      await cancelGame(transaction, game, 'unavailable', now);
      transaction.set(blockCancellations.doc(game.id), { blockerId: viewer.id, createdAt: now });
    }
    return wasUnavailable ? [] : intersection(viewer.groupIds, target.groupIds);
  });
  await withdrawFromRuns(viewer.id, (run) => run.hostId === playerId, now);
  await withdrawFromRuns(playerId, (run) => run.hostId === viewer.id, now);

  const sharedGroups = await readDocumentsById(groups, sharedGroupIds);
  return { sharedGroups: [...sharedGroups.values()].map(({ id, name }) => ({ id, name })) };
};

export const unblockPlayer: Handler<'unblockPlayer'> = ({ playerId }, { viewer }) =>
  removeBlock(viewer.id, playerId);

export const listBlockedPlayers: Handler<'listBlockedPlayers'> = async ({ cursor }, { viewer }) => {
  const { items, nextCursor } = await readPage(blocks.where('blockerId', '==', viewer.id), {
    orderBy: 'createdAt',
    direction: 'desc',
    pageSize: BLOCK_PAGE_SIZE,
    cursor,
  });
  const nameableIds = items
    .filter((block) => !block.wasUnavailable)
    .map((block) => block.blockedId);
  // The blocker needs a name and an avatar to choose whom to unblock, and gets nothing more.
  const getCard = await loadPlayerCards({ ...viewer, blockedIds: new Set() }, nameableIds);
  return {
    players: items.map(({ blockedId }) => ({ ...getCard(blockedId), profile: null })),
    nextCursor,
  };
};
