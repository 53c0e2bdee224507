import { getBackoffDelayMs } from '../backoff';
import type { Observer, Unsubscribe } from './types';

/** Calls `subscribe`, and calls it again with backoff whenever the listener ends with an error. */
export function subscribeWithRetry<Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  observer: Partial<Observer<Data>>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe;

  function startListener() {
    unsubscribe = subscribe({
      onData(data) {
        failureCount = 0;
        observer.onData?.(data);
      },
      onStale: () => observer.onStale?.(),
      onError(error) {
        failureCount += 1;
        retryTimer = setTimeout(startListener, getBackoffDelayMs(failureCount));
        observer.onError?.(error);
      },
    });
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
