import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { WalletEntry } from '@/domain/ticketWallet';
import { useMemberships } from '@/hooks/memberships/useMemberships';
import { setTicketSite } from '@/store/ticketWrites';
import { showErrorToast } from '@/store/useOverlayStore';

/** Renders only for a user who is on a site's crew. */
export function TicketSharingCard({ entry }: { entry: WalletEntry }): ReactNode {
  const memberships = useMemberships();
  if (!memberships?.length) return null;
  return (
    <ListCard>
      {memberships.map(({ siteId, siteName }) => (
        <SwitchRow
          key={siteId}
          title={`Share with ${siteName}`}
          subtitle="The site sees its details and photo"
          value={entry.ticket.sharedWithSiteId === siteId}
          onChange={(isShared) =>
            setTicketSite(entry, isShared ? siteId : null).catch(showErrorToast)
          }
        />
      ))}
    </ListCard>
  );
}
