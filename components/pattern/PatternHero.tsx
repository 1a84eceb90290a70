import type { ReactNode } from 'react';

import { DayCodeStrip } from '@/components/calendar/DayCodeStrip';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { getPatternDefinition } from '@/domain/pattern';
import { useToday } from '@/hooks/useToday';
import type { Pattern } from '@/types/planner';
import { formatDate } from '@/utils/formatDate';
import { formatPatternDetails, formatPatternName } from '@/utils/formatPattern';

export function PatternHero({ pattern }: { pattern: Pattern }): ReactNode {
  const hasStarted = pattern.effectiveFromDate <= useToday();
  const definition = getPatternDefinition(pattern);
  return (
    <HeroPanel
      overline={`${hasStarted ? 'Since' : 'Starts'} ${formatDate(pattern.effectiveFromDate, 'dayMonthYear')}`}
      title={formatPatternName(definition)}
      titleVariant="display"
      caption={formatPatternDetails(definition)}
    >
      <ThemeScope themeName="dark">
        <DayCodeStrip dayCodes={pattern.cycleDayCodes} />
      </ThemeScope>
    </HeroPanel>
  );
}
