import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { apiClient } from '@/services/api/client';
import { removeUserFromDevice } from '@/store/removeUserFromDevice';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { ApiMutation } from '@/types/schemas';

export function useDeleteAccountMutation(): ApiMutation<void> {
  const userId = useCurrentUser().id;
  return useMutation<void>({
    mutationFn: async () => {
      await apiClient.DELETE('/me');
      await removeUserFromDevice(userId);
    },
    onSuccess: () => showToast({ message: 'Your account has been deleted' }),
    onError: showErrorToast,
  });
}
