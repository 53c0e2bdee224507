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
import { useLiveQuery } from '../../lib/data/live';
import { usePlayerCard } from '../../lib/data/names';
import { useSession } from '../../lib/session';
import { useNow } from '../../lib/useNow';

export const MAX_GAMES_TO_CONFIRM = 20;
const LATEST_GAME_COUNT = 4;

export type StoredGame = Serialized<Game>;

export function createGamesQuery(
  playerId: string,
  limit: number,
  filters: { opponentId?: string; status?: GameStatus } = {},
): QuerySpec {
  const where: QuerySpec['where'] = [['playerIds', 'array-contains', playerId]];
  if (filters.opponentId) where.push(['pairId', '==', createPairId(playerId, filters.opponentId)]);
  if (filters.status) where.push(['status', '==', filters.status]);
  return { path: 'games', where, orderBy: 'createdAt', limit };
}

export function createHeadToHeadsQuery(playerId: string, limit: number): QuerySpec {
  return { path: `players/${playerId}/headToHeads`, orderBy: 'lastPlayedAt', limit };
}

export function useLatestGames() {
  return useLiveQuery<Game>(createGamesQuery(useSession().uid, LATEST_GAME_COUNT));
}

export function useGamesToConfirm(): StoredGame[] {
  const now = useNow();
  const { data = [] } = useLiveQuery<Game>({
    path: 'games',
    where: [
      ['opponentId', '==', useSession().uid],
      ['status', '==', 'pending'],
    ],
    orderBy: 'createdAt',
    limit: MAX_GAMES_TO_CONFIRM,
  });
  return data.filter((game) => getEffectiveStatus(game, now) === 'pending');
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
