import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_STYLES } from '@/components/calendar/calendarDay';
import { YearGrid } from '@/components/calendar/YearGrid';
import { PatternPicker } from '@/components/pattern/PatternPicker';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getYear } from '@/domain/calendarMonth';
import { getRangeDayCode } from '@/domain/dayCodes';
import type { PatternDraft } from '@/hooks/calendar/usePatternDraft';
import { useToday } from '@/hooks/useToday';

interface PatternFieldsProps {
  draft: PatternDraft;
  effectiveFromLabel: string;
}

export function PatternFields({ draft, effectiveFromLabel }: PatternFieldsProps): ReactNode {
  const { pattern, previewRange, updateDraft } = draft;
  const isAnchorThisYear = getYear(pattern.anchorDate) === getYear(useToday());
  const previewYear = getYear(previewRange.startDate);
  return (
    <>
      <PatternPicker
        value={draft.definition}
        onChange={(definition) => updateDraft({ definition })}
      >
        <View className="flex-row items-end gap-2">
          {pattern.kind === 'swing' && (
            <DateField
              label="First day on shift"
              className="flex-1"
              dateStyle={isAnchorThisYear ? 'weekdayDayMonth' : 'dayMonthYear'}
              value={pattern.anchorDate}
              onChange={(anchorDate) => updateDraft({ anchorDate })}
            />
          )}
          <DateField
            label={effectiveFromLabel}
            className="flex-1"
            dateStyle="dayMonthYear"
            value={pattern.effectiveFromDate}
            onChange={(effectiveFromDate) => updateDraft({ effectiveFromDate })}
          />
        </View>
      </PatternPicker>
      <Card className="gap-2 px-3.5 py-2.5">
        <SectionHeader title={`Your ${previewYear}`} />
        <YearGrid
          year={previewYear}
          getDay={(date) => ({ style: DAY_STYLES[getRangeDayCode(previewRange, date)] })}
        />
      </Card>
    </>
  );
}
