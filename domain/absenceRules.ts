import { countDaysBetween } from '@/domain/calendarDate';
import type { Absence, AbsencePeriod } from '@/types/absences';
import type { CalendarDate } from '@/types/calendar';

// server/flyday/absences/creation.py has the same limits. A request made offline needs them here.
const MAX_DAY_COUNTS = { leave: 366, sick: 60 };
export const MAX_BACKDATED_DAY_COUNT = 35;
export const MAX_ADVANCE_DAY_COUNT = 730;

export type AbsencePhase = 'pending' | 'current' | 'upcoming' | 'closed';

export interface DateError {
  fieldName: 'startDate' | 'endDate';
  message: string;
}

export function countAbsenceDays({ startDate, endDate }: AbsencePeriod): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getAbsencePhase(absence: Absence, today: CalendarDate): AbsencePhase {
  if (absence.status === 'pending') return 'pending';
  if (absence.status !== 'approved' || absence.endDate < today) return 'closed';
  return absence.startDate > today ? 'upcoming' : 'current';
}

/** activePeriods are the member's pending, approved and unsent absences. */
export function findDateError(
  period: AbsencePeriod,
  activePeriods: AbsencePeriod[],
  today: CalendarDate,
): DateError | null {
  const { kind, startDate, endDate } = period;
  const startOffset = countDaysBetween(today, startDate);
  if (startOffset < -MAX_BACKDATED_DAY_COUNT) {
    return {
      fieldName: 'startDate',
      message: `Start no more than ${MAX_BACKDATED_DAY_COUNT} days ago.`,
    };
  }
  if (startOffset > MAX_ADVANCE_DAY_COUNT) {
    return { fieldName: 'startDate', message: 'Start within the next 2 years.' };
  }
  if (endDate < startDate) {
    return { fieldName: 'endDate', message: 'Pick a last day that is on or after the first day.' };
  }
  if (countAbsenceDays(period) > MAX_DAY_COUNTS[kind]) {
    return { fieldName: 'endDate', message: `Pick up to ${MAX_DAY_COUNTS[kind]} days at a time.` };
  }
  const hasOverlap = activePeriods.some(
    (other) => other.kind === kind && other.startDate <= endDate && other.endDate >= startDate,
  );
  return hasOverlap
    ? { fieldName: 'startDate', message: 'Your site already has some of these days.' }
    : null;
}
