import type { ReactNode } from 'react';

import { SideTabs } from '@/components/navigation/SideTabs';

export default function RosterTabsLayout(): ReactNode {
  return <SideTabs side="roster" />;
}
