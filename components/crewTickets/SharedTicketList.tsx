import { Fragment, type ReactNode } from 'react';

import { SharedTicketPhoto } from '@/components/tickets/SharedTicketPhoto';
import { TicketStatusBadge } from '@/components/tickets/TicketStatusBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getTicketStatus } from '@/domain/ticketStatus';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { SharedTicket } from '@/types/sites';
import { formatExpiry } from '@/utils/formatExpiry';

interface SharedTicketListProps {
  memberId: string;
  tickets: SharedTicket[];
}

export function SharedTicketList({ memberId, tickets }: SharedTicketListProps): ReactNode {
  const { id: siteId, today } = useCurrentSite();
  if (tickets.length === 0) return null;
  return (
    <>
      <SectionHeader title="Shared from their wallet" />
      {tickets.map(({ name, issuer, number, expiryDate, photoId }, ticketIndex) => (
        <Fragment key={ticketIndex}>
          <Card>
            <ListRow
              icon="wallet-outline"
              title={name}
              subtitle={[formatExpiry(expiryDate, today), issuer, number]
                .filter(Boolean)
                .join(' · ')}
              trailing={<TicketStatusBadge status={getTicketStatus(expiryDate, today)} />}
            />
          </Card>
          {photoId && (
            <SharedTicketPhoto
              siteId={siteId}
              memberId={memberId}
              photoId={photoId}
              ticketName={name}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
