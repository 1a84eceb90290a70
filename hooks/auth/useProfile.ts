import { useMutation, useQuery } from '@tanstack/react-query';

import { SINGLETON_KEY } from '@/constants/planner';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';
import { apiClient, getResponseData } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { setSessionUser } from '@/store/useAuthStore';
import type { ProfileRequest, User } from '@/types/auth';
import type { ApiMutation } from '@/types/schemas';

const PROFILE_QUERY_KEY = ['profile'];

/** The profile record includes a change that has not synced yet, unlike the session's user. */
export function useDisplayName(): string {
  const user = useCurrentUser();
  return usePlannerRecord('profile', SINGLETON_KEY)?.displayName ?? user.displayName;
}

/** Keeps the session's user up to date, for example when another device finishes sign-up. */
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

/** For sign-up, after which the server needs the name at once. Settings saves the profile record. */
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
