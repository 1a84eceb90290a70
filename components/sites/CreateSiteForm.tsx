import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { PaywallSheet } from '@/components/billing/PaywallSheet';
import { SiteLocationFields } from '@/components/sites/SiteLocationFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { FREE_MEMBER_LIMIT } from '@/constants/sites';
import { getDefaultSiteLocation } from '@/domain/siteLocation';
import { usePaywall } from '@/hooks/billing/usePaywall';
import { useCreateSiteMutation } from '@/hooks/sites/useSiteAdministration';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';

export function CreateSiteForm({ isVisible }: { isVisible: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const paywall = usePaywall();
  const createSiteMutation = useCreateSiteMutation();
  const form = useForm({
    defaultValues: {
      name: '',
      location: getDefaultSiteLocation(Intl.DateTimeFormat().resolvedOptions().timeZone),
      hasMessagingConsent: false,
    },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ location, ...values }) => {
    await paywall.runAction(() => createSiteMutation.mutateAsync({ ...values, ...location }));
    form.reset({ ...values, location });
    router.dismissTo('/roster/crew');
  });
  useDiscardGuard(form.formState.isDirty && isVisible);

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Site name"
        placeholder="e.g. Red Hill Mine"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="location"
        render={({ field }) => <SiteLocationFields value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="hasMessagingConsent"
        render={({ field, fieldState }) => (
          <Card>
            <ChoiceRow
              role="checkbox"
              icon="whatsapp"
              title="My crew have agreed to be messaged"
              subtitle="About attendance and cover. They can reply STOP."
              isChecked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
            {fieldState.error && (
              <AppText role="alert" variant="caption" color="danger" className="px-3.5 pb-3">
                {fieldState.error.message}
              </AppText>
            )}
          </Card>
        )}
      />
      <Button
        label="Create site"
        variant="accent"
        disabled={!isOnline}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <AppText variant="caption" color="secondary" className="text-center">
        One site with up to {FREE_MEMBER_LIMIT} crew is free.
      </AppText>
      <PaywallSheet paywall={paywall} />
    </>
  );
}
