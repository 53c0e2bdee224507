import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { StoredGame } from './gamesApi';

/** Returns the newest copy of a game in any cached list, so that it opens without a connection. */
export function findCachedGame(queryClient: QueryClient, gameId: string): StoredGame | undefined {
  const cache = queryClient.getQueryCache();
  return [
    ...cache.findAll({ queryKey: ['live', { path: 'games' }] }),
    ...cache.findAll({ queryKey: ['action', 'firestoreQuery', { path: 'games' }] }),
  ]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const data = (state.data ?? []) as StoredGame[] | InfiniteData<StoredGame[]>;
      return Array.isArray(data) ? data : data.pages.flat();
    })
    .find((game) => game.id === gameId);
}
