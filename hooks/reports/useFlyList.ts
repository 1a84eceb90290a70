import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { saveFile } from '@/services/files/saveFile';
import { showErrorToast } from '@/store/useOverlayStore';
import type { CalendarDate } from '@/types/calendar';
import type { FlyList } from '@/types/reports';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

/** While another date loads, data is the previous date's, which keeps the week's counts shown. */
export function useFlyListQuery(date: CalendarDate): ApiQuery<FlyList> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery(
    'get',
    '/sites/{siteId}/fly-list',
    {
      params: { path: { siteId }, query: { date } },
    },
    { placeholderData: keepPreviousData },
  );
}

export function useExportFlyListMutation(): ApiMutation<void, CalendarDate> {
  const site = useCurrentSite();
  return useMutation({
    mutationFn: async (date) => {
      const content = await getResponseData(
        apiClient.GET('/sites/{siteId}/fly-list/csv', {
          params: { path: { siteId: site.id }, query: { date } },
          parseAs: 'arrayBuffer',
        }),
      );
      await saveFile({ baseName: `${site.name} fly list ${date}`, extension: 'csv', content });
    },
    onError: (error) => showErrorToast(error),
  });
}
