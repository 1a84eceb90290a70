import type { ReactNode } from 'react';

import { SideScreen, type SideScreenProps } from '@/components/navigation/SideScreen';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { syncMemberships } from '@/store/useMembershipStore';
import { syncPlanner } from '@/store/usePlannerStore';

/** A planner screen with the sync banners. Pull to refresh syncs, and also calls onRefresh. */
export function PlannerScreen({ onRefresh, ...screenProps }: SideScreenProps): ReactNode {
  return (
    <SideScreen
      {...screenProps}
      side="planner"
      banner={<SyncBanners />}
      onRefresh={() => Promise.all([syncPlanner(), syncMemberships(), onRefresh?.()])}
    />
  );
}
