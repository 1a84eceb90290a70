import type { ReactNode } from 'react';

import { RenewalAdvice } from '@/components/tickets/RenewalAdvice';
import { StoredTicketPhoto } from '@/components/tickets/StoredTicketPhoto';
import { TicketReminderList } from '@/components/tickets/TicketReminderList';
import { TicketSharingCard } from '@/components/tickets/TicketSharingCard';
import { TicketStatusBadge } from '@/components/tickets/TicketStatusBadge';
import { copyText } from '@/components/ui/copyText';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getTimeSpan, type WalletEntry } from '@/domain/ticketWallet';
import type { CalendarDate } from '@/types/calendar';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';
import { formatExpiry } from '@/utils/formatExpiry';

// A small phone's header truncates a longer name.
const MAX_HEADER_NAME_LENGTH = 30;

function describeTimeLeft(expiryDate: CalendarDate | null, today: CalendarDate): string {
  if (!expiryDate) return 'Always valid';
  if (expiryDate === today) return 'Last day';
  const { count, unit } = getTimeSpan(today, expiryDate);
  return `${formatCount(count, unit)} ${expiryDate < today ? 'overdue' : 'left'}`;
}

export function TicketDetails({
  entry,
  today,
}: {
  entry: WalletEntry;
  today: CalendarDate;
}): ReactNode {
  const { ticket, status } = entry;
  const { name, number, issuer, issueDate, expiryDate, photoId } = ticket;
  return (
    <>
      <HeroPanel
        overline={formatExpiry(expiryDate, today)}
        title={describeTimeLeft(expiryDate, today)}
        caption={name.length > MAX_HEADER_NAME_LENGTH ? name : undefined}
        trailing={<TicketStatusBadge status={status} />}
      />
      {expiryDate && status !== 'expired' ? (
        <RenewalAdvice expiryDate={expiryDate} today={today} />
      ) : null}
      {photoId ? <StoredTicketPhoto photoId={photoId} ticketName={name} /> : null}
      {number || issuer || issueDate ? (
        <ListCard>
          {number ? (
            <ListRow
              icon="pound"
              title={number}
              subtitle="Number"
              trailing={
                <IconButton
                  icon="content-copy"
                  label="Copy number"
                  className="-my-1"
                  onPress={() => copyText(number, 'Number copied')}
                />
              }
            />
          ) : null}
          {issuer ? <ListRow icon="domain" title={issuer} subtitle="Issuer" /> : null}
          {issueDate ? (
            <ListRow
              icon="calendar-check-outline"
              title={formatDate(issueDate, 'dayMonthYear')}
              subtitle="Issued"
            />
          ) : null}
        </ListCard>
      ) : null}
      <TicketSharingCard entry={entry} />
      <TicketReminderList ticket={ticket} />
    </>
  );
}
