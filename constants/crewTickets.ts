import type { Tone } from '@/constants/theme';
import { TICKET_STATUS_STYLES } from '@/constants/tickets';
import type { CrewTicketStatus } from '@/domain/crewTickets';
import type { IconName } from '@/types/icons';

export const CREW_TICKET_STYLES: Record<
  CrewTicketStatus,
  { label: string; tone: Tone; icon: IconName }
> = {
  expired: { ...TICKET_STATUS_STYLES.expired, icon: 'alert' },
  dueSoon: { ...TICKET_STATUS_STYLES.dueSoon, icon: 'clock-outline' },
  valid: { ...TICKET_STATUS_STYLES.valid, icon: 'check' },
  missing: { label: 'Missing', tone: 'danger', icon: 'close' },
  notNeeded: { label: 'Not held', tone: 'neutral', icon: 'minus' },
};
