import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ExpiryTile } from '@/components/tickets/ExpiryTile';
import { RenewalAdvice } from '@/components/tickets/RenewalAdvice';
import { TicketStatusBadge } from '@/components/tickets/TicketStatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { getTicketPath, type WalletEntry } from '@/domain/ticketWallet';
import { deleteRecordWithUndo } from '@/store/undoablePlannerWrites';
import type { CalendarDate } from '@/types/calendar';
import { formatExpiry } from '@/utils/formatExpiry';

const DELETE_THRESHOLD = 96;

function renderDeleteHint(): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-danger-container px-4"
    >
      <Icon name="trash-can-outline" color="danger" />
      <AppText weight="bold" color="danger">
        Delete
      </AppText>
    </View>
  );
}

/** Swiping left deletes the ticket. The ticket's screen has a button that does the same. */
export function TicketRow({
  entry,
  today,
}: {
  entry: WalletEntry;
  today: CalendarDate;
}): ReactNode {
  const { ticketId, ticket, status } = entry;
  return (
    <>
      <Swipeable
        rightThreshold={DELETE_THRESHOLD}
        overshootRight={false}
        renderRightActions={renderDeleteHint}
        onSwipeableOpen={() => deleteRecordWithUndo('ticket', ticketId, ticket.name)}
      >
        <View className="bg-surface py-0.5">
          <ListRow
            title={ticket.name}
            subtitle={formatExpiry(ticket.expiryDate, today)}
            leading={<ExpiryTile entry={entry} today={today} />}
            trailing={<TicketStatusBadge status={status} />}
            onPress={() => router.push(getTicketPath(ticketId))}
          />
        </View>
      </Swipeable>
      {status === 'dueSoon' && ticket.expiryDate ? (
        <RenewalAdvice expiryDate={ticket.expiryDate} today={today} />
      ) : null}
    </>
  );
}
