import { colors, spacing } from '@jabstep/design-tokens';
import { describeError, isFinalRefusal } from '@jabstep/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadable } from '../lib/data/live';
import { EmptyState } from './EmptyState';
import { Column, Row } from './Layout';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={styles.square} />
          <Column isFlexible gap="sm">
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** The skeleton or the error of a query that has no data. */
export function QueryFallback({ query }: { query: Loadable<unknown> }) {
  if (!query.error) return <Skeleton />;
  const isRefused = isFinalRefusal(query.error);
  return (
    <EmptyState
      icon={isRefused ? 'cancel' : 'wifi-off'}
      iconColor="down"
      title={isRefused ? 'Not available' : 'Could not load'}
      message={describeError(query.error)}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  const data = query.data;
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  square: { width: 44, height: 44, backgroundColor: colors.raised },
  line: { height: spacing.md, backgroundColor: colors.raised },
  shortLine: { width: '45%' },
});
