import { useMutation } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { getResponseData } from '@/services/api/client';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { ApiMutation } from '@/types/schemas';

/** A write to the current site. It settles once the queries on screen have been refetched. */
export function useSiteMutation<Data, Variables = void>(
  sendRequest: (siteId: string, variables: Variables) => Promise<{ data?: Data }>,
): ApiMutation<Data, Variables> {
  const siteId = useCurrentSite().id;
  return useMutation({
    mutationFn: (variables) => getResponseData(sendRequest(siteId, variables)),
    onSuccess: invalidateSiteQueries,
  });
}
