import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { SiteLocationFields } from '@/components/sites/SiteLocationFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_FATIGUE_LIMIT_DAYS } from '@/constants/sites';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useUpdateSiteMutation } from '@/hooks/sites/useSiteAdministration';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { formatCount } from '@/utils/formatCount';

export function SiteDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { name, fatigueLimitDays, country, timezone, holidayRegion } = useCurrentSite();
  const updateMutation = useUpdateSiteMutation();
  const form = useForm({
    defaultValues: { name, fatigueLimitDays, location: { country, timezone, holidayRegion } },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, ({ location, ...values }) =>
    updateMutation.mutateAsync({ ...values, ...location }).then(onClose),
  );

  return (
    <Sheet
      title="Site details"
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="name" label="Site name" autoCapitalize="words" />
      <View className="gap-1.5">
        <AppText weight="semibold">Fatigue limit</AppText>
        <Controller
          control={form.control}
          name="fatigueLimitDays"
          render={({ field }) => (
            <Stepper
              label="Fatigue limit"
              value={field.value}
              valueText={`${formatCount(field.value, 'day')} in a row`}
              min={1}
              max={MAX_FATIGUE_LIMIT_DAYS}
              onChange={field.onChange}
            />
          )}
        />
        <AppText variant="caption" color="secondary">
          A longer run warns on the roster and rules out cover.
        </AppText>
      </View>
      <Controller
        control={form.control}
        name="location"
        render={({ field }) => (
          <SiteLocationFields value={field.value} onChange={field.onChange} hasHolidayField />
        )}
      />
    </Sheet>
  );
}
