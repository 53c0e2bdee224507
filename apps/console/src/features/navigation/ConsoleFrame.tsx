'use client';

import { colors } from '@jabstep/design-tokens';
import { getRefusal } from '@jabstep/shared';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Suspense, useState, type ReactNode } from 'react';
import { Toaster } from 'sonner';
import { QueueProvider } from '../queues/QueueProvider';
import { Sidebar } from './Sidebar';

const TOAST_STYLE = {
  background: colors.raised,
  borderColor: colors.line,
  borderRadius: 0,
  color: colors.ink,
};

function createQueryClient(): QueryClient {
  // `always` fails a call while offline. A paused ruling would be applied unseen on reconnection.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount === 0 && !getRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Owns all loaded data, so unmounting it on a sign-out or a revocation discards that data. */
export function ConsoleFrame({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <QueueProvider>
        <Suspense>
          <div className="min-h-dvh lg:flex">
            <Sidebar />
            <main className="min-w-0 flex-1 px-4 py-8 lg:px-8">{children}</main>
          </div>
        </Suspense>
      </QueueProvider>
      <Toaster theme="dark" toastOptions={{ style: TOAST_STYLE, className: 'font-sans' }} />
    </QueryClientProvider>
  );
}
