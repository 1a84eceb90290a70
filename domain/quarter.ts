import { addDays, countDaysBetween } from '@/domain/calendarDate';
import { getMonthStartDate, getYear } from '@/domain/calendarMonth';
import type { CalendarDate } from '@/types/calendar';

const QUARTER_MONTH_LABELS = ['Jan–Mar', 'Apr–Jun', 'Jul–Sep', 'Oct–Dec'];
const QUARTER_START_PATTERN = /^20\d\d-(01|04|07|10)-01$/;
const WEEK_COUNT = 13;

interface QuarterWeek {
  startDate: CalendarDate;
  startIndex: number;
  dayCount: number;
}

function getQuarterIndex(date: CalendarDate): number {
  return Math.floor(new Date(date).getUTCMonth() / 3);
}

/** Returns the first day of the quarter that is quarterCount quarters after the one with date. */
export function addQuarters(date: CalendarDate, quarterCount: number): CalendarDate {
  return getMonthStartDate(`${getYear(date)}-01-01`, (getQuarterIndex(date) + quarterCount) * 3);
}

export function getQuarterStart(date: CalendarDate): CalendarDate {
  return addQuarters(date, 0);
}

/** Returns whether text, such as a route parameter, starts a quarter from 2000 to 2099. */
export function isQuarterStart(text: string | undefined): text is CalendarDate {
  return QUARTER_START_PATTERN.test(text ?? '');
}

export function getQuarterEnd(date: CalendarDate): CalendarDate {
  return addDays(addQuarters(date, 1), -1);
}

export function countQuarterDays(quarterStart: CalendarDate): number {
  return countDaysBetween(quarterStart, addQuarters(quarterStart, 1));
}

/** Returns 13 weeks counted from quarterStart. The last holds the remaining 6 to 8 days. */
export function listQuarterWeeks(quarterStart: CalendarDate): QuarterWeek[] {
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const startIndex = weekIndex * 7;
    const isLastWeek = weekIndex === WEEK_COUNT - 1;
    return {
      startDate: addDays(quarterStart, startIndex),
      startIndex,
      dayCount: isLastWeek ? countQuarterDays(quarterStart) - startIndex : 7,
    };
  });
}

/** Returns "Jan–Mar 2027". */
export function formatQuarterMonths(date: CalendarDate): string {
  return `${QUARTER_MONTH_LABELS[getQuarterIndex(date)]} ${getYear(date)}`;
}

/** Returns "Q1 · Jan–Mar 2027". */
export function formatQuarter(date: CalendarDate): string {
  return `Q${getQuarterIndex(date) + 1} · ${formatQuarterMonths(date)}`;
}

/** Returns the route of the roster grid for the quarter that holds date. */
export function getGridPath(date: CalendarDate): string {
  return `/roster/grid?quarter=${getQuarterStart(date)}`;
}
