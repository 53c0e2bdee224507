'use client';

import { ErrorState } from '../ui/EmptyState';

export default function ErrorPage({ error, reset }: { error: Error; reset: () => void }) {
  return <ErrorState error={error} onRetry={reset} />;
}
