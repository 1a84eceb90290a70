import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_TAX_BRACKET_COUNT, type PayFormValues, toTaxBracketValues } from '@/domain/payForms';
import { getKnownTaxYear, getTaxBrackets } from '@/domain/tax';
import type { PayProfile } from '@/types/planner';
import { formatTaxYear } from '@/utils/formatPay';

interface TaxBracketFieldsProps {
  control: Control<PayFormValues, unknown, PayProfile>;
  taxYear: number;
}

export function TaxBracketFields({ control, taxYear }: TaxBracketFieldsProps): ReactNode {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'taxBrackets' });
  const hasOwnBrackets = fields.length > 0;
  return (
    <>
      <SwitchRow
        title="Use my own tax brackets"
        subtitle={`Instead of the ${formatTaxYear(getKnownTaxYear(taxYear))} resident rates`}
        value={hasOwnBrackets}
        onChange={(isOn) => replace(isOn ? toTaxBracketValues(getTaxBrackets(taxYear)) : [])}
      />
      {hasOwnBrackets && (
        <View className="gap-3 px-3.5 pb-3.5">
          {fields.map(({ id }, index) => (
            <View key={id} className="flex-row items-start gap-2">
              <FormTextField
                control={control}
                name={`taxBrackets.${index}.from`}
                label="Above ($)"
                aria-label={`Bracket ${index + 1} above ($)`}
                inputMode="decimal"
                className="flex-[3]"
              />
              <FormTextField
                control={control}
                name={`taxBrackets.${index}.rate`}
                label="Rate (%)"
                aria-label={`Bracket ${index + 1} rate (%)`}
                inputMode="decimal"
                className="flex-[2]"
              />
              <IconButton
                icon="close"
                label={`Remove bracket ${index + 1}`}
                className="-mr-2 mt-7"
                onPress={() => remove(index)}
              />
            </View>
          ))}
          <Button
            label="Add a bracket"
            icon="plus"
            variant="secondary"
            isCompact
            disabled={fields.length >= MAX_TAX_BRACKET_COUNT}
            onPress={() => append({ from: '', rate: '' })}
          />
        </View>
      )}
    </>
  );
}
