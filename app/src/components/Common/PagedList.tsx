import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import ErrorBanner from './ErrorBanner';
import ListSkeleton from './ListSkeleton';
import QueryBoundary from './QueryBoundary';

interface PagedListProps<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  emptyState: ReactNode;
  renderRow: (row: Row) => ReactElement;
}

/** The rows of an infinite query, with its states, paging and pull to refresh. */
export default function PagedList<Row extends { id: string }>({
  query,
  emptyState,
  renderRow,
}: PagedListProps<Row>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  const handleEndReached = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton />} emptyState={emptyState}>
      {(rows) => (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) => renderRow(item)}
          // By default a row inserted at the top would stay scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          onEndReached={handleEndReached}
          ListFooterComponent={
            query.isFetchNextPageError ? (
              <ErrorBanner error={query.error} onRetry={handleEndReached} className="m-gutter" />
            ) : null
          }
        />
      )}
    </QueryBoundary>
  );
}
