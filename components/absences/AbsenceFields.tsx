import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { MAX_ADVANCE_DAY_COUNT, MAX_BACKDATED_DAY_COUNT } from '@/domain/absenceRules';
import { addDays } from '@/domain/calendarDate';
import type { AbsenceRequest } from '@/types/absences';
import type { CalendarDate } from '@/types/calendar';

interface AbsenceFieldsProps {
  form: UseFormReturn<AbsenceRequest>;
  today: CalendarDate;
  notePlaceholder: string;
}

export function AbsenceFields({ form, today, notePlaceholder }: AbsenceFieldsProps): ReactNode {
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  return (
    <>
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <DateField
            label="First day"
            value={field.value}
            minDate={addDays(today, -MAX_BACKDATED_DAY_COUNT)}
            maxDate={addDays(today, MAX_ADVANCE_DAY_COUNT)}
            errorMessage={fieldState.error?.message}
            onChange={(date) => {
              field.onChange(date);
              if (date > endDate) form.setValue('endDate', date);
            }}
          />
        )}
      />
      <FormDateField
        control={control}
        name="endDate"
        label="Last day"
        minDate={startDate}
        maxDate={addDays(startDate, MAX_ADVANCE_DAY_COUNT)}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder={notePlaceholder}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
