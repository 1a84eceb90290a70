import { type ReactNode, useState } from 'react';

import { EmptyCrew } from '@/components/crew/EmptyCrew';
import { CrewTicketsContent } from '@/components/crewTickets/CrewTicketsContent';
import { TicketTypeSheet } from '@/components/crewTickets/TicketTypeSheet';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useCrewTicketsQuery } from '@/hooks/sites/useCrewTickets';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigateToTab } from '@/services/navigation';
import type { CrewTicketMatrix } from '@/types/sites';

export default function CrewTicketsRoute(): ReactNode {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  const ticketsQuery = useCrewTicketsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const hasCells = Boolean(ticketsQuery.data?.rows.length && ticketsQuery.data.ticketTypes.length);

  const addButton = site.accessLevel === 'superintendent' && (
    <Button
      label="Add ticket"
      icon="plus"
      variant="accent"
      isCompact={hasCells}
      disabled={!isOnline}
      onPress={() => setIsAdding(true)}
    />
  );

  function renderContent(matrix: CrewTicketMatrix): ReactNode {
    if (hasCells) return <CrewTicketsContent matrix={matrix} />;
    if (matrix.rows.length === 0) {
      return <EmptyCrew onAddMember={() => navigateToTab('/roster/crew?sheet=add')} />;
    }
    return (
      <EmptyState
        icon="card-account-details-outline"
        title="No tickets tracked yet"
        message="Once the site tracks a ticket, you see who holds it and when it runs out."
      >
        {addButton}
      </EmptyState>
    );
  }

  return (
    <>
      <RosterScreen
        title="Crew tickets"
        backPath="/roster/more"
        trailing={hasCells && addButton}
        hasColumns
        isFullWidth={hasCells}
        hasOwnScroll={hasCells}
      >
        <QueryContent query={ticketsQuery}>{renderContent}</QueryContent>
      </RosterScreen>
      {isAdding && ticketsQuery.data && (
        <TicketTypeSheet matrix={ticketsQuery.data} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
