import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { Divider } from './card';
import { LoadErrorView, LoadingView } from './state-view';
import { RADIUS, SPACING, useColors } from './theme';

interface PagedListProps<Row> extends Pick<FlatListProps<Row>, 'ListHeaderComponent' | 'extraData'> {
  query: UseInfiniteQueryResult<Row[]>;
  renderRow: (row: Row) => ReactElement;
  emptyView: ReactNode;
  /** Above 1, rows are grid cells with no background. */
  columnCount?: number;
}

/** A virtualized list over `usePagedStorageQuery`, with its loading, failed and empty states. */
export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  emptyView,
  columnCount = 1,
  ...props
}: PagedListProps<Row>): ReactNode {
  const colors = useColors();
  const rows = query.data;
  if (query.isError) return <LoadErrorView onRetry={() => void query.refetch()} />;
  // An empty list is refetched after a write, which has usually filled it.
  if (!rows || (rows.length === 0 && query.isRefetching && !query.isPlaceholderData)) return <LoadingView />;
  if (rows.length === 0) return emptyView;
  const isGrid = columnCount > 1;
  return (
    <FlatList
      {...props}
      key={columnCount}
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) =>
        isGrid ? (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{renderRow(item)}</View>
        ) : (
          <View
            style={[
              { backgroundColor: colors.surface },
              index === 0 && styles.firstRow,
              index === rows.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {renderRow(item)}
          </View>
        )
      }
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      onEndReachedThreshold={1}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isGrid ? styles.grid : styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg, paddingTop: SPACING.xs },
  grid: { padding: SPACING.lg - SPACING.md / 2, paddingTop: 0 },
  cell: { padding: SPACING.md / 2 },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
