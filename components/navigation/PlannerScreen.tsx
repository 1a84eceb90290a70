import type { ReactNode } from 'react';

import { SideScreen, type SideScreenProps } from '@/components/navigation/SideScreen';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

export function PlannerScreen(props: SideScreenProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <SideScreen
      {...props}
      side="planner"
      banner={!isOnline && <Banner tone="warning" icon="cloud-off-outline" message="Offline" />}
    />
  );
}
