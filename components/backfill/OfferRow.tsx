import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import { useMinuteClock } from '@/hooks/useMinuteClock';
import type { CoverOffer } from '@/types/backfill';
import { describeOffer } from '@/utils/describeBackfill';

const OFFER_BADGES: Record<CoverOffer['status'], { label: string; tone: Tone }> = {
  sent: { label: 'Offered', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function OfferRow({
  offer,
  onPress,
}: {
  offer: CoverOffer;
  onPress: () => void;
}): ReactNode {
  const currentTimeMs = useMinuteClock();
  return (
    <ListRow
      leading={<Avatar name={offer.name} />}
      title={offer.name}
      subtitle={describeOffer(offer, currentTimeMs)}
      trailing={<Badge {...OFFER_BADGES[offer.status]} />}
      onPress={onPress}
    />
  );
}
