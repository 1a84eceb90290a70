import { type ReactNode, useState } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { TicketFormSheet } from '@/components/tickets/TicketFormSheet';
import { TicketWallet } from '@/components/tickets/TicketWallet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';

// A longer wallet would push the Add button off the screen, so it moves to the footer.
const MAX_TICKET_COUNT_WITHOUT_FOOTER = 5;

export default function TicketsRoute(): ReactNode {
  const tickets = usePlannerRecords('ticket');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const hasFooter = tickets.size > MAX_TICKET_COUNT_WITHOUT_FOOTER;
  const addButton = <Button label="Add ticket" icon="plus" onPress={() => setIsFormOpen(true)} />;
  return (
    <PlannerScreen overline="Wallet" title="Tickets" footer={hasFooter && addButton}>
      {tickets.size === 0 ? (
        <EmptyState
          icon="card-account-details-outline"
          title="No tickets yet"
          message="Keep your tickets and their photos here, with or without signal. We'll remind you 30 and 7 days before one expires."
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <TicketWallet tickets={tickets} />
          {!hasFooter && addButton}
        </>
      )}
      {isFormOpen && <TicketFormSheet onClose={() => setIsFormOpen(false)} />}
    </PlannerScreen>
  );
}
