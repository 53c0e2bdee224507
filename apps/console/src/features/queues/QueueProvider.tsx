import type { CaseKind } from '@jabstep/shared';
import { createContext, useContext, type ReactNode } from 'react';
import { useLiveQueue, type LiveQueue } from './useLiveQueue';

const QueueContext = createContext<Record<CaseKind, LiveQueue> | null>(null);

/** Holds one listener per queue for the sidebar's counts, the queue pages and the case page. */
export function QueueProvider({ children }: { children: ReactNode }) {
  const queues = {
    dispute: useLiveQueue('dispute'),
    report: useLiveQueue('report'),
    hold: useLiveQueue('hold'),
    signal: useLiveQueue('signal'),
  };
  return <QueueContext value={queues}>{children}</QueueContext>;
}

export function useQueues(): Record<CaseKind, LiveQueue> {
  const queues = useContext(QueueContext);
  if (!queues) throw new Error('useQueues must be called inside QueueProvider');
  return queues;
}
