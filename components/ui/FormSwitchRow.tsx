import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import type { FormBinding } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormBinding<Values, Output> & { title: string; subtitle?: string }): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
      )}
    />
  );
}
