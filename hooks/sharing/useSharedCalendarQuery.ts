import { apiQueries } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { queryClient } from '@/services/api/queryClient';
import type { ApiQuery } from '@/types/schemas';
import type { SharedCalendar } from '@/types/sharing';

export function useSharedCalendarQuery(token: string): ApiQuery<SharedCalendar> {
  // A staleTime of 0 checks on every visit that the link is still active.
  return apiQueries.useQuery(
    'get',
    '/share/{token}',
    { params: { path: { token } } },
    { staleTime: 0 },
  );
}

/** Rejects if token is not shared or the server is unreachable. */
export function fetchSharedCalendar(token: string): Promise<SharedCalendar> {
  return queryClient.fetchQuery({
    ...apiQueries.queryOptions('get', '/share/{token}', { params: { path: { token } } }),
    networkMode: 'always',
    retry: false,
  });
}

export function isNotSharedError(error: unknown): boolean {
  return hasErrorCode(error, 'not_shared');
}
