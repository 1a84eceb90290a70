import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/types/calendar';

const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

// Date.parse reads YYYY-MM-DD as UTC, where no day is shortened by daylight saving.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function clampDate(
  date: CalendarDate,
  minDate: CalendarDate,
  maxDate: CalendarDate,
): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** Includes both startDate and endDate. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, dayIndex) => addDays(startDate, dayIndex));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the start of date in the device's time zone, for date-fns and native pickers. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

/** Returns Monday to Sunday of the week that holds date. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = addDays(date, -getWeekdayIndex(date));
  return listDates(monday, addDays(monday, DAYS_PER_WEEK - 1));
}
