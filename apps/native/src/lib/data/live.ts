import { getErrorCode, type Serialized } from '@jabstep/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { subscribeWithRetry } from '../backend/resubscribe';
import type { Observer, QuerySpec, Unsubscribe } from '../backend/types';
import { useServices } from '../services';
import { useIsReconnecting, useReportStaleListener } from './connection';

export const OFFLINE_ERROR = Object.assign(new Error('The backend is unreachable'), {
  code: 'unavailable',
});

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

/** The part of a react-query result that screens use. Listeners return the same shape. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Mirrors a listener into the query cache, which stores its last data on the phone. */
function useListener<Data>(
  source: string | QuerySpec,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  isEnabled: boolean,
): Loadable<Data> & { isLive: boolean } {
  const queryClient = useQueryClient();
  const queryKey = ['live', source];
  const sourceHash = hashKey(queryKey);
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const [outcome, setOutcome] = useState<{ error: unknown } | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  const startListener = useEffectEvent(() =>
    subscribeWithRetry(subscribe, {
      onData(newData) {
        queryClient.setQueryData(queryKey, newData);
        setOutcome({ error: null });
      },
      onStale: () => setOutcome({ error: OFFLINE_ERROR }),
      onError(error) {
        if (isPermissionDenied(error)) void queryClient.resetQueries({ queryKey, exact: true });
        setOutcome({ error });
      },
    }),
  );
  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = startListener();
    return () => {
      unsubscribe();
      setOutcome(null);
    };
  }, [sourceHash, isEnabled, retryCount]);

  const error = outcome?.error ?? null;
  useReportStaleListener(error !== null && !isPermissionDenied(error));
  const isReconnecting = useIsReconnecting();
  return {
    data,
    error: error === OFFLINE_ERROR && !isReconnecting ? null : error,
    isLive: outcome?.error === null,
    refetch: () => setRetryCount(retryCount + 1),
  };
}

/** `data` is `null` if the server confirmed that the document does not exist. */
export function useLiveDocument<Data>(path: string, isEnabled = true) {
  const { backend } = useServices();
  return useListener<Serialized<Data> | null>(
    path,
    (observer) => backend.watchDocument<Data>(path, observer),
    isEnabled,
  );
}

export function useLiveQuery<Data>(spec: QuerySpec, isEnabled = true) {
  const { backend } = useServices();
  return useListener<Serialized<Data>[]>(
    spec,
    (observer) => backend.watchQuery<Data>(spec, observer),
    isEnabled,
  );
}

/** Pages through `spec`, reading `spec.limit` documents at a time. */
export function usePagedQuery<Data extends { id: string }>(spec: QuerySpec) {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: ['action', 'firestoreQuery', spec],
    queryFn: ({ pageParam }) =>
      backend.readQuery<Data>({ ...spec, startAfter: pageParam ?? undefined }),
    initialPageParam: null as QuerySpec['startAfter'] | null,
    getNextPageParam(page) {
      const lastItem = page[spec.limit - 1] as Record<string, unknown> | undefined;
      return lastItem && { id: String(lastItem.id), time: String(lastItem[spec.orderBy]) };
    },
    subscribed: useIsFocused(),
  });
}
