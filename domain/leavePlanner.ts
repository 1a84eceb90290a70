import { addDays, listDates } from '@/domain/calendarDate';
import { countDayCodes, type DayCodeRange, isOnDay } from '@/domain/dayCodes';
import { buildDayEntryWrite, type EditableSchedule } from '@/domain/dayEdit';
import { resolveDayCode } from '@/domain/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { PlannerWrite } from '@/types/planner';

export interface LeaveOption {
  leaveStartDate: CalendarDate;
  leaveEndDate: CalendarDate;
  leaveDayCount: number;
  homeStartDate: CalendarDate;
  homeEndDate: CalendarDate;
  homeDayCount: number;
}

/** Splits range at its unrostered days, which cannot be counted as time at home. */
function listRosteredRanges({ startDate, dayCodes }: DayCodeRange): DayCodeRange[] {
  return Array.from(dayCodes.matchAll(/[^-]+/g), (match) => ({
    startDate: addDays(startDate, match.index),
    dayCodes: match[0],
  }));
}

/** Lists an option for each series of maxLeaveDayCount on days, or for all if there are fewer. */
function listOptions(
  { startDate, dayCodes }: DayCodeRange,
  maxLeaveDayCount: number,
): LeaveOption[] {
  const onDayIndexes = Array.from(dayCodes.matchAll(/[DN]/g), (match) => match.index);
  const leaveDayCount = Math.min(maxLeaveDayCount, onDayIndexes.length);
  const leaveStartIndexes = onDayIndexes.slice(0, onDayIndexes.length - leaveDayCount + 1);
  return leaveStartIndexes.map((leaveStartIndex, offset) => {
    let homeStartIndex = (onDayIndexes[offset - 1] ?? -1) + 1;
    let homeEndIndex = (onDayIndexes[offset + leaveDayCount] ?? dayCodes.length) - 1;
    while (dayCodes[homeStartIndex] === 'T') homeStartIndex++;
    while (dayCodes[homeEndIndex] === 'T') homeEndIndex--;
    return {
      leaveStartDate: addDays(startDate, leaveStartIndex),
      leaveEndDate: addDays(startDate, onDayIndexes[offset + leaveDayCount - 1]),
      leaveDayCount,
      homeStartDate: addDays(startDate, homeStartIndex),
      homeEndDate: addDays(startDate, homeEndIndex),
      homeDayCount: homeEndIndex - homeStartIndex + 1,
    };
  });
}

function hasLeaveOverlap(first: LeaveOption, second: LeaveOption): boolean {
  return first.leaveStartDate <= second.leaveEndDate && second.leaveStartDate <= first.leaveEndDate;
}

/**
 * Returns ways to spend leaveDayCount days of leave by lastLeaveDate that share no leave day, with
 * the longest time at home first and then the earliest. Only on days cost leave.
 */
export function findLeaveOptions(
  range: DayCodeRange,
  leaveDayCount: number,
  lastLeaveDate: CalendarDate,
): LeaveOption[] {
  if (countDayCodes(range.dayCodes, 'DN') < leaveDayCount) return [];
  const rankedOptions = listRosteredRanges(range)
    .flatMap((rosteredRange) => listOptions(rosteredRange, leaveDayCount))
    .filter((option) => option.leaveEndDate <= lastLeaveDate)
    .sort(
      (first, second) =>
        second.homeDayCount - first.homeDayCount ||
        first.leaveStartDate.localeCompare(second.leaveStartDate),
    );
  const options: LeaveOption[] = [];
  for (const option of rankedOptions) {
    if (!options.some((betterOption) => hasLeaveOverlap(betterOption, option)))
      options.push(option);
  }
  return options;
}

/** Turns the on days of option into leave, and the travel days that it makes needless into off. */
export function buildLeaveWrites(
  schedule: EditableSchedule,
  option: LeaveOption,
): PlannerWrite<'dayEntry'>[] {
  return listDates(option.homeStartDate, option.homeEndDate).flatMap((date) => {
    const dayCode = resolveDayCode(schedule, date);
    if (isOnDay(dayCode)) return buildDayEntryWrite(schedule, date, { dayCode: 'L' });
    return dayCode === 'T' ? buildDayEntryWrite(schedule, date, { dayCode: 'O' }) : [];
  });
}
