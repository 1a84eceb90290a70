import type { CrewTicketCell } from '@/domain/crewTickets';
import type { CalendarDate } from '@/types/calendar';
import { formatExpiry } from '@/utils/formatExpiry';

export function describeCrewTicket(cell: CrewTicketCell, today: CalendarDate): string {
  if (cell.status === 'missing') return 'Required, not held';
  if (cell.status === 'notNeeded') return 'Not required';
  return formatExpiry(cell.expiryDate, today);
}
