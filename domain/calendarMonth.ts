import { addDays, listDates } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';

/** Returns the first day of the month that is monthOffset months after the month of date. */
export function getMonthStartDate(date: CalendarDate, monthOffset = 0): CalendarDate {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset)).toISOString().slice(0, 10);
}

export function listMonthDates(date: CalendarDate): CalendarDate[] {
  return listDates(getMonthStartDate(date), addDays(getMonthStartDate(date, 1), -1));
}

export function listMonthStartDates(year: number): CalendarDate[] {
  return Array.from({ length: 12 }, (_, monthIndex) =>
    getMonthStartDate(`${year}-01-01`, monthIndex),
  );
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}
