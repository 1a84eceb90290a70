import { addYears } from 'date-fns/addYears';
import { z } from 'zod';

import { COMMON_TICKETS } from '@/constants/tickets';
import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import { allowBlankText, nameSchema } from '@/domain/textInput';
import { MIN_DATE } from '@/constants/limits';
import type { CalendarDate } from '@/types/calendar';
import type { Ticket } from '@/types/planner';

export const ticketFormSchema = z
  .object({
    name: nameSchema,
    issuer: allowBlankText(nameSchema),
    number: allowBlankText(nameSchema),
    issueDate: z.string().nullable(),
    expiryDate: z.string().nullable(),
    photoId: z.string().nullable(),
    /** A temporary image that replaces photoId on save. */
    pickedPhotoUri: z.string().nullable(),
  })
  .refine(({ issueDate, expiryDate }) => !issueDate || !expiryDate || issueDate <= expiryDate, {
    path: ['expiryDate'],
    message: 'Pick a date on or after the issue date.',
  });

type TicketFormValues = z.input<typeof ticketFormSchema>;
export type TicketFormOutput = z.output<typeof ticketFormSchema>;

export function toTicketFormValues(ticket?: Ticket): TicketFormValues {
  return {
    name: ticket?.name ?? '',
    issuer: ticket?.issuer ?? '',
    number: ticket?.number ?? '',
    issueDate: ticket?.issueDate ?? null,
    expiryDate: ticket?.expiryDate ?? null,
    photoId: ticket?.photoId ?? null,
    pickedPhotoUri: null,
  };
}

/** Returns the common ticket names that contain typedName and are not already it. */
export function suggestTicketNames(typedName: string): string[] {
  const searchText = typedName.trim().toLowerCase();
  return COMMON_TICKETS.map(({ name }) => name).filter(
    (name) => name !== typedName && name.toLowerCase().includes(searchText),
  );
}

export function suggestExpiryDates(
  ticketName: string,
  issueDate: CalendarDate,
): { yearCount: number; expiryDate: CalendarDate }[] {
  const searchText = ticketName.trim().toLowerCase();
  const commonTicket = COMMON_TICKETS.find(({ name }) => name.toLowerCase() === searchText);
  return (commonTicket?.validityYears ?? [])
    .map((yearCount) => ({
      yearCount,
      expiryDate: toCalendarDate(addYears(toLocalDate(issueDate), yearCount)),
    }))
    .filter(({ expiryDate }) => expiryDate >= MIN_DATE);
}
