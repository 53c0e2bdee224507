import type { BadgeKey, BadgeProgress, Game, HeadToHead } from '@jabstep/shared';
import { getCollection } from '../platform/firestore';

export interface Endorsement {
  id: string;
  gameId: string;
  fromId: string;
  toId: string;
  badgeKey: BadgeKey;
}

export const games = getCollection<Game>('games');
export const endorsements = getCollection<Endorsement>('endorsements');

export function getHeadToHeads(playerId: string) {
  return getCollection<HeadToHead>(`players/${playerId}/headToHeads`);
}

export function getBadges(playerId: string) {
  return getCollection<BadgeProgress>(`players/${playerId}/badges`);
}

export function queryPlayerGames(playerId: string) {
  return games.where('playerIds', 'array-contains', playerId);
}
