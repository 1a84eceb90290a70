import { Fragment, type ReactNode, useState } from 'react';

import { NotificationPermissionBanner } from '@/components/tickets/NotificationPermissionBanner';
import { TicketRow } from '@/components/tickets/TicketRow';
import { Banner } from '@/components/ui/Banner';
import { CounterRow } from '@/components/ui/CounterRow';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TONE_COLORS } from '@/constants/theme';
import { TICKET_STATUS_STYLES } from '@/constants/tickets';
import type { TicketStatus } from '@/domain/ticketStatus';
import { listWalletEntries } from '@/domain/ticketWallet';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { useToday } from '@/hooks/useToday';
import type { Ticket } from '@/types/planner';

const SECTIONS: { title: string; statuses: TicketStatus[] }[] = [
  { title: 'Needs attention', statuses: ['expired', 'dueSoon'] },
  { title: 'Valid', statuses: ['valid'] },
];

interface TicketWalletProps {
  tickets: ReadonlyMap<string, Ticket>;
  /** Shown above the list, where neither a long wallet nor a toast can hide it. */
  addButton: ReactNode;
}

export function TicketWallet({ tickets, addButton }: TicketWalletProps): ReactNode {
  const today = useToday();
  const areRemindersOn = usePreferences().notifications.ticket;
  const [statusFilter, setStatusFilter] = useState<TicketStatus | null>(null);
  const entries = listWalletEntries(tickets, today);
  const visibleEntries = entries.filter(({ status }) => !statusFilter || status === statusFilter);
  const hasExpiringTicket = entries.some(({ ticket }) => ticket.expiryDate);

  const counters = SECTIONS.flatMap(({ statuses }) => statuses).map((status) => ({
    label: TICKET_STATUS_STYLES[status].label,
    value: entries.filter((entry) => entry.status === status).length,
    color: TONE_COLORS[TICKET_STATUS_STYLES[status].tone].foreground,
    isSelected: status === statusFilter,
    onPress: () => setStatusFilter(status === statusFilter ? null : status),
  }));

  return (
    <>
      <CounterRow counters={counters} />
      {addButton}
      {areRemindersOn && hasExpiringTicket && <NotificationPermissionBanner />}
      {visibleEntries.length === 0 && (
        <Banner
          icon="filter-outline"
          message="No tickets have that status."
          action={{ label: 'Show all', onPress: () => setStatusFilter(null) }}
        />
      )}
      {SECTIONS.map(({ title, statuses }) => {
        const sectionEntries = visibleEntries.filter(({ status }) => statuses.includes(status));
        if (sectionEntries.length === 0) return null;
        return (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <ListCard>
              {sectionEntries.map((entry) => (
                <TicketRow key={entry.ticketId} entry={entry} today={today} />
              ))}
            </ListCard>
          </Fragment>
        );
      })}
    </>
  );
}
