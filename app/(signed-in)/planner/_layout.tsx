import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';

export default function PlannerLayout(): ReactNode {
  return <ScreenStack />;
}
