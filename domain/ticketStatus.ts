import { countDaysBetween } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';

export type TicketStatus = 'expired' | 'dueSoon' | 'valid';

const DUE_SOON_DAY_COUNT = 30;

export function getTicketStatus(
  expiryDate: CalendarDate | null | undefined,
  today: CalendarDate,
): TicketStatus {
  if (!expiryDate) return 'valid';
  if (expiryDate < today) return 'expired';
  return countDaysBetween(today, expiryDate) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'valid';
}
