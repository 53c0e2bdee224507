import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

const CACHE_STORAGE_KEY = 'jabstep/cache';
/** Increment when the shape of cached server data changes. An older cache is then refetched. */
const CACHE_FORMAT_VERSION = 1;
const WRITE_THROTTLE_MS = 500;
// Android cannot read back an AsyncStorage value over 2 MB.
const MAX_CHARACTERS_PER_TIER = 400_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

let cacheOwnerId: string | null = null;

/** Passing `null` erases the stored cache. */
export async function setCacheOwner(uid: string | null): Promise<void> {
  cacheOwnerId = uid;
  if (uid === null) await AsyncStorage.removeItem(CACHE_STORAGE_KEY);
}

/** Keeps the first page of a paged list, and the last data of a query whose refetch failed. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const pagedData = query.state.data as Partial<InfiniteData<unknown>> | null;
  const data = pagedData?.pages
    ? { pages: pagedData.pages.slice(0, 1), pageParams: [null] }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function takeWithinBudget(queries: StoredQuery[]): StoredQuery[] {
  let characterCount = 0;
  return queries.filter((query) => {
    characterCount += JSON.stringify(query).length;
    return characterCount <= MAX_CHARACTERS_PER_TIER;
  });
}

/** Keeps only the newest result per action that was read for a position, so no trail builds up. */
function dropEarlierPositions(newestFirstQueries: StoredQuery[]): StoredQuery[] {
  const locatedQueries = newestFirstQueries.filter(
    ({ queryKey: [, , input] }) => (input as { lat?: number } | null)?.lat !== undefined,
  );
  return newestFirstQueries.filter(
    (query) =>
      !locatedQueries.includes(query) ||
      query === locatedQueries.find(({ queryKey }) => queryKey[1] === query.queryKey[1]),
  );
}

/** Action results have their own budget, so that they cannot evict the data behind Home. */
function serializeCache(client: PersistedClient): string {
  const allQueries = dropEarlierPositions(
    client.clientState.queries
      .map(prepareQuery)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt),
  );
  const queries = [
    ...takeWithinBudget(allQueries.filter(({ queryKey }) => queryKey[0] !== 'action')),
    ...takeWithinBudget(allQueries.filter(({ queryKey }) => queryKey[0] === 'action')),
  ];
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  uid: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: CACHE_STORAGE_KEY,
    throttleTime: WRITE_THROTTLE_MS,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can fire after sign-out, when it must not restore the erased cache.
      setItem: (key, value) =>
        cacheOwnerId === uid ? AsyncStorage.setItem(key, value) : undefined,
    },
  });
  return {
    persister,
    buster: `${CACHE_FORMAT_VERSION}:${uid}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}
