import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { EMAIL_INPUT_PROPS } from '@/components/auth/accountInputProps';
import { SignUpScreen } from '@/components/auth/SignUpScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCodeRequest } from '@/hooks/auth/useCodeRequest';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

export default function CreateAccountRoute(): ReactNode {
  const form = useForm({ defaultValues: { email: '' } });
  const codeRequest = useCodeRequest();
  const { submitForm, isSubmitting } = useFormSubmit(form, codeRequest.requestCode);

  return (
    <SignUpScreen
      header={<ScreenHeader overline="New here" title="Create an account" backPath="/sign-in" />}
    >
      <HeroPanel
        overline="Free for every worker"
        title="Your whole year in a minute"
        titleVariant="heading"
        caption="Swing, pay and tickets, with or without signal."
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        hint="We'll email you a 6-digit code to check it's you."
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Send my code" isLoading={isSubmitting} onPress={submitForm} />
    </SignUpScreen>
  );
}
