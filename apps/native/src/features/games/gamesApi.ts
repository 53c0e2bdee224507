import {
  createPairId,
  getEffectiveStatus,
  getPerspective,
  type Game,
  type GameStatus,
  type PlayerCard,
  type Serialized,
} from '@jabstep/shared';
import type { QuerySpec } from '../../lib/backend/types';
import { useLiveQuery, type Loadable } from '../../lib/data/live';
import { usePlayerCard } from '../../lib/data/names';
import { useSession } from '../../lib/session';
import { useNow } from '../../lib/useNow';

const MAX_OPEN_GAMES = 50;
const CLOSED_GAME_COUNT = 2;

export type StoredGame = Serialized<Game>;

export function createGamesQuery(
  playerId: string,
  limit: number,
  filters: { opponentId?: string; statuses?: GameStatus[] } = {},
): QuerySpec {
  const where: QuerySpec['where'] = [['playerIds', 'array-contains', playerId]];
  if (filters.opponentId) where.push(['pairId', '==', createPairId(playerId, filters.opponentId)]);
  if (filters.statuses) where.push(['status', 'in', filters.statuses]);
  return { path: 'games', where, orderBy: 'createdAt', limit };
}

export function createHeadToHeadsQuery(playerId: string, limit: number): QuerySpec {
  return { path: `players/${playerId}/headToHeads`, orderBy: 'lastPlayedAt', limit };
}

/** The player's pending and disputed games and their latest closed ones, newest first. */
export function useLatestGames(): Loadable<StoredGame[]> {
  const { uid } = useSession();
  const openQuery = useLiveQuery<Game>(
    createGamesQuery(uid, MAX_OPEN_GAMES, { statuses: ['pending', 'disputed'] }),
  );
  const closedQuery = useLiveQuery<Game>(
    createGamesQuery(uid, CLOSED_GAME_COUNT, { statuses: ['confirmed', 'expired', 'cancelled'] }),
  );
  if (!openQuery.data) return openQuery;
  if (!closedQuery.data) return closedQuery;
  // A game that has just closed can be in both results for a moment. The closed copy wins.
  const gamesById = new Map(
    [...openQuery.data, ...closedQuery.data].map((game) => [game.id, game]),
  );
  return {
    ...openQuery,
    data: [...gamesById.values()].sort((first, second) =>
      second.createdAt.localeCompare(first.createdAt),
    ),
  };
}

/** A game from the signed-in player's side, with its opponent's card and its effective status. */
export function useGameView(game: StoredGame) {
  const now = useNow();
  const perspective = getPerspective(game, useSession().uid);
  const card = usePlayerCard(perspective.opponentId);
  const opponent: PlayerCard = card ?? {
    id: perspective.opponentId,
    displayName: 'Opponent',
    avatarUrl: null,
    isAvailable: true,
    profile: null,
  };
  return { ...perspective, game, opponent, status: getEffectiveStatus(game, now), now };
}

export type GameView = ReturnType<typeof useGameView>;
