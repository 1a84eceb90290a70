import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { listDates } from '@/domain/calendarDate';
import { type DayCodeRun, isOnDay } from '@/domain/dayCodes';
import { getHolidayName } from '@/domain/holidays';
import { getQuarterEnd } from '@/domain/quarter';
import type { CalendarDate } from '@/types/calendar';
import type { GridDay } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';
import { formatDate } from '@/utils/formatDate';

export interface DateSpan {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** One character per day, "1" where the day is marked. Memoized rows compare it by value. */
export type DayMask = string;

export function listGridDays(
  quarterStart: CalendarDate,
  today: CalendarDate,
  holidayRegion: string | null,
): GridDay[] {
  return listDates(quarterStart, getQuarterEnd(quarterStart)).map((date) => ({
    date,
    label: formatDate(date, 'dayMonth'),
    isToday: date === today,
    holidayName: getHolidayName(holidayRegion, date),
  }));
}

/** Returns -1 if today is in another quarter. */
export function findTodayIndex(days: GridDay[]): number {
  return days.findIndex((day) => day.isToday);
}

export function createSpanMask(days: GridDay[], spans: DateSpan[]): DayMask {
  if (spans.length === 0) return '';
  return days
    .map(({ date }) => Number(spans.some((span) => span.startDate <= date && date <= span.endDate)))
    .join('');
}

/** Marks the days that differ from the latest published version. */
export function createChangeMask({ dayCodes, publishedDayCodes }: RosterRow): DayMask {
  if (publishedDayCodes === null) return '';
  return Array.from(dayCodes, (code, index) => Number(code !== publishedDayCodes[index])).join('');
}

/** A ticket warning spans several swings, but applies only to their on days. */
export function limitMaskToOnDays(mask: DayMask, dayCodes: string): DayMask {
  return Array.from(mask, (mark, index) => (isOnDay(dayCodes[index]) ? mark : '0')).join('');
}

export function getMaskRuns(mask: DayMask): { startIndex: number; length: number }[] {
  return Array.from(mask.matchAll(/1+/g), (match) => ({
    startIndex: match.index,
    length: match[0].length,
  }));
}

/** Splits run into the fewest parts of about equal length that are at most maxLength long. */
export function splitRun(run: DayCodeRun, maxLength: number): DayCodeRun[] {
  const partCount = Math.ceil(run.length / maxLength);
  const getPartOffset = (partIndex: number): number =>
    Math.round((partIndex * run.length) / partCount);
  return Array.from({ length: partCount }, (_, partIndex) => ({
    dayCode: run.dayCode,
    startIndex: run.startIndex + getPartOffset(partIndex),
    length: getPartOffset(partIndex + 1) - getPartOffset(partIndex),
  }));
}

/** Returns "Days 1 Mar to 7 Mar, Travel 8 Mar" for a screen reader. */
export function describeRuns(runs: DayCodeRun[], days: GridDay[]): string {
  return runs
    .map(({ dayCode, startIndex, length }) => {
      const endText = length > 1 ? ` to ${days[startIndex + length - 1].label}` : '';
      return `${DAY_CODE_STYLES[dayCode].label} ${days[startIndex].label}${endText}`;
    })
    .join(', ');
}
