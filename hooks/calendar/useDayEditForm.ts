import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { listDates } from '@/domain/calendarDate';
import { getRangeDayCode } from '@/domain/dayCodes';
import { buildDayEntryWrite } from '@/domain/dayEdit';
import { createNumberSchema } from '@/domain/numberInput';
import { resolveDayCode } from '@/domain/schedule';
import { allowBlankText } from '@/domain/textInput';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { type SiteReport, useSiteReport } from '@/hooks/memberships/useSiteReport';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { savePlannerRecordsWithUndo } from '@/store/undoablePlannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { CalendarDate, DayCode } from '@/types/calendar';
import { formatCount } from '@/utils/formatCount';
import { formatDateRange } from '@/utils/formatDate';

const dayEditSchema = z.object({
  pickedDayCode: z.custom<DayCode>().nullable(),
  endDate: z.string(),
  skipsOffDays: z.boolean(),
  tellsSite: z.boolean(),
  hours: allowBlankText(createNumberSchema({ min: 0, max: 24, message: 'Enter 0 to 24.' })),
  note: allowBlankText(
    z.string().max(MAX_NOTE_LENGTH, `Use ${formatCount(MAX_NOTE_LENGTH, 'character')} or fewer.`),
  ),
});

type DayEditInput = z.input<typeof dayEditSchema>;
type DayEditOutput = z.output<typeof dayEditSchema>;

interface DayEditForm {
  control: Control<DayEditInput, unknown, DayEditOutput>;
  /** The type that saving gives every day; null if each keeps its own. */
  dayCode: DayCode | null;
  siteReport: SiteReport | null;
  /** What the first day is without its entry. */
  baseName: 'pattern' | 'roster';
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
    resolver: zodResolver(dayEditSchema),
    defaultValues: {
      pickedDayCode: null,
      endDate: startDate,
      skipsOffDays: false,
      tellsSite: false,
      hours: String(entry?.hours ?? ''),
      note: entry?.note ?? '',
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const [pickedDayCode, endDate, skipsOffDays] = useWatch({
    control,
    name: ['pickedDayCode', 'endDate', 'skipsOffDays'],
  });

  const dates = listDates(startDate, endDate);
  const datesWithoutOffDays = dates.filter((date) => resolveDayCode(schedule, date) !== 'O');
  const canSkipOffDays =
    datesWithoutOffDays.length > 0 && datesWithoutOffDays.length < dates.length;
  const editedDates = canSkipOffDays && skipsOffDays ? datesWithoutOffDays : dates;
  const entryDates = dates.filter((date) => schedule.dayEntries.has(date));
  const rangeText = formatDateRange(startDate, endDate);
  const { followedRoster } = schedule;
  const isRostered = followedRoster && getRangeDayCode(followedRoster, startDate) !== '-';
  const baseName = isRostered ? 'roster' : 'pattern';

  const startDayCode = resolveDayCode(schedule, startDate);
  const hasMixedTypes = editedDates.some((date) => resolveDayCode(schedule, date) !== startDayCode);
  const keepsTypes = hasMixedTypes && (dirtyFields.hours || dirtyFields.note);
  const dayCode = pickedDayCode ?? (keepsTypes ? null : startDayCode);
  const siteReport = useSiteReport(dayCode, startDate, endDate);

  const { submitForm } = useFormSubmit(form, async ({ hours, note, tellsSite }) => {
    // A field that was left alone keeps the value of each day in the range.
    const details = {
      ...(dirtyFields.hours && { hours }),
      ...(dirtyFields.note && { note }),
    };
    const writes = editedDates.map((date) =>
      buildDayEntryWrite(schedule, date, {
        ...details,
        dayCode: dayCode ?? resolveDayCode(schedule, date),
      }),
    );
    if (isDirty) await savePlannerRecordsWithUndo(writes, `${rangeText} saved`);
    if (tellsSite && siteReport?.canSend) await siteReport.sendReport();
    onDone();
  });

  function resetDays(): void {
    const writes = entryDates.map((key) => ({ kind: 'dayEntry', key, data: null }) as const);
    savePlannerRecordsWithUndo(writes, `${rangeText} back to your ${baseName}`).then(
      onDone,
      showErrorToast,
    );
  }

  return {
    control,
    dayCode,
    siteReport,
    baseName,
    editedDayCount: editedDates.length,
    canSkipOffDays,
    canReset: entryDates.length > 0,
    isDirty,
    saveDays: submitForm,
    resetDays,
  };
}
