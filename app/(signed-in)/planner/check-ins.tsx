import { type ReactNode, useState } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CheckInList } from '@/components/wellness/CheckInList';
import { CheckInSheet } from '@/components/wellness/CheckInSheet';
import { findLatestMissedDate } from '@/domain/wellbeing';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';

export default function CheckInsRoute(): ReactNode {
  const logs = usePlannerRecords('wellbeingLog');
  const today = useToday();
  const [openDate, setOpenDate] = useState<CalendarDate | null>(null);
  const hasLogs = logs.size > 0;
  return (
    <PlannerScreen
      overline="Only you see this"
      title="Check-ins"
      backPath="/planner/wellness"
      hasOwnScroll
      trailing={
        hasLogs && (
          <Button
            label="Add a day"
            icon="plus"
            variant="secondary"
            isCompact
            onPress={() => setOpenDate(findLatestMissedDate(logs, today))}
          />
        )
      }
    >
      {hasLogs ? (
        <CheckInList logs={logs} today={today} onSelectDate={setOpenDate} />
      ) : (
        <EmptyState
          icon="heart-pulse"
          title="No check-ins yet"
          message="Log your sleep, mood and fatigue each day to see how a swing treats you."
        >
          <Button label="Check in now" onPress={() => setOpenDate(today)} />
        </EmptyState>
      )}
      {openDate !== null && (
        <CheckInSheet initialDate={openDate} today={today} onClose={() => setOpenDate(null)} />
      )}
    </PlannerScreen>
  );
}
