import type { FriendshipState, Report } from '@jabstep/shared';
import { getCollection } from '../platform/firestore';

/** The `friendships/{pairId}` document. */
export interface Friendship {
  id: string;
  requesterId: string;
  addresseeId: string;
  playerIds: string[];
  status: 'pending' | 'accepted';
  createdAt: Date;
}

interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  /** Whether the blocker already could not see the player. Blocking back must reveal nothing. */
  wasUnavailable: boolean;
  createdAt: Date;
}

export const friendships = getCollection<Friendship>('friendships');
export const blocks = getCollection<Block>('blocks');
export const reports = getCollection<Report>('reports');

/** Keyed by game id. Records who cancelled a game by blocking, which the game must not reveal. */
export const blockCancellations = getCollection<{ id: string; blockerId: string; createdAt: Date }>(
  'blockCancellations',
);

export function queryFriendships(playerId: string) {
  return friendships.where('playerIds', 'array-contains', playerId);
}

export function getOtherPlayerId(friendship: Friendship, playerId: string): string {
  return friendship.requesterId === playerId ? friendship.addresseeId : friendship.requesterId;
}

export function getFriendshipState(
  friendship: Friendship | undefined,
  viewerId: string,
): FriendshipState {
  if (!friendship) return 'none';
  if (friendship.status === 'accepted') return 'friends';
  return friendship.requesterId === viewerId ? 'request_sent' : 'request_received';
}
