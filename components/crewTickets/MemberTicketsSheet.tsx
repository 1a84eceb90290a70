import { type ReactNode, useState } from 'react';

import { CrewTicketSheet } from '@/components/crewTickets/CrewTicketSheet';
import { SharedTicketList } from '@/components/crewTickets/SharedTicketList';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { CREW_TICKET_STYLES } from '@/constants/crewTickets';
import { getCrewTicketCell } from '@/domain/crewTickets';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CrewTicketRow, TicketType } from '@/types/sites';
import { describeCrewTicket } from '@/utils/describeCrewTicket';

interface MemberTicketsSheetProps {
  row: CrewTicketRow;
  ticketTypes: TicketType[];
  onClose: () => void;
}

export function MemberTicketsSheet({
  row,
  ticketTypes,
  onClose,
}: MemberTicketsSheetProps): ReactNode {
  const { today } = useCurrentSite();
  const [openTicketType, setOpenTicketType] = useState<TicketType>();
  const untrackedTickets = row.sharedTickets.filter(
    (ticket) => !ticketTypes.some(({ name }) => name === ticket.name),
  );
  return (
    <Sheet overline={`${row.role} · ${row.crewName}`} title={row.name} onClose={onClose}>
      <ListCard>
        {ticketTypes.map((ticketType) => {
          const cell = getCrewTicketCell(row, ticketType.name, today);
          const { label, tone } = CREW_TICKET_STYLES[cell.status];
          return (
            <ListRow
              key={ticketType.id}
              title={ticketType.name}
              subtitle={describeCrewTicket(cell, today)}
              trailing={<Badge label={label} tone={tone} />}
              onPress={() => setOpenTicketType(ticketType)}
            />
          );
        })}
      </ListCard>
      <SharedTicketList memberId={row.memberId} tickets={untrackedTickets} />
      {openTicketType && (
        <CrewTicketSheet
          row={row}
          ticketType={openTicketType}
          onClose={() => setOpenTicketType(undefined)}
        />
      )}
    </Sheet>
  );
}
