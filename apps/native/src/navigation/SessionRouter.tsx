import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { GameQueueProvider } from '../features/queue/GameQueueProvider';
import type { Session } from '../lib/backend/types';
import { createPersistOptions } from '../lib/data/cachePersistence';
import { createNameLoader, NameLoaderContext } from '../lib/data/names';
import { createQueryClient, watchDeviceState } from '../lib/data/queryClient';
import { useServices } from '../lib/services';
import { SessionContext, useRestoredSession } from '../lib/session';
import { useIncomingLinks } from './deepLinks';
import { PlayerRouter } from './PlayerRouter';
import { RootStack } from './RootStack';

function SignedOutScope() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <RootStack stage="SignIn" />
    </QueryClientProvider>
  );
}

function AccountScope({ session }: { session: Session }) {
  const { backend } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(session.uid));
  const [nameLoader] = useState(() => createNameLoader(backend));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionContext value={session}>
        <NameLoaderContext value={nameLoader}>
          <GameQueueProvider>
            <PlayerRouter />
          </GameQueueProvider>
        </NameLoaderContext>
      </SessionContext>
    </PersistQueryClientProvider>
  );
}

export function SessionRouter() {
  const session = useRestoredSession();
  useIncomingLinks();
  useEffect(() => watchDeviceState(), []);
  if (session === undefined) return null;
  // The key discards all in-memory state when the account changes.
  return session ? <AccountScope key={session.uid} session={session} /> : <SignedOutScope />;
}
