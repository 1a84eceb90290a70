import { ABSENCE_KIND_LABELS } from '@/constants/absences';
import { useAbsenceSender } from '@/hooks/memberships/useAbsenceSender';
import { usePrimaryMembership } from '@/hooks/memberships/useMemberships';
import type { AbsenceRequest } from '@/types/absences';
import type { CalendarDate, DayCode } from '@/types/calendar';

/** The leave request or sick report that would tell the user's site about a day edit. */
export interface SiteReport {
  canSend: boolean;
  /** What sending does, or else why it is not possible. */
  description: string;
  sendReport: () => Promise<void>;
}

/** Returns null unless dayCode is leave or sick and the user is on a site. */
export function useSiteReport(
  dayCode: DayCode | null,
  startDate: CalendarDate,
  endDate: CalendarDate,
): SiteReport | null {
  const membership = usePrimaryMembership();
  const { findError, sendAbsence } = useAbsenceSender();
  if (!membership || (dayCode !== 'L' && dayCode !== 'S')) return null;

  // The day's own note is private, so the request has none.
  const request: AbsenceRequest = {
    kind: dayCode === 'L' ? 'leave' : 'sick',
    startDate,
    endDate,
    note: '',
  };
  const error = findError(membership, request);
  const label = ABSENCE_KIND_LABELS[request.kind].toLowerCase();
  return {
    canSend: error === null,
    description: error?.message ?? `Sends ${membership.siteName} a ${label}, without your note`,
    sendReport: () => sendAbsence(membership, request),
  };
}
