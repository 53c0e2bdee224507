import { convertTimestamps, QUEUE_WINDOW_SIZE, type CaseKind } from '@jabstep/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  collection,
  getCountFromServer,
  limit,
  onSnapshot,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { getFirebaseClients } from '../../lib/firebase';
import { QUEUES, type QueueItem } from './queues';

const COUNT_REFRESH_MS = 30_000;

export interface LiveQueue {
  /** The oldest `QUEUE_WINDOW_SIZE` open cases. */
  data: QueueItem[] | undefined;
  count: number | undefined;
  isReconnecting: boolean;
  error: unknown;
  refetch: () => void;
}

function buildQueueQuery(kind: CaseKind): Query {
  const { collectionPath, constraints } = QUEUES[kind];
  const { firestore, auth } = getFirebaseClients();
  const openCases = query(collection(firestore, collectionPath), ...constraints);
  // The rules refuse a query that could return a report about the moderator.
  return kind === 'report'
    ? query(openCases, where('targetPlayerId', '!=', auth.currentUser?.uid ?? ''))
    : openCases;
}

/** The listener sees only its window, so a longer queue is counted by a polled aggregation. */
function useQueueCount(kind: CaseKind, items: QueueItem[] | undefined): number | undefined {
  const isWindowFull = items?.length === QUEUE_WINDOW_SIZE;
  const { data: totalCount } = useQuery({
    queryKey: ['queueCount', kind, items?.at(-1)?.id],
    queryFn: async () => (await getCountFromServer(buildQueueQuery(kind))).data().count,
    enabled: isWindowFull,
    placeholderData: keepPreviousData,
    refetchInterval: COUNT_REFRESH_MS,
  });
  return isWindowFull && totalCount ? totalCount : items?.length;
}

export function useLiveQueue(kind: CaseKind): LiveQueue {
  const [items, setItems] = useState<QueueItem[]>();
  const [isReconnecting, setIsReconnecting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const count = useQueueCount(kind, items);

  // An error ends the listener. Clearing `error` starts a new one.
  useEffect(() => {
    if (error) return;
    return onSnapshot(
      query(buildQueueQuery(kind), limit(QUEUE_WINDOW_SIZE)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        setIsReconnecting(metadata.fromCache);
        // Offline, Firestore emits an empty snapshot, which must not read as an empty queue.
        if (metadata.fromCache) return;
        const documents = docs.map((snapshot) =>
          convertTimestamps({ ...snapshot.data(), id: snapshot.id }),
        );
        setItems(documents.map((document) => QUEUES[kind].createItem(document)));
      },
      (listenerError) => {
        setItems(undefined);
        setError(listenerError);
      },
    );
  }, [kind, error]);

  return { data: items, count, isReconnecting, error, refetch: () => setError(null) };
}
