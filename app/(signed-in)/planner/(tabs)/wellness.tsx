import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { Column, Columns } from '@/components/ui/Columns';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { CheckInCard } from '@/components/wellness/CheckInCard';
import { HabitList } from '@/components/wellness/HabitList';
import { HelpLinesRow } from '@/components/wellness/HelpLinesRow';
import { SwingTrendCard } from '@/components/wellness/SwingTrendCard';
import { useToday } from '@/hooks/useToday';

export default function WellnessRoute(): ReactNode {
  const today = useToday();
  return (
    <PlannerScreen overline="Only you see this" title="Wellness" hasColumns>
      <Columns>
        <Column>
          <CheckInCard key={today} date={today} title="How are you today?" />
          <HabitList today={today} />
        </Column>
        <Column>
          <SwingTrendCard today={today} />
          <ListCard>
            <HelpLinesRow />
            <ListRow
              icon="history"
              title="Check-in history"
              subtitle="Past scores, and days you missed"
              onPress={() => router.push('/planner/check-ins')}
            />
          </ListCard>
        </Column>
      </Columns>
    </PlannerScreen>
  );
}
