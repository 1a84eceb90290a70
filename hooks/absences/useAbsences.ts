import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries } from '@/services/api/client';
import type {
  Absence,
  AbsenceCancellationRequest,
  AbsenceVerdictRequest,
  CrewAbsenceList,
  CrewAbsenceRequest,
  RestOfSwingRequest,
} from '@/types/absences';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

export function useAbsencesQuery(): ApiQuery<CrewAbsenceList> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/absences', { params: { path: { siteId } } });
}

export function useRecordAbsenceMutation(): ApiMutation<Absence, CrewAbsenceRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.POST('/sites/{siteId}/absences', { params: { path: { siteId } }, body }),
  );
}

export function useRestOfSwingMutation(): ApiMutation<Absence, RestOfSwingRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.POST('/sites/{siteId}/absences/rest-of-swing', {
      params: { path: { siteId } },
      body,
    }),
  );
}

/** Sends a superintendent's decision, or a supervisor's recommendation. */
export function useVerdictMutation(absenceId: string): ApiMutation<unknown, AbsenceVerdictRequest> {
  const isSuperintendent = useCurrentSite().accessLevel === 'superintendent';
  return useSiteMutation((siteId, body) => {
    const options = { params: { path: { siteId, absenceId } }, body };
    return isSuperintendent
      ? apiClient.POST('/sites/{siteId}/absences/{absenceId}/decision', options)
      : apiClient.PUT('/sites/{siteId}/absences/{absenceId}/recommendation', options);
  });
}

export function useCancelAbsenceMutation(
  absenceId: string,
): ApiMutation<unknown, AbsenceCancellationRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.POST('/sites/{siteId}/absences/{absenceId}/cancellation', {
      params: { path: { siteId, absenceId } },
      body,
    }),
  );
}
