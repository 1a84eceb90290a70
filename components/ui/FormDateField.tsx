import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import type { DateFieldProps } from '@/components/ui/dateFieldProps';
import type { FormBinding } from '@/components/ui/FormTextField';

interface FormDateFieldProps extends Omit<DateFieldProps, 'value' | 'onChange' | 'onClear'> {
  /** Lets the user clear the value to null. */
  isOptional?: boolean;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...fieldProps
}: FormBinding<Values, Output> & FormDateFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          {...fieldProps}
          value={field.value}
          onChange={field.onChange}
          onClear={isOptional ? () => field.onChange(null) : undefined}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
