import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { TICKET_STATUS_STYLES } from '@/constants/tickets';
import type { TicketStatus } from '@/domain/ticketStatus';

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactNode {
  return <Badge {...TICKET_STATUS_STYLES[status]} />;
}
