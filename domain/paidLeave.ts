import { isAbsenceDay, isOnDay } from '@/domain/dayCodes';
import { getPatternDayCode } from '@/domain/pattern';
import { findActivePattern, resolveBaseDayCode, type Schedule } from '@/domain/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { Membership } from '@/types/memberships';

/** Returns whether leave or a sick day on date replaces an on day, or null if that is unknown. */
export function replacesOnDay(
  schedule: Schedule,
  followedMembership: Membership | undefined,
  date: CalendarDate,
): boolean | null {
  const baseDayCode = resolveBaseDayCode(schedule, date);
  if (!isAbsenceDay(baseDayCode)) return isOnDay(baseDayCode);

  // An approved absence overrides only on days, but one typed into the grid can cover days off.
  const isApproved = followedMembership?.absences.some(
    ({ status, startDate, endDate }) =>
      status === 'approved' && startDate <= date && date <= endDate,
  );
  if (isApproved) return true;
  const cycle = followedMembership?.preset ?? findActivePattern(schedule.patterns, date);
  return cycle ? isOnDay(getPatternDayCode(cycle, date)) : null;
}
