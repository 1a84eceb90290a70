import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { JoinSiteForm } from '@/components/sites/JoinSiteForm';
import { MY_CREW_PATH } from '@/constants/absences';

export default function JoinSiteRoute(): ReactNode {
  return (
    <PlannerScreen overline="My crew" title="Join another site" backPath={MY_CREW_PATH}>
      <JoinSiteForm />
    </PlannerScreen>
  );
}
