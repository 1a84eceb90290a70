import type { Tone } from '@/constants/theme';
import type { TicketStatus } from '@/domain/ticketStatus';

export const TICKET_STATUS_STYLES: Record<TicketStatus, { label: string; tone: Tone }> = {
  expired: { label: 'Expired', tone: 'danger' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  valid: { label: 'Valid', tone: 'success' },
};

export const MIN_TICKET_ISSUE_DATE = '1950-01-01';

/** validityYears lists the usual terms. It is empty for a ticket that never expires. */
export const COMMON_TICKETS: { name: string; validityYears: number[] }[] = [
  { name: 'White Card', validityYears: [] },
  { name: 'Working at Heights', validityYears: [2] },
  { name: 'Confined Space', validityYears: [2] },
  { name: 'First Aid', validityYears: [3] },
  { name: 'CPR', validityYears: [1] },
  { name: 'High Risk Work Licence', validityYears: [5] },
  { name: 'Standard 11', validityYears: [5] },
  { name: 'Coal Board Medical', validityYears: [5] },
  { name: 'BOSIET', validityYears: [4] },
  { name: 'MSIC', validityYears: [2, 4] },
];
