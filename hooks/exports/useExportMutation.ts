import { useMutation } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiClient, getResponseData } from '@/services/api/client';
import { saveFile } from '@/services/files/saveFile';
import { showErrorToast } from '@/store/useOverlayStore';
import type { ExportFormat, RosterExportQuery } from '@/types/exports';
import type { ApiMutation } from '@/types/schemas';

export interface ExportRequest {
  kind: 'roster' | 'crew' | 'template';
  /** Starts the file name, before the site's name. */
  title: string;
  query?: RosterExportQuery;
}

/** Downloads a file of the current site in the chosen format, and saves or shares it. */
export function useExportMutation({
  kind,
  title,
  query,
}: ExportRequest): ApiMutation<void, ExportFormat> {
  const site = useCurrentSite();
  return useMutation<void, Error, ExportFormat>({
    mutationFn: async (format) => {
      const content = await getResponseData(
        apiClient.GET(`/sites/{siteId}/export/${kind}`, {
          params: { path: { siteId: site.id }, query: { ...query, format } },
          parseAs: 'arrayBuffer',
        }),
      );
      await saveFile({ baseName: `${title} - ${site.name}`, extension: format, content });
    },
    onError: showErrorToast,
  });
}
