import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { PatternPicker } from '@/components/pattern/PatternPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { Sheet } from '@/components/ui/Sheet';
import { diffRows } from '@/domain/grid/edits';
import { listPresetTargets } from '@/domain/grid/presetTargets';
import { isRowEmpty } from '@/domain/grid/rows';
import { getRangeRows } from '@/domain/grid/selection';
import {
  compileCycleDayCodes,
  DEFAULT_PATTERN_DEFINITION,
  type PatternDefinition,
} from '@/domain/pattern';
import type { GridView } from '@/hooks/grid/useGridView';
import { useEditedRows } from '@/hooks/grid/usePendingEdits';
import { useApplyPresetMutation } from '@/hooks/grid/useRosterQuery';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { showToast } from '@/store/useOverlayStore';
import type { CalendarDate } from '@/types/calendar';
import { formatPeopleCount } from '@/utils/formatCount';
import { formatPatternDetails, formatPatternName } from '@/utils/formatPattern';

interface PresetValues {
  targetValue: string;
  definition: PatternDefinition;
  anchorDate: CalendarDate;
  startDate: CalendarDate | null;
}

/** Returns the first selected day, unless whole rows are selected, and otherwise today. */
function getDefaultAnchorDate({ days, selectedRange }: GridView): CalendarDate {
  if (selectedRange && selectedRange.lastDayIndex - selectedRange.firstDayIndex < days.length - 1) {
    return days[selectedRange.firstDayIndex].date;
  }
  return (days.find((day) => day.isToday) ?? days[0]).date;
}

export function PresetSheet({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterKey, editor, view, closeSheets } = workspace;
  const { days, selectedRange } = view;
  const allRows = useEditedRows(view.allRows);
  const visibleRows = useEditedRows(view.visibleRows);
  const presetMutation = useApplyPresetMutation(rosterKey);
  const [targets] = useState(() =>
    listPresetTargets(allRows, selectedRange ? getRangeRows(visibleRows, selectedRange) : []),
  );
  const form = useForm<PresetValues>({
    defaultValues: {
      targetValue: targets[0].value,
      definition: DEFAULT_PATTERN_DEFINITION,
      anchorDate: getDefaultAnchorDate(view),
      startDate: null,
    },
  });
  const { control } = form;
  const [targetValue, definition] = useWatch({ control, name: ['targetValue', 'definition'] });
  const targetRows = targets.find(({ value }) => value === targetValue)?.rows ?? [];
  const peopleText = formatPeopleCount(targetRows.length);

  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ anchorDate, startDate }) => {
    if (!(await editor.saveEdits())) return;
    const memberIds = new Set(targetRows.map((row) => row.memberId));
    const roster = await presetMutation.mutateAsync({
      memberIds: [...memberIds],
      cycleDayCodes: compileCycleDayCodes(definition, anchorDate),
      anchorDate,
      startDate,
    });
    const previousRows = allRows.filter((row) => memberIds.has(row.memberId));
    editor.recordSavedEdits(diffRows(previousRows, roster.rows));
    showToast({ message: `Preset applied to ${peopleText}.` });
    closeSheets();
  });

  return (
    <Sheet
      title="Apply a preset"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={closeSheets}
      footer={
        <FooterSummary
          title={formatPatternName(definition)}
          caption={formatPatternDetails(definition)}
        >
          <Button
            label={`Apply to ${peopleText}`}
            variant="accent"
            isLoading={isSubmitting}
            disabled={!editor.canEdit}
            onPress={submitForm}
          />
        </FooterSummary>
      }
    >
      <FormSelectField control={control} name="targetValue" label="Who" options={targets} />
      <PatternPicker
        value={definition}
        onChange={(value) => form.setValue('definition', value, { shouldDirty: true })}
      >
        <FormDateField control={control} name="anchorDate" label="First day on shift" />
        <FormDateField
          control={control}
          name="startDate"
          label="Apply from"
          placeholder={
            targetRows.every(isRowEmpty) ? 'The start of the quarter' : 'The first day on shift'
          }
          hint="Without a date, an empty row fills from the start of the quarter."
          isOptional
          minDate={days[0].date}
          maxDate={days[days.length - 1].date}
        />
      </PatternPicker>
      <AppText variant="caption" color="secondary">
        Leave and sick days stay as they are. The swing carries on into the next quarter.
      </AppText>
    </Sheet>
  );
}
