import { useMemo } from 'react';

import { findActivePattern, resolveBaseDayCode } from '@/domain/schedule';
import { getSwingStatus } from '@/domain/swingStatus';
import { usePatterns, useSchedule } from '@/hooks/calendar/useSchedule';
import { useToday } from '@/hooks/useToday';

/**
 * Returns the on days of the current pattern's first block, or of a first pattern yet to start.
 * Without a pattern, it returns the length of the followed roster's current or next swing.
 */
export function useSwingDayCount(): number {
  const today = useToday();
  const patterns = usePatterns();
  const schedule = useSchedule();
  return useMemo(() => {
    const pattern = findActivePattern(patterns, today) ?? patterns.at(-1);
    if (pattern) return pattern.onDays;
    const status = getSwingStatus((date) => resolveBaseDayCode(schedule, date), today);
    return (status.currentSwing ?? status.nextSwing)?.dayCount ?? 0;
  }, [patterns, schedule, today]);
}
