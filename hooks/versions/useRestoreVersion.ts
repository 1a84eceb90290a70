import { useMutation } from '@tanstack/react-query';

import { getGridPath } from '@/domain/quarter';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiClient, getResponseData } from '@/services/api/client';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import { navigateToTab } from '@/services/navigation';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { RosterVersion } from '@/types/rosters';
import type { ApiMutation } from '@/types/schemas';

async function confirmRestore(siteId: string, version: RosterVersion): Promise<boolean> {
  const { draftNumber } = await getResponseData(
    apiClient.GET('/sites/{siteId}/roster-versions', {
      params: { path: { siteId }, query: { quarterStart: version.quarterStart } },
    }),
  );
  if (draftNumber === null) return true;
  return requestConfirmation({
    title: `Replace draft ${draftNumber}?`,
    message: `It becomes a copy of version ${version.number}, and its unpublished edits are lost. Approved leave, sick reports and cover stay.`,
    confirmLabel: 'Replace draft',
    isDestructive: true,
  });
}

/** Starts a draft from a version and opens it. It asks first if that would replace a draft. */
export function useRestoreVersion(): ApiMutation<void, RosterVersion> {
  const siteId = useCurrentSite().id;
  return useMutation({
    mutationFn: async (version) => {
      if (!(await confirmRestore(siteId, version))) return;
      await apiClient.POST('/sites/{siteId}/roster-versions/{versionId}/restore', {
        params: { path: { siteId, versionId: version.id } },
      });
      await invalidateSiteQueries();
      navigateToTab(getGridPath(version.quarterStart));
      showToast({ message: `Draft started from version ${version.number}.` });
    },
    onError: (error) => showErrorToast(error),
  });
}
