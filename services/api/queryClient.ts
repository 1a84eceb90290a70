import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/services/api/errors';

export const QUERY_CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;
const ACCESS_LOST_STATUSES = [403, 404];

function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A failed query keeps its data, which would show a revoked calendar again without signal.
    onError: (error, query) => {
      if (error instanceof ApiError && ACCESS_LOST_STATUSES.includes(error.status)) {
        query.setState({ data: undefined });
      }
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: QUERY_CACHE_LIFETIME_MS,
      staleTime: 10_000,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
    },
    // An offline mutation fails at once with a message, instead of waiting unseen for signal.
    mutations: { networkMode: 'always' },
    // The default drops a query whose last refetch failed, as it does when signal fades.
    dehydrate: {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined,
    },
  },
});

export function isSiteQuery({ queryKey }: Query): boolean {
  const [, pathTemplate] = queryKey;
  return typeof pathTemplate === 'string' && pathTemplate.startsWith('/sites');
}

/** Marks everything under /sites as stale, and refetches what is on screen. */
export function invalidateSiteQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: isSiteQuery });
}
