import type { ReactNode } from 'react';

import type { DateFieldProps } from '@/components/ui/dateFieldProps';
import { DateInput } from '@/components/ui/DateInput';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { formatDate } from '@/utils/formatDate';

export function DateField({
  value,
  onChange,
  onClear,
  placeholder = 'Pick a date',
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  dateStyle = 'weekdayDayMonthYear',
  ...fieldProps
}: DateFieldProps): ReactNode {
  return (
    <FieldFrame {...fieldProps}>
      <DateInput
        label={fieldProps.label}
        text={value ? formatDate(value, dateStyle) : placeholder}
        value={value}
        onChange={onChange}
        minDate={minDate}
        maxDate={maxDate}
      />
      {onClear && value !== null && (
        <IconButton
          icon="close"
          label={`Clear ${fieldProps.label.toLowerCase()}`}
          color="secondary"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}
