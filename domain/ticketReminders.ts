import { parseISO } from 'date-fns/parseISO';

import { addDays } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { Ticket } from '@/types/planner';

interface TicketReminder {
  date: CalendarDate;
  /** 09:00 on date, in the device's time zone. */
  time: Date;
  daysBeforeExpiry: number;
}

export interface WalletReminder extends TicketReminder {
  ticketId: string;
  ticketName: string;
}

// iOS keeps this many pending notifications and silently drops the rest.
const MAX_SCHEDULED_REMINDER_COUNT = 64;

function createReminder(expiryDate: CalendarDate, daysBeforeExpiry: number): TicketReminder {
  const date = addDays(expiryDate, -daysBeforeExpiry);
  return { date, time: parseISO(`${date}T09:00`), daysBeforeExpiry };
}

/** Returns the ticket's reminders that are still to come, soonest first. */
export function listTicketReminders(
  { expiryDate, expirySetAt }: Pick<Ticket, 'expiryDate' | 'expirySetAt'>,
  now: Date,
): TicketReminder[] {
  if (!expiryDate) return [];
  const weekReminder = createReminder(expiryDate, 7);
  const isSetAfterWeekReminder = expirySetAt !== null && new Date(expirySetAt) >= weekReminder.time;
  const reminders = isSetAfterWeekReminder
    ? [createReminder(expiryDate, 0)]
    : [createReminder(expiryDate, 30), weekReminder];
  return reminders.filter(({ time }) => time > now);
}

/** Returns the soonest reminders of all tickets, as many as a phone can hold. */
export function listWalletReminders(
  tickets: ReadonlyMap<string, Ticket>,
  now: Date,
): WalletReminder[] {
  return Array.from(tickets)
    .flatMap(([ticketId, ticket]) =>
      listTicketReminders(ticket, now).map((reminder) => ({
        ...reminder,
        ticketId,
        ticketName: ticket.name,
      })),
    )
    .sort((first, second) => first.time.getTime() - second.time.getTime())
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}
