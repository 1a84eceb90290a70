import { addDays, countDaysBetween } from '@/domain/calendarDate';
import { getTicketStatus, type TicketStatus } from '@/domain/ticketStatus';
import type { CalendarDate } from '@/types/calendar';
import type { Ticket } from '@/types/planner';

export interface WalletEntry {
  ticketId: string;
  ticket: Ticket;
  status: TicketStatus;
}

export interface TimeSpan {
  count: number;
  unit: 'day' | 'month' | 'year';
}

const NO_EXPIRY_SORT_KEY = '9999-12-31';
const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_SPAN_DAY_COUNT = 99;

export function getTicketPath(ticketId: string): string {
  return `/planner/tickets/${ticketId}`;
}

function getSortKey({ ticket }: WalletEntry): string {
  return `${ticket.expiryDate ?? NO_EXPIRY_SORT_KEY} ${ticket.name}`;
}

/** Sorts by expiry date and then name, with the tickets that never expire last. */
export function listWalletEntries(
  tickets: ReadonlyMap<string, Ticket>,
  today: CalendarDate,
): WalletEntry[] {
  return Array.from(tickets, ([ticketId, ticket]) => ({
    ticketId,
    ticket,
    status: getTicketStatus(ticket.expiryDate, today),
  })).sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** Returns the time between two dates in either order, rounded down to a count of two digits. */
export function getTimeSpan(firstDate: CalendarDate, secondDate: CalendarDate): TimeSpan {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate));
  if (dayCount <= MAX_SPAN_DAY_COUNT) return { count: dayCount, unit: 'day' };
  if (dayCount < 2 * DAYS_PER_YEAR)
    return { count: Math.floor(dayCount / DAYS_PER_MONTH), unit: 'month' };
  return { count: Math.floor(dayCount / DAYS_PER_YEAR), unit: 'year' };
}

/**
 * Returns the first date of the last run of off or leave days. As in the Calendar's countdown, the
 * travel day home starts it. dayCodes begins on startDate.
 */
export function findLastHomeBreakStart(
  dayCodes: string,
  startDate: CalendarDate,
): CalendarDate | null {
  const lastRun = Array.from(dayCodes.matchAll(/T?[OL]+/g)).at(-1);
  return lastRun ? addDays(startDate, lastRun.index) : null;
}
