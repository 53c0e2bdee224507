import {
  MAX_LOOKUP_IDS,
  MINUTE_MS,
  type ActionResult,
  type CourtSummary,
  type PlayerCard,
} from '@jabstep/shared';
import {
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { create, windowedFiniteBatchScheduler } from '@yornaath/batshit';
import { createContext, useCallback } from 'react';
import type { Backend } from '../backend/types';
import { useRequiredContext } from '../requiredContext';

const NAME_STALE_TIME_MS = 3 * MINUTE_MS;
const BATCH_WINDOW_MS = 30;

export const PLAYER_CARDS_KEY = ['playerCard'];

/** Collects the ids that rows ask for at about the same time into one `lookUpNames` call. */
export function createNameLoader(backend: Backend) {
  return create<ActionResult<'lookUpNames'>, { playerId?: string; courtId?: string }>({
    fetcher: (requests) =>
      backend.callAction('lookUpNames', {
        playerIds: requests.flatMap(({ playerId }) => playerId ?? []),
        courtIds: requests.flatMap(({ courtId }) => courtId ?? []),
      }),
    resolver: (result) => result,
    scheduler: windowedFiniteBatchScheduler({
      windowMs: BATCH_WINDOW_MS,
      maxBatchSize: MAX_LOOKUP_IDS,
    }),
  });
}

type NameLoader = ReturnType<typeof createNameLoader>;

export const NameLoaderContext = createContext<NameLoader | null>(null);

function useNameLoader(): NameLoader {
  return useRequiredContext(NameLoaderContext, 'NameLoaderContext');
}

function createPlayerCardOptions(loader: NameLoader, playerId: string | null) {
  return queryOptions({
    queryKey: [...PLAYER_CARDS_KEY, playerId],
    queryFn: playerId
      ? async () =>
          (await loader.fetch({ playerId })).players.find(({ id }) => id === playerId) ?? null
      : skipToken,
    staleTime: NAME_STALE_TIME_MS,
    meta: { isSilent: true },
  });
}

/** Pass a `staleTime` of 0 where the card's rating must be current. */
export function usePlayerCard(
  playerId: string | null,
  staleTime = NAME_STALE_TIME_MS,
): PlayerCard | undefined {
  return (
    useQuery({ ...createPlayerCardOptions(useNameLoader(), playerId), staleTime }).data ?? undefined
  );
}

export function usePlayerCardFetcher(): (playerId: string) => Promise<PlayerCard | null> {
  const queryClient = useQueryClient();
  const loader = useNameLoader();
  return useCallback(
    (playerId) => queryClient.fetchQuery(createPlayerCardOptions(loader, playerId)),
    [queryClient, loader],
  );
}

export function usePlayerCards(playerIds: string[]) {
  const loader = useNameLoader();
  const results = useQueries({
    queries: [...new Set(playerIds)].map((playerId) => createPlayerCardOptions(loader, playerId)),
  });
  const unloadedResults = results.filter(({ data }) => data === undefined);
  return {
    cardsById: new Map(results.flatMap(({ data }) => (data ? [[data.id, data]] : []))),
    isPending: unloadedResults.some(({ isFetching }) => isFetching),
    error: unloadedResults.find(({ error }) => error)?.error,
    refetch: () => Promise.all(unloadedResults.map(({ refetch }) => refetch())),
  };
}

export function listCachedPlayerCards(queryClient: QueryClient): PlayerCard[] {
  return queryClient
    .getQueriesData<PlayerCard>({ queryKey: PLAYER_CARDS_KEY })
    .flatMap(([, card]) => card ?? []);
}

export function cachePlayerCard(queryClient: QueryClient, card: PlayerCard): void {
  queryClient.setQueryData([...PLAYER_CARDS_KEY, card.id], card);
}

export function cacheCourt(queryClient: QueryClient, court: CourtSummary): void {
  queryClient.setQueryData(['court', court.id], court);
}

/** `data` is `null` if the court no longer exists. */
export function useCourt(courtId: string | null) {
  const loader = useNameLoader();
  return useQuery({
    queryKey: ['court', courtId],
    queryFn: courtId
      ? async () =>
          (await loader.fetch({ courtId })).courts.find(({ id }) => id === courtId) ?? null
      : skipToken,
    staleTime: NAME_STALE_TIME_MS,
    meta: { isSilent: true },
  });
}
