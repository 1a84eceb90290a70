import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/utils/formatCount';

interface UnrosteredBannerProps {
  memberCount: number;
  onOpenPreset: () => void;
}

export function UnrosteredBanner({ memberCount, onOpenPreset }: UnrosteredBannerProps): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="account-question-outline"
      message={`${formatCount(memberCount, 'person has', 'people have')} no roster yet.`}
      action={{ label: 'Pick a swing', onPress: onOpenPreset }}
    />
  );
}
