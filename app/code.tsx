import type { ReactNode } from 'react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';

import { SignUpScreen } from '@/components/auth/SignUpScreen';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useCodeSignInMutation, useRequestCodeMutation } from '@/hooks/auth/useSignInMutations';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { showErrorToast, showToast } from '@/store/useOverlayStore';

const CODE_LENGTH = 6;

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
    <SignUpScreen
      header={<ScreenHeader overline="Sign in" title="Check your email" backPath="/sign-in" />}
    >
      <HeroPanel
        overline="Code sent to"
        title={email}
        titleVariant="heading"
        caption="It works once, for 10 minutes."
      />
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="6-digit code"
            inputMode="numeric"
            autoComplete="one-time-code"
            maxLength={CODE_LENGTH}
            autoFocus
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChangeText={(code) => {
              field.onChange(code);
              if (code.length === CODE_LENGTH) submitForm();
            }}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="secondary"
        isLoading={requestCodeMutation.isPending}
        onPress={resendCode}
      />
    </SignUpScreen>
  );
}
