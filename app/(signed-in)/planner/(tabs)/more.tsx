import type { ReactNode } from 'react';

import { MoreMenu } from '@/components/navigation/MoreMenu';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

export default function PlannerMoreRoute(): ReactNode {
  const user = useCurrentUser();
  return (
    <PlannerScreen overline={user.displayName} title="More">
      <MoreMenu side="planner" />
    </PlannerScreen>
  );
}
