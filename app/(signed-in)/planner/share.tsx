import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { ShareControls } from '@/components/sharing/ShareControls';
import { QueryContent } from '@/components/ui/QueryContent';
import { useShareSettingsQuery } from '@/hooks/sharing/useShareSettings';

export default function ShareRoute(): ReactNode {
  const settingsQuery = useShareSettingsQuery();
  return (
    <PlannerScreen
      overline="People at home"
      title="Share"
      backPath="/planner/more"
      onRefresh={settingsQuery.refetch}
    >
      <QueryContent query={settingsQuery}>
        {(settings) => <ShareControls settings={settings} />}
      </QueryContent>
    </PlannerScreen>
  );
}
