import { type ReactNode, useState } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { TicketFormSheet } from '@/components/tickets/TicketFormSheet';
import { TicketWallet } from '@/components/tickets/TicketWallet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';

export default function TicketsRoute(): ReactNode {
  const tickets = usePlannerRecords('ticket');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const addButton = <Button label="Add ticket" icon="plus" onPress={() => setIsFormOpen(true)} />;
  return (
    <PlannerScreen overline="Wallet" title="Tickets">
      {tickets.size === 0 ? (
        <EmptyState
          icon="card-account-details-outline"
          title="No tickets yet"
          message="Keep your tickets and their photos here, with or without signal. We'll remind you 30 and 7 days before one expires."
        >
          {addButton}
        </EmptyState>
      ) : (
        <TicketWallet tickets={tickets} addButton={addButton} />
      )}
      {isFormOpen && <TicketFormSheet onClose={() => setIsFormOpen(false)} />}
    </PlannerScreen>
  );
}
