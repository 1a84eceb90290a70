import type { ReactNode } from 'react';

import { LeavePlanner } from '@/components/leavePlanner/LeavePlanner';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { SwingSetupPrompt } from '@/components/pattern/SwingSetupPrompt';
import { isScheduleEmpty } from '@/domain/schedule';
import { useSchedule } from '@/hooks/calendar/useSchedule';

export default function LeavePlannerRoute(): ReactNode {
  const schedule = useSchedule();
  return (
    <PlannerScreen overline="More time at home" title="Leave planner" backPath="/planner/more">
      {isScheduleEmpty(schedule) ? (
        <SwingSetupPrompt message="Add your swing to find the leave that gives you the longest break." />
      ) : (
        <LeavePlanner />
      )}
    </PlannerScreen>
  );
}
