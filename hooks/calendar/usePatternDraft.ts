import { useState } from 'react';

import { getYear } from '@/domain/calendarMonth';
import type { DayCodeRange } from '@/domain/dayCodes';
import {
  createPattern,
  DEFAULT_PATTERN_DEFINITION,
  getFirstEffectiveFromDate,
  type PatternDefinition,
} from '@/domain/pattern';
import { resolveBaseDayCodes } from '@/domain/schedule';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';
import type { Pattern } from '@/types/planner';

interface PatternDraftValues {
  definition: PatternDefinition;
  anchorDate: CalendarDate;
  effectiveFromDate: CalendarDate;
}

export interface PatternDraft {
  definition: PatternDefinition;
  pattern: Pattern;
  /** This calendar year, or the later one in which the pattern starts, as it would be if saved. */
  previewRange: DayCodeRange;
  isDirty: boolean;
  updateDraft: (changes: Partial<PatternDraftValues>) => void;
}

/** Holds an unsaved pattern. Values that initialValues omits get the defaults of a first pattern. */
export function usePatternDraft(
  initialValues: Partial<PatternDraftValues> = {},
  otherPatterns: Pattern[] = [],
): PatternDraft {
  const today = useToday();
  const [changedValues, setChangedValues] = useState<Partial<PatternDraftValues>>({});
  const values = { ...initialValues, ...changedValues };
  const chosenStartDate = values.effectiveFromDate ?? today;
  const {
    definition = DEFAULT_PATTERN_DEFINITION,
    anchorDate = chosenStartDate > today ? chosenStartDate : today,
    effectiveFromDate = getFirstEffectiveFromDate(anchorDate, today),
  } = values;

  const pattern = createPattern(definition, anchorDate, effectiveFromDate);
  const patterns = [
    ...otherPatterns.filter((other) => other.effectiveFromDate !== effectiveFromDate),
    pattern,
  ];
  const previewYear = Math.max(...[today, anchorDate, effectiveFromDate].map(getYear));
  const startDate = `${previewYear}-01-01`;
  return {
    definition,
    pattern,
    previewRange: {
      startDate,
      dayCodes: resolveBaseDayCodes({ patterns }, startDate, `${previewYear}-12-31`),
    },
    isDirty: Object.keys(changedValues).length > 0,
    updateDraft: (changes) => setChangedValues((previous) => ({ ...previous, ...changes })),
  };
}
