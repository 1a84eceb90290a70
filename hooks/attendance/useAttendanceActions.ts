import { ATTENDANCE_STATUS_STYLES } from '@/constants/attendance';
import {
  useNoShowMutation,
  usePhonedAnswerMutation,
  useSendRequestsMutation,
} from '@/hooks/attendance/useAttendance';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { AttendanceEntry, PhonedAnswerRequest } from '@/types/attendance';
import type { CalendarDate } from '@/types/calendar';
import { formatPeopleCount } from '@/utils/formatCount';

export interface AttendanceActions {
  canRecordAnswer: boolean;
  canSendRequests: boolean;
  canMarkNoShow: boolean;
  /** True while offline or saving. */
  isDisabled: boolean;
  sendRequests: (options: { resend: boolean; memberId?: string }) => void;
  recordAnswer: (entry: AttendanceEntry, answer: PhonedAnswerRequest['answer']) => void;
  markNoShow: (entry: AttendanceEntry) => void;
  clearNoShow: (entry: AttendanceEntry) => void;
}

/** The superintendent's changes to the attendance of date. Each reports its result in a toast. */
export function useAttendanceActions(date: CalendarDate): AttendanceActions {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  const sendMutation = useSendRequestsMutation();
  const answerMutation = usePhonedAnswerMutation();
  const noShowMutation = useNoShowMutation();
  const isSuperintendent = site.accessLevel === 'superintendent';

  function clearNoShow({ memberId, name }: AttendanceEntry): void {
    noShowMutation.mutate(
      { date, memberId, isNoShow: false },
      {
        onSuccess: () => showToast({ message: `No-show cleared for ${name}` }),
        onError: showErrorToast,
      },
    );
  }

  return {
    canRecordAnswer: isSuperintendent,
    canSendRequests: isSuperintendent && date >= site.today,
    canMarkNoShow: isSuperintendent && date <= site.today,
    isDisabled:
      !isOnline || sendMutation.isPending || answerMutation.isPending || noShowMutation.isPending,
    sendRequests: (options) =>
      sendMutation.mutate(
        { date, ...options },
        {
          onSuccess: ({ requestCount }) =>
            showToast({
              message: requestCount
                ? `Asking ${formatPeopleCount(requestCount)} now`
                : 'Everyone has already been asked',
            }),
          onError: showErrorToast,
        },
      ),
    recordAnswer: ({ memberId, name }, answer) =>
      answerMutation.mutate(
        { date, memberId, answer },
        {
          onSuccess: () =>
            showToast({
              message: `${ATTENDANCE_STATUS_STYLES[answer].label} recorded for ${name}`,
            }),
          onError: showErrorToast,
        },
      ),
    markNoShow: (entry) =>
      noShowMutation.mutate(
        { date, memberId: entry.memberId, isNoShow: true },
        {
          onSuccess: () =>
            showToast({
              message: `${entry.name} marked as a no-show`,
              action: { label: 'Undo', onPress: () => clearNoShow(entry) },
            }),
          onError: showErrorToast,
        },
      ),
    clearNoShow,
  };
}
