import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries } from '@/services/api/client';
import type {
  Attendance,
  NoShowRequest,
  PhonedAnswerRequest,
  SendAttendanceRequest,
  SendAttendanceResult,
} from '@/types/attendance';
import type { CalendarDate } from '@/types/calendar';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

export function useAttendanceQuery(date: CalendarDate): ApiQuery<Attendance> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/attendance', {
    params: { path: { siteId }, query: { date } },
  });
}

export function useSendRequestsMutation(): ApiMutation<
  SendAttendanceResult,
  SendAttendanceRequest
> {
  return useSiteMutation((siteId, body) =>
    apiClient.POST('/sites/{siteId}/attendance/send', { params: { path: { siteId } }, body }),
  );
}

export function usePhonedAnswerMutation(): ApiMutation<unknown, PhonedAnswerRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.PUT('/sites/{siteId}/attendance/answer', { params: { path: { siteId } }, body }),
  );
}

export function useNoShowMutation(): ApiMutation<unknown, NoShowRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.PUT('/sites/{siteId}/attendance/no-show', { params: { path: { siteId } }, body }),
  );
}
