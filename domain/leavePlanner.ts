import { addDays, listDates } from '@/domain/calendarDate';
import type { DayCodeRange } from '@/domain/dayCodeRange';
import { isOnDay } from '@/domain/dayCodeRuns';
import { buildDayEntryWrite, type EditableSchedule } from '@/domain/dayEdit';
import { resolveDayCode } from '@/domain/schedule';
import type { CalendarDate } from '@/types/calendar';
import type { PlannerWrite } from '@/types/planner';

export interface LeaveOption {
  leaveStartDate: CalendarDate;
  leaveEndDate: CalendarDate;
  homeStartDate: CalendarDate;
  homeEndDate: CalendarDate;
  homeDayCount: number;
}

/** Lists one option for each series of leaveDayCount successive on days in range. */
function listAllOptions(
  { startDate, dayCodes }: DayCodeRange,
  leaveDayCount: number,
): LeaveOption[] {
  // Time at home is bounded by on days and by days that are not rostered.
  const boundaryIndexes = Array.from(dayCodes.matchAll(/[DN-]/g), (match) => match.index);
  const options: LeaveOption[] = [];
  for (let offset = 0; offset + leaveDayCount <= boundaryIndexes.length; offset++) {
    const leaveStartIndex = boundaryIndexes[offset];
    const leaveEndIndex = boundaryIndexes[offset + leaveDayCount - 1];
    if (dayCodes.slice(leaveStartIndex, leaveEndIndex + 1).includes('-')) continue;

    let homeStartIndex = (boundaryIndexes[offset - 1] ?? -1) + 1;
    let homeEndIndex = (boundaryIndexes[offset + leaveDayCount] ?? dayCodes.length) - 1;
    while (dayCodes[homeStartIndex] === 'T') homeStartIndex++;
    while (dayCodes[homeEndIndex] === 'T') homeEndIndex--;
    options.push({
      leaveStartDate: addDays(startDate, leaveStartIndex),
      leaveEndDate: addDays(startDate, leaveEndIndex),
      homeStartDate: addDays(startDate, homeStartIndex),
      homeEndDate: addDays(startDate, homeEndIndex),
      homeDayCount: homeEndIndex - homeStartIndex + 1,
    });
  }
  return options;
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
  const rankedOptions = listAllOptions(range, leaveDayCount)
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
