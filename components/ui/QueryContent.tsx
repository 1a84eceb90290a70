import type { ReactNode } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';

type QueryStatus = Pick<UseQueryResult<unknown, unknown>, 'isPaused' | 'isError' | 'error'> & {
  refetch: () => unknown;
};

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You're offline"
        message="This will load as soon as you have signal."
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton />;
}

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, cached data included, or else its fallback state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
