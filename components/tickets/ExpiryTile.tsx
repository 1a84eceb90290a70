import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TONE_COLORS } from '@/constants/theme';
import { TICKET_STATUS_STYLES } from '@/constants/tickets';
import { getTimeSpan, type TimeSpan, type WalletEntry } from '@/domain/ticketWallet';
import type { CalendarDate } from '@/types/calendar';

const UNIT_LABELS = {
  day: { singular: 'day', plural: 'days', past: 'd ago' },
  month: { singular: 'mth', plural: 'mths', past: 'mo ago' },
  year: { singular: 'year', plural: 'years', past: 'yr ago' },
};

function getUnitLabel({ count, unit }: TimeSpan, isPast: boolean): string {
  if (isPast) return UNIT_LABELS[unit].past;
  return UNIT_LABELS[unit][count === 1 ? 'singular' : 'plural'];
}

/** The time until or since a ticket's expiry. */
export function ExpiryTile({
  entry,
  today,
}: {
  entry: WalletEntry;
  today: CalendarDate;
}): ReactNode {
  const { ticket, status } = entry;
  const { background, foreground } =
    TONE_COLORS[status === 'valid' ? 'neutral' : TICKET_STATUS_STYLES[status].tone];
  const timeSpan = ticket.expiryDate ? getTimeSpan(today, ticket.expiryDate) : null;
  return (
    <View
      aria-hidden
      className={`min-h-12 min-w-[50px] items-center justify-center px-0.5 bg-${background}`}
    >
      {timeSpan ? (
        <>
          <AppText variant="heading" weight="extrabold" color={foreground}>
            {timeSpan.count}
          </AppText>
          <AppText variant="micro" weight="semibold" color={foreground} className="-mt-0.5">
            {getUnitLabel(timeSpan, status === 'expired')}
          </AppText>
        </>
      ) : (
        <Icon name="infinity" color={foreground} />
      )}
    </View>
  );
}
