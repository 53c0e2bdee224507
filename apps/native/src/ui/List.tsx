import { colors, spacing } from '@jabstep/design-tokens';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import type { Loadable } from '../lib/data/live';
import { LinkButton } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { QueryFallback, Skeleton } from './QueryView';

const MIN_FILLED_ROW_COUNT = 10;
const MAX_AUTOMATIC_PAGES = 5;

interface ListProps<Data, Item> {
  query: Loadable<Data>;
  getItems: (data: Data) => Item[];
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement | null;
  header?: ReactNode;
  empty: EmptyStateProps | null;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized list with its loading, error and empty states. Use it in a non-scrolling Screen. */
export function List<Data, Item extends { id: string }>({
  query,
  getItems,
  renderItem,
  header,
  empty,
  footer,
  onEndReached,
}: ListProps<Data, Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const data = query.data;
  const items = data === undefined ? [] : getItems(data);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index, items)}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      ListEmptyComponent={
        data === undefined ? <QueryFallback query={query} /> : empty && <EmptyState {...empty} />
      }
      ListFooterComponent={footer}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          tintColor={colors.action}
        />
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      windowSize={7}
      // Android would detach a scrolled-away header, and a detached map loses its markers.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

interface PagedListProps<Page, Item> extends Pick<
  ListProps<Page, Item>,
  'getItems' | 'renderItem' | 'header' | 'empty'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** Overrides the query's value if its later pages would add nothing to this list. */
  hasNextPage?: boolean;
}

/** Joins pages. An item that moved between two page reads appears once. */
export function flattenPages<Page, Item extends { id: string }>(
  data: InfiniteData<Page> | undefined,
  getItems: (page: Page) => Item[],
): Item[] {
  return [...new Map(data?.pages.flatMap(getItems).map((item) => [item.id, item])).values()];
}

export function PagedList<Page, Item extends { id: string }>({
  query,
  getItems,
  empty,
  hasNextPage = query.hasNextPage,
  ...listProps
}: PagedListProps<Page, Item>) {
  const { data, isFetching, isError, fetchNextPage } = query;
  const items = flattenPages(data, getItems);
  const canLoadMore = hasNextPage && !isFetching && !isError;

  // Privacy and filters can leave a page short or empty, which would never trigger `onEndReached`.
  const shouldFillList =
    canLoadMore &&
    items.length < MIN_FILLED_ROW_COUNT &&
    (data?.pages.length ?? 0) < MAX_AUTOMATIC_PAGES;
  useEffect(() => {
    if (shouldFillList) void fetchNextPage();
  }, [shouldFillList, fetchNextPage, data]);

  const nextPageFooter = isFetching ? (
    <Skeleton rowCount={1} />
  ) : (
    <LinkButton label="Load more" onPress={() => void fetchNextPage()} />
  );
  return (
    <List
      {...listProps}
      query={query}
      getItems={() => items}
      empty={hasNextPage ? null : empty}
      footer={hasNextPage ? nextPageFooter : null}
      onEndReached={() => {
        if (canLoadMore && items.length >= MIN_FILLED_ROW_COUNT) void fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
