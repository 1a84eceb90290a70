import type { ReactNode } from 'react';

import { MoreMenu } from '@/components/navigation/MoreMenu';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { useDisplayName } from '@/hooks/auth/useProfile';

export default function PlannerMoreRoute(): ReactNode {
  const displayName = useDisplayName();
  return (
    <PlannerScreen overline={displayName} title="More">
      <MoreMenu side="planner" />
    </PlannerScreen>
  );
}
