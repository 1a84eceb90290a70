import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/components/ui/FormTextField';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';

type FormSelectFieldProps = Omit<SelectFieldProps<string | number>, 'value' | 'onChange'>;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & FormSelectFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          {...fieldProps}
          value={field.value}
          onChange={field.onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
