import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { listWalletEntries } from '@/domain/ticketWallet';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { useToday } from '@/hooks/useToday';
import { navigateToTab } from '@/services/navigation';
import { setTicketSite } from '@/store/ticketWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { Membership } from '@/types/memberships';
import type { Ticket } from '@/types/planner';
import { formatExpiry } from '@/utils/formatExpiry';

export function TicketSharingList({ membership }: { membership: Membership }): ReactNode {
  const { siteId, requiredTickets } = membership;
  const today = useToday();
  const entries = listWalletEntries(usePlannerRecords('ticket'), today);

  function describeTicket({ sharedWithSiteId, expiryDate }: Ticket): string {
    const isSharedElsewhere = sharedWithSiteId !== null && sharedWithSiteId !== siteId;
    return isSharedElsewhere
      ? 'Shared with another site. Switching on moves it here.'
      : formatExpiry(expiryDate, today);
  }

  return (
    <>
      <SectionHeader title="Share tickets with the site" />
      <AppText variant="caption" color="secondary">
        The site sees the details and photo of a shared ticket, and counts it for cover shifts.
        {requiredTickets.length > 0 && ` Your job needs: ${requiredTickets.join(', ')}.`}
      </AppText>
      <ListCard>
        {entries.length === 0 && (
          <ListRow
            icon="card-account-details-outline"
            title="Add tickets to your wallet"
            onPress={() => navigateToTab('/planner/tickets')}
          />
        )}
        {entries.map((entry) => (
          <SwitchRow
            key={entry.ticketId}
            title={entry.ticket.name}
            subtitle={describeTicket(entry.ticket)}
            value={entry.ticket.sharedWithSiteId === siteId}
            onChange={(isShared) =>
              setTicketSite(entry, isShared ? siteId : null).catch(showErrorToast)
            }
          />
        ))}
      </ListCard>
    </>
  );
}
