import { type ReactNode, useState } from 'react';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { PatternHero } from '@/components/pattern/PatternHero';
import { PatternHistory } from '@/components/pattern/PatternHistory';
import { PatternSheet } from '@/components/pattern/PatternSheet';
import { SwingSetupPrompt } from '@/components/pattern/SwingSetupPrompt';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findActivePattern } from '@/domain/schedule';
import { usePatterns, useSchedule } from '@/hooks/calendar/useSchedule';
import { useToday } from '@/hooks/useToday';
import type { Pattern } from '@/types/planner';

export default function SwingRoute(): ReactNode {
  const patterns = usePatterns();
  const { followedRoster } = useSchedule();
  const currentPattern = findActivePattern(patterns, useToday()) ?? patterns.at(-1);
  const [sheetProps, setSheetProps] = useState<{ savedPattern?: Pattern } | null>(null);

  return (
    <PlannerScreen overline="Planner" title="My swing" backPath="/planner/more">
      {followedRoster && (
        <Banner message="You follow your site's roster. Your own swing fills the days it leaves blank." />
      )}
      {currentPattern ? (
        <>
          <PatternHero pattern={currentPattern} />
          <ListCard>
            <ListRow
              icon="calendar-arrow-right"
              title="Change my swing"
              subtitle="New job or roster. Earlier days stay as they are."
              onPress={() => setSheetProps({})}
            />
            <ListRow
              icon="pencil-outline"
              title="Correct this swing"
              subtitle="Fix a wrong date or shift, past days included."
              onPress={() => setSheetProps({ savedPattern: currentPattern })}
            />
          </ListCard>
          <SectionHeader title="All my swings" />
          <PatternHistory
            patterns={patterns}
            onPressPattern={(savedPattern) => setSheetProps({ savedPattern })}
          />
        </>
      ) : (
        <SwingSetupPrompt message="Pick your swing and Flyday fills in the whole year." />
      )}
      {sheetProps && <PatternSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </PlannerScreen>
  );
}
