import { useEffect } from 'react';
import { create } from 'zustand';
import { useDebouncedValue } from '../useDebouncedValue';

// A new listener can be stale for a moment on a healthy connection.
const RECONNECTING_DELAY_MS = 1500;

const useStaleListenerCount = create(() => 0);

export function useReportStaleListener(isStale: boolean): void {
  useEffect(() => {
    if (!isStale) return;
    useStaleListenerCount.setState((count) => count + 1);
    return () => useStaleListenerCount.setState((count) => count - 1);
  }, [isStale]);
}

export function useIsReconnecting(): boolean {
  const hasStaleListener = useStaleListenerCount((count) => count > 0);
  return useDebouncedValue(hasStaleListener, RECONNECTING_DELAY_MS) && hasStaleListener;
}
