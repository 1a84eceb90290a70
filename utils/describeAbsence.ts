import type { Tone } from '@/constants/theme';
import { getYear } from '@/domain/calendarMonth';
import type { Absence, AbsencePeriod } from '@/types/absences';
import { formatDateRange } from '@/utils/formatDate';

export interface AbsenceBadge {
  label: string;
  tone: Tone;
}

const BADGES_BY_STATUS: Record<Absence['status'], AbsenceBadge> = {
  pending: { label: 'Waiting', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getAbsenceBadge({ kind, status }: Pick<Absence, 'kind' | 'status'>): AbsenceBadge {
  const isOffSick = kind === 'sick' && status === 'approved';
  return isOffSick ? { label: 'Sick', tone: 'danger' } : BADGES_BY_STATUS[status];
}

/** Returns "5–7 Mar 2027". */
export function formatAbsenceDates({ startDate, endDate }: AbsencePeriod): string {
  return `${formatDateRange(startDate, endDate)} ${getYear(endDate)}`;
}

/** Returns "3.5%". */
export function formatAbsenceRate(percent: number): string {
  return `${percent.toFixed(1)}%`;
}
