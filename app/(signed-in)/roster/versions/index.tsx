import type { ReactNode } from 'react';

import { RosterScreen } from '@/components/navigation/RosterScreen';
import { QuarterStepper } from '@/components/versions/QuarterStepper';
import { VersionList } from '@/components/versions/VersionList';
import { setQuarterParam, useQuarterParam } from '@/hooks/versions/useQuarterParam';

export default function VersionsRoute(): ReactNode {
  const quarterStart = useQuarterParam();
  return (
    <RosterScreen
      title="Versions"
      backPath="/roster/more"
      hasOwnScroll
      toolbar={<QuarterStepper quarterStart={quarterStart} onChange={setQuarterParam} />}
    >
      <VersionList key={quarterStart} quarterStart={quarterStart} />
    </RosterScreen>
  );
}
