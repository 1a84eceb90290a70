import type { ReactNode } from 'react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCodeSignInMutation, useRequestCodeMutation } from '@/hooks/auth/useSignInMutations';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { showErrorToast, showToast } from '@/store/useOverlayStore';

export default function CodeRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ defaultValues: { code: '' } });
  const signInMutation = useCodeSignInMutation();
  const requestCodeMutation = useRequestCodeMutation();
  const { submitForm, isSubmitting } = useFormSubmit(form, ({ code }) =>
    signInMutation.mutateAsync({ email, code }),
  );

  function resendCode(): void {
    requestCodeMutation.mutate(
      { email },
      { onSuccess: () => showToast({ message: 'New code sent' }), onError: showErrorToast },
    );
  }

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <Screen
      header={<ScreenHeader overline="Sign in" title="Check your email" backPath="/sign-in" />}
    >
      <HeroPanel
        overline="Code sent to"
        title={email}
        titleVariant="heading"
        caption="It works once, for 10 minutes."
      />
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="secondary"
        isLoading={requestCodeMutation.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
