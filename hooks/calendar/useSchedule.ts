import { useMemo } from 'react';

import type { EditableSchedule } from '@/domain/dayEdit';
import { resolveDayCodes } from '@/domain/schedule';
import { useFollowedMembership } from '@/hooks/memberships/useMemberships';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import type { CalendarDate } from '@/types/calendar';
import type { Pattern } from '@/types/planner';

/** Returns the worker's patterns, with the latest effectiveFromDate first. */
export function usePatterns(): Pattern[] {
  const patternsByDate = usePlannerRecords('pattern');
  return useMemo(
    () =>
      Array.from(patternsByDate.values()).sort((first, second) =>
        second.effectiveFromDate.localeCompare(first.effectiveFromDate),
      ),
    [patternsByDate],
  );
}

export function useSchedule(): EditableSchedule {
  const patterns = usePatterns();
  const dayEntries = usePlannerRecords('dayEntry');
  const followedRoster = useFollowedMembership()?.roster;
  return useMemo(
    () => ({ patterns, dayEntries, followedRoster }),
    [patterns, dayEntries, followedRoster],
  );
}

/** Returns the worker's code for each day from startDate to endDate. */
export function useDayCodes(startDate: CalendarDate, endDate: CalendarDate): string {
  const schedule = useSchedule();
  return useMemo(
    () => resolveDayCodes(schedule, startDate, endDate),
    [schedule, startDate, endDate],
  );
}
