import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useDisplayName } from '@/hooks/auth/useProfile';
import { useToday } from '@/hooks/useToday';
import { buildDataExport } from '@/services/dataExport';
import { saveFile } from '@/services/files/saveFile';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import { usePlannerStore } from '@/store/usePlannerStore';
import type { ApiMutation } from '@/types/schemas';
import { formatCount } from '@/utils/formatCount';

export function useDataExportMutation(): ApiMutation<void> {
  const user = { ...useCurrentUser(), displayName: useDisplayName() };
  const today = useToday();

  async function exportData(): Promise<void> {
    const { recordsByKind } = usePlannerStore.getState();
    const { content, missingPhotoCount } = await buildDataExport(user, recordsByKind);
    await saveFile({ baseName: `Flyday data ${today}`, extension: 'zip', content });
    if (missingPhotoCount > 0) {
      const message = `Left out ${formatCount(missingPhotoCount, 'photo')} not on this device yet.`;
      showToast({ message, isError: true });
    }
  }

  return useMutation<void>({ mutationFn: exportData, onError: showErrorToast });
}
