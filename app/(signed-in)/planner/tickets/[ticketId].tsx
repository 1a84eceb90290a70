import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { TicketDetails } from '@/components/tickets/TicketDetails';
import { TicketFormSheet } from '@/components/tickets/TicketFormSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getTicketStatus } from '@/domain/ticketStatus';
import { usePlannerRecord } from '@/hooks/planner/usePlannerRecords';
import { useToday } from '@/hooks/useToday';
import { navigateBack } from '@/services/navigation';
import { deleteRecordWithUndo } from '@/store/undoablePlannerWrites';

const WALLET_PATH = '/planner/tickets';

export default function TicketRoute(): ReactNode {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const ticket = usePlannerRecord('ticket', ticketId);
  const today = useToday();
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (!ticket) {
    return (
      <PlannerScreen overline="Wallet" title="Ticket" backPath={WALLET_PATH}>
        <EmptyState
          icon="card-search-outline"
          title="This ticket isn't in your wallet"
          message="It was deleted, or it hasn't synced to this device yet."
        >
          <Button label="See my tickets" onPress={() => router.dismissTo(WALLET_PATH)} />
        </EmptyState>
      </PlannerScreen>
    );
  }

  const entry = { ticketId, ticket, status: getTicketStatus(ticket.expiryDate, today) };
  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="secondary"
        onPress={() => {
          navigateBack(WALLET_PATH);
          void deleteRecordWithUndo('ticket', ticketId, ticket.name);
        }}
      />
      <Button
        label="Edit ticket"
        icon="pencil-outline"
        className="flex-1"
        onPress={() => setIsFormOpen(true)}
      />
    </View>
  );
  return (
    <PlannerScreen overline="Ticket" title={ticket.name} backPath={WALLET_PATH} footer={footer}>
      <TicketDetails entry={entry} today={today} />
      {isFormOpen && <TicketFormSheet entry={entry} onClose={() => setIsFormOpen(false)} />}
    </PlannerScreen>
  );
}
