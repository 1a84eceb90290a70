import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TaxBracketFields } from '@/components/pay/TaxBracketFields';
import { Button } from '@/components/ui/Button';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SINGLETON_KEY } from '@/constants/planner';
import {
  DEFAULT_PAY_SETTINGS,
  payFormSchema,
  type PayFormValues,
  toPayFormValues,
} from '@/domain/payForms';
import { FIRST_KNOWN_TAX_YEAR, getTaxYear } from '@/domain/tax';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useToday } from '@/hooks/useToday';
import { savePlannerRecord } from '@/store/plannerWrites';
import type { PayProfile } from '@/types/planner';
import { formatTaxYear } from '@/utils/formatPay';

const FUTURE_TAX_YEAR_COUNT = 2;
const BASIS_OPTIONS: Option<PayProfile['basis']>[] = [
  { value: 'dayRate', label: 'Day rate' },
  { value: 'hourly', label: 'Hourly' },
  { value: 'salary', label: 'Salary' },
];

function listTaxYearOptions(currentTaxYear: number): Option<number>[] {
  const length = currentTaxYear + FUTURE_TAX_YEAR_COUNT - FIRST_KNOWN_TAX_YEAR + 1;
  return Array.from({ length }, (_, index) => FIRST_KNOWN_TAX_YEAR + index).map((taxYear) => ({
    value: taxYear,
    label: formatTaxYear(taxYear),
  }));
}

interface PayRatesSheetProps {
  profile?: PayProfile;
  onClose: () => void;
}

export function PayRatesSheet({ profile, onClose }: PayRatesSheetProps): ReactNode {
  const currentTaxYear = getTaxYear(useToday());
  const form = useForm<PayFormValues, unknown, PayProfile>({
    resolver: zodResolver(payFormSchema),
    defaultValues: toPayFormValues(profile ?? { ...DEFAULT_PAY_SETTINGS, taxYear: currentTaxYear }),
  });
  const { control } = form;
  const [basis, taxYear] = useWatch({ control, name: ['basis', 'taxYear'] });
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    await savePlannerRecord('payProfile', SINGLETON_KEY, values);
    onClose();
  });
  const numberProps = { control, inputMode: 'decimal', className: 'flex-1' } as const;

  return (
    <Sheet
      overline="Only you see this"
      title="Your rates"
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save rates" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <SegmentedControl
        label="How you're paid"
        options={BASIS_OPTIONS}
        value={basis}
        onChange={(value) => form.setValue('basis', value, { shouldDirty: true })}
      />
      {basis === 'hourly' && (
        <View className="flex-row gap-3">
          <FormTextField {...numberProps} name="hourlyRate" label="Hourly rate ($)" />
          <FormTextField {...numberProps} name="usualShiftHours" label="Hours a shift" />
        </View>
      )}
      <View className="flex-row gap-3">
        {basis === 'dayRate' && (
          <FormTextField
            {...numberProps}
            name="dayRate"
            label="Day rate ($)"
            autoFocus={!profile}
          />
        )}
        {basis !== 'salary' && (
          <FormTextField
            {...numberProps}
            name="travelRate"
            label="Travel day ($)"
            placeholder="Unpaid"
          />
        )}
        {basis === 'salary' && (
          <FormTextField
            {...numberProps}
            name="annualSalary"
            label="Salary ($)"
            hint="A year, before tax and super"
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          {...numberProps}
          name="superRate"
          label="Super (%)"
          hint="On top of your pay"
        />
        <FormTextField
          {...numberProps}
          name="savingsPct"
          label="Savings (%)"
          hint="Of your take-home"
        />
      </View>
      <FormSelectField
        control={control}
        name="taxYear"
        label="Tax year"
        options={listTaxYearOptions(currentTaxYear)}
      />
      <ListCard>
        {basis !== 'salary' && (
          <FormSwitchRow
            control={control}
            name="isLeavePaid"
            title="My leave is paid"
            subtitle="Leave and sick days that replace a shift"
          />
        )}
        <FormSwitchRow
          control={control}
          name="includesLevyAndOffset"
          title="Medicare levy and low income offset"
        />
        <FormSwitchRow
          control={control}
          name="hasStudyLoan"
          title="I have a study loan"
          subtitle="Such as HECS-HELP"
        />
        <TaxBracketFields control={control} taxYear={taxYear} />
      </ListCard>
    </Sheet>
  );
}
