import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useUnofferedGaps } from '@/hooks/backfill/useBackfill';
import type { Gap } from '@/types/backfill';
import { formatCount } from '@/utils/formatCount';

/** Leads through an absence of several shifts, each of which has its own gap. */
export function NextGapBanner({ gap }: { gap: Gap }): ReactNode {
  const otherGaps = useUnofferedGaps(gap.memberId).filter(({ id }) => id !== gap.id);
  if (otherGaps.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="account-search-outline"
      message={`${gap.memberName} has ${formatCount(otherGaps.length, 'more shift')} to cover.`}
      action={{
        label: 'Next shift',
        onPress: () => router.replace(`/roster/backfill/${otherGaps[0].id}`),
      }}
    />
  );
}
