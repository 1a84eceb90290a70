import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { addDays } from '@/domain/calendarDate';
import { getPatternDefinition } from '@/domain/pattern';
import type { Pattern } from '@/types/planner';
import { formatDate } from '@/utils/formatDate';
import { formatPatternDetails } from '@/utils/formatPattern';

function formatPeriod(pattern: Pattern, nextPattern: Pattern | undefined): string {
  const startText = formatDate(pattern.effectiveFromDate, 'dayMonthYear');
  if (!nextPattern) return `From ${startText}`;
  return `${startText} – ${formatDate(addDays(nextPattern.effectiveFromDate, -1), 'dayMonthYear')}`;
}

interface PatternHistoryProps {
  /** Latest first. */
  patterns: Pattern[];
  onPressPattern: (pattern: Pattern) => void;
}

export function PatternHistory({ patterns, onPressPattern }: PatternHistoryProps): ReactNode {
  return (
    <ListCard>
      {patterns.map((pattern, patternIndex) => (
        <ListRow
          key={pattern.effectiveFromDate}
          icon={patternIndex === 0 ? 'calendar-sync-outline' : 'history'}
          title={formatPatternDetails(getPatternDefinition(pattern))}
          subtitle={formatPeriod(pattern, patterns[patternIndex - 1])}
          onPress={() => onPressPattern(pattern)}
        />
      ))}
    </ListCard>
  );
}
