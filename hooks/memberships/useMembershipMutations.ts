import { useMutation } from '@tanstack/react-query';

import { apiClient, getResponseData } from '@/services/api/client';
import { reloadSiteList } from '@/services/api/siteQueries';
import { syncMemberships } from '@/store/useMembershipStore';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import { syncPlanner } from '@/store/usePlannerStore';
import type { Membership, ShiftAnswer, ShiftAnswerResult } from '@/types/memberships';
import type { ApiMutation } from '@/types/schemas';

export function useShiftAnswerMutation(
  siteId: string,
  questionId: string,
): ApiMutation<ShiftAnswerResult, ShiftAnswer> {
  return useMutation({
    mutationFn: (answer: ShiftAnswer) =>
      getResponseData(
        apiClient.PUT('/memberships/{siteId}/questions/{questionId}/answer', {
          params: { path: { siteId, questionId } },
          body: { answer },
        }),
      ),
    onSuccess: ({ message, isApplied }) => showToast({ message, isError: !isApplied }),
    onError: (error: Error) => showErrorToast(error),
    onSettled: syncMemberships,
  });
}

export function useWithdrawLeaveMutation(siteId: string, absenceId: string): ApiMutation<unknown> {
  return useMutation<unknown>({
    mutationFn: () =>
      apiClient.POST('/memberships/{siteId}/absences/{absenceId}/withdrawal', {
        params: { path: { siteId, absenceId } },
      }),
    onSuccess: () => showToast({ message: 'Leave request withdrawn' }),
    onError: showErrorToast,
    onSettled: syncMemberships,
  });
}

export function useLeaveSiteMutation({ siteId, siteName }: Membership): ApiMutation<void> {
  return useMutation<void>({
    mutationFn: async () => {
      // The server keeps the past days only if it knows that the site is followed.
      await syncPlanner();
      await apiClient.DELETE('/memberships/{siteId}', { params: { path: { siteId } } });
    },
    onSuccess: () => showToast({ message: `You've left ${siteName}` }),
    onError: showErrorToast,
    onSettled: () => Promise.all([syncMemberships(), reloadSiteList()]),
  });
}
