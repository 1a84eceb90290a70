import { type Query, QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/services/api/errors';

export const QUERY_CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export const queryClient = new QueryClient({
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
      shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isRefusal(state.error),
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
