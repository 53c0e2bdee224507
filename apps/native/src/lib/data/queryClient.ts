import { isFinalRefusal } from '@jabstep/shared';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../backend/types';
import { showErrorToast } from '../toast';

export interface QueryFlags extends Record<string, unknown> {
  /** Not stored on the phone. */
  isTransient?: boolean;
  /** A failed refetch shows no toast. */
  isSilent?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryFlags;
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Requests are always attempted: their outcome says more about the network than NetInfo does.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // Access has ended, so the stored copy must not resurface offline or after a restart.
        if (isFinalRefusal(error)) query.setState({ data: undefined });
        // Without stored data, the screen itself shows the error.
        if (query.state.data === undefined || query.meta?.isSilent) return;
        showErrorToast(error, () => void queryClient.refetchQueries({ type: 'active' }));
      },
    }),
  });
  return queryClient;
}

/** Feeds the phone's connectivity and foreground state to react-query. */
export function watchDeviceState(): Unsubscribe {
  // The default reachability probe would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
