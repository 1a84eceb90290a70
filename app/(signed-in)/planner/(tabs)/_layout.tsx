import type { ReactNode } from 'react';

import { SideTabs } from '@/components/navigation/SideTabs';

export default function PlannerTabsLayout(): ReactNode {
  return <SideTabs side="planner" />;
}
