import { useMutation } from '@tanstack/react-query';

import { apiClient, apiQueries } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import type { PasswordRequest, PasswordStatus } from '@/types/auth';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

export function usePasswordStatusQuery(): ApiQuery<PasswordStatus> {
  return apiQueries.useQuery('get', '/me/password');
}

export function useSetPasswordMutation(): ApiMutation<unknown, PasswordRequest> {
  const { queryKey } = apiQueries.queryOptions('get', '/me/password');
  return useMutation({
    mutationFn: (body) => apiClient.PUT('/me/password', { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
