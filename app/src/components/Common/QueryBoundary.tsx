import type { ReactNode } from 'react';
import { View } from 'react-native';

import ErrorState from './ErrorState';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shown instead of `children` when the data is an empty array. */
  emptyState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline, error, empty or loaded state of a query. Cached data wins. */
export default function QueryBoundary<Data>({
  query,
  skeleton,
  emptyState,
  children,
}: QueryBoundaryProps<Data>) {
  const { data, error, refetch } = query;

  if (data !== undefined) {
    const isEmpty = Array.isArray(data) && data.length === 0;
    return isEmpty && emptyState ? emptyState : children(data);
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 overflow-hidden">
      {skeleton}
    </View>
  );
}
