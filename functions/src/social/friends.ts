import { createPairId, MAX_FRIENDS } from '@jabstep/shared';
import { without } from 'es-toolkit';
import type { Handler } from '../api/context';
import { addNotification } from '../notifications/store';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { players, savePlayer } from '../players/store';
import { loadPlayerCards, lockAvailablePair } from '../privacy/lookup';
import {
  friendships,
  getFriendshipState,
  getOtherPlayerId,
  queryFriendships,
  type Friendship,
} from './store';

const FRIEND_PAGE_SIZE = 25;

async function acceptRequest(
  transaction: Transaction,
  request: Friendship,
  now: Date,
): Promise<void> {
  for (const playerId of request.playerIds) {
    const { friendIds } = await transaction.getExisting(players.doc(playerId));
    if (friendIds.length >= MAX_FRIENDS) throw new Refusal('friend_limit');
    await savePlayer(transaction, playerId, {
      friendIds: [...friendIds, getOtherPlayerId(request, playerId)],
    });
  }
  transaction.update(friendships.doc(request.id), { status: 'accepted' });
  await addNotification(
    transaction,
    request.requesterId,
    { kind: 'friend_accepted', actorId: request.addresseeId, subjectId: request.addresseeId },
    now,
  );
}

export async function endFriendship(transaction: Transaction, pairId: string): Promise<void> {
  const friendship = await transaction.get(friendships.doc(pairId));
  if (!friendship) return;
  transaction.delete(friendships.doc(pairId));
  for (const playerId of friendship.playerIds) {
    const { friendIds } = await transaction.getExisting(players.doc(playerId));
    await savePlayer(transaction, playerId, {
      friendIds: without(friendIds, getOtherPlayerId(friendship, playerId)),
    });
  }
}

export const requestFriend: Handler<'requestFriend'> = ({ playerId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    await lockAvailablePair(transaction, viewer.id, playerId);
    const reference = friendships.doc(createPairId(viewer.id, playerId));
    const existing = await transaction.get(reference);
    if (!existing) {
      transaction.set(reference, {
        requesterId: viewer.id,
        addresseeId: playerId,
        playerIds: [viewer.id, playerId],
        status: 'pending',
        createdAt: now,
      });
      await addNotification(
        transaction,
        playerId,
        { kind: 'friend_requested', actorId: viewer.id, subjectId: viewer.id },
        now,
      );
    } else if (getFriendshipState(existing, viewer.id) === 'request_received') {
      await acceptRequest(transaction, existing, now);
    }
    return { friendship: getFriendshipState(await transaction.get(reference), viewer.id) };
  });

export const acceptFriend: Handler<'acceptFriend'> = ({ playerId }, { viewer, now }) =>
  runTransaction(async (transaction) => {
    await lockAvailablePair(transaction, viewer.id, playerId);
    const request = await transaction.get(friendships.doc(createPairId(viewer.id, playerId)));
    if (request?.status === 'accepted') return;
    if (request?.addresseeId !== viewer.id) throw new Refusal('friend_request_missing');
    await acceptRequest(transaction, request, now);
  });

export const removeFriend: Handler<'removeFriend'> = ({ playerId }, { viewer }) =>
  runTransaction((transaction) => endFriendship(transaction, createPairId(viewer.id, playerId)));

export const listFriends: Handler<'listFriends'> = async ({ cursor }, { viewer }) => {
  // Descending order puts 'pending' before 'accepted'.
  const { items, nextCursor } = await readPage(queryFriendships(viewer.id), {
    orderBy: 'status',
    direction: 'desc',
    pageSize: FRIEND_PAGE_SIZE,
    cursor,
  });
  const getCard = await loadPlayerCards(
    viewer,
    items.flatMap((friendship) => friendship.playerIds),
  );
  const cards = items.map((friendship) => ({
    ...getCard(getOtherPlayerId(friendship, viewer.id)),
    friendship: getFriendshipState(friendship, viewer.id),
  }));
  return { players: cards.filter((card) => card.isAvailable), nextCursor };
};
