import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { listDates } from '@/domain/calendarDate';
import { buildDayEntryWrite } from '@/domain/dayEdit';
import { createNumberSchema } from '@/domain/numberInput';
import { resolveDayCode } from '@/domain/schedule';
import { allowBlankText } from '@/domain/textInput';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { savePlannerRecordsWithUndo } from '@/store/undoablePlannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { CalendarDate, DayCode } from '@/types/calendar';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';

const DAY_EDIT_SCHEMA = z.object({
  dayCode: z.custom<DayCode>(),
  endDate: z.string(),
  skipsOffDays: z.boolean(),
  hours: allowBlankText(createNumberSchema({ min: 0, max: 24, message: 'Enter 0 to 24.' })),
  note: allowBlankText(
    z.string().max(MAX_NOTE_LENGTH, `Use ${formatCount(MAX_NOTE_LENGTH, 'character')} or fewer.`),
  ),
});

type DayEditInput = z.input<typeof DAY_EDIT_SCHEMA>;
type DayEditOutput = z.output<typeof DAY_EDIT_SCHEMA>;

interface DayEditForm {
  control: Control<DayEditInput, unknown, DayEditOutput>;
  editedDayCount: number;
  canSkipOffDays: boolean;
  canReset: boolean;
  isDirty: boolean;
  saveDays: () => void;
  resetDays: () => void;
}

/** Edits the days from startDate to the form's endDate, and calls onDone once they are stored. */
export function useDayEditForm(startDate: CalendarDate, onDone: () => void): DayEditForm {
  const schedule = useSchedule();
  const entry = schedule.dayEntries.get(startDate);
  const form = useForm<DayEditInput, unknown, DayEditOutput>({
    resolver: zodResolver(DAY_EDIT_SCHEMA),
    defaultValues: {
      dayCode: resolveDayCode(schedule, startDate),
      endDate: startDate,
      skipsOffDays: false,
      hours: String(entry?.hours ?? ''),
      note: entry?.note ?? '',
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const [endDate, skipsOffDays] = useWatch({ control, name: ['endDate', 'skipsOffDays'] });

  const dates = listDates(startDate, endDate);
  const datesWithoutOffDays = dates.filter((date) => resolveDayCode(schedule, date) !== 'O');
  const canSkipOffDays =
    datesWithoutOffDays.length > 0 && datesWithoutOffDays.length < dates.length;
  const editedDates = canSkipOffDays && skipsOffDays ? datesWithoutOffDays : dates;
  const entryDates = dates.filter((date) => schedule.dayEntries.has(date));
  const rangeText = formatDateRange(startDate, endDate);

  const { submitForm } = useFormSubmit(form, async ({ dayCode, hours, note }) => {
    // A field that was left alone keeps the value of each day in the range.
    const change = {
      dayCode,
      ...(dirtyFields.hours && { hours }),
      ...(dirtyFields.note && { note }),
    };
    const writes = editedDates.map((date) => buildDayEntryWrite(schedule, date, change));
    if (isDirty) await savePlannerRecordsWithUndo(writes, `${rangeText} saved`);
    onDone();
  });

  function resetDays(): void {
    const writes = entryDates.map((key) => ({ kind: 'dayEntry', key, data: null }) as const);
    savePlannerRecordsWithUndo(writes, `${rangeText} back to your pattern`).then(
      onDone,
      showErrorToast,
    );
  }

  return {
    control,
    editedDayCount: editedDates.length,
    canSkipOffDays,
    canReset: entryDates.length > 0,
    isDirty,
    saveDays: submitForm,
    resetDays,
  };
}
