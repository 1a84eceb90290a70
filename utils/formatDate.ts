import { format } from 'date-fns/format';

import { getDayOfMonth, toLocalDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekday: 'EEE',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDayFullMonth: 'EEE d MMMM',
  weekdayDayMonthYear: 'EEE d MMM yyyy',
  month: 'MMM',
  fullMonth: 'MMMM',
  fullMonthYear: 'MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: CalendarDate, style: DateStyle = 'weekdayDayMonth'): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
}

/** Returns "5 Mar", "5–7 Mar" or "28 Feb – 3 Mar". */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const endText = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7))
    return `${getDayOfMonth(startDate)}–${endText}`;
  return `${formatDate(startDate, 'dayMonth')} – ${endText}`;
}

/** Returns "6:41 pm". timeZone defaults to the device's. */
export function formatTime(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleTimeString('en-AU', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

/** Returns "9 Mar, 6:41 pm". timeZone defaults to the device's. */
export function formatDateTime(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleString('en-AU', {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}
