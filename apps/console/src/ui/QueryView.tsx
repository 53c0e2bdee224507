import { describeError } from '@jabstep/shared';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState, ErrorState, type EmptyStateProps } from './EmptyState';
import { Notice } from './Notice';

export function Skeleton() {
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="flex flex-col gap-3 motion-safe:animate-pulse"
    >
      <div className="h-12 bg-raised" />
      <div className="h-12 bg-raised" />
      <div className="h-12 w-2/3 bg-raised" />
    </div>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

interface PagedViewProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: EmptyStateProps;
  children: (items: Item[]) => ReactNode;
}

export function PagedView<Item>({ query, empty, children }: PagedViewProps<Item>) {
  return (
    <>
      <QueryView query={query}>
        {(items) => (items.length > 0 ? children(items) : <EmptyState {...empty} />)}
      </QueryView>
      {query.data && query.error && <Notice color="down">{describeError(query.error)}</Notice>}
      {query.hasNextPage && (
        <Button
          variant="text"
          isBusy={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          Load more
        </Button>
      )}
    </>
  );
}
