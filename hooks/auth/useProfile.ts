import { useMutation, useQuery } from '@tanstack/react-query';

import { apiClient, getResponseData } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { setSessionUser } from '@/store/useAuthStore';
import type { ProfileRequest, User } from '@/types/auth';
import type { ApiMutation } from '@/types/schemas';

const PROFILE_QUERY_KEY = ['profile'];

/** Keeps the session's user in step with changes made on another device. */
export function useProfileRefresh(): void {
  useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await getResponseData(apiClient.GET('/me'));
      if (!signal.aborted) setSessionUser(user);
      return user;
    },
  });
}

export function useUpdateProfileMutation(): ApiMutation<User, ProfileRequest> {
  return useMutation({
    mutationFn: (body) => getResponseData(apiClient.PATCH('/me', { body })),
    onSuccess: async (user) => {
      // A refresh that is still in flight holds the previous name.
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      setSessionUser(user);
    },
  });
}
