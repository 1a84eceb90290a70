import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EMAIL_INPUT_PROPS } from '@/components/auth/accountInputProps';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Touchable } from '@/components/ui/Touchable';
import { useCodeRequest } from '@/hooks/auth/useCodeRequest';
import { usePasswordSignInMutation } from '@/hooks/auth/useSignInMutations';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

export function SignInForm(): ReactNode {
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signInMutation = usePasswordSignInMutation();
  const codeRequest = useCodeRequest();
  const passwordSubmit = useFormSubmit(form, signInMutation.mutateAsync);
  const codeSubmit = useFormSubmit(form, codeRequest.requestCode);

  return (
    <View className="w-full max-w-[440px] gap-3.5 p-6">
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={passwordSubmit.submitForm}
      />
      <Button
        label="Sign in"
        className="mt-1.5"
        isLoading={signInMutation.isPending}
        onPress={passwordSubmit.submitForm}
      />
      <Button
        label="Email me a code"
        variant="secondary"
        isLoading={codeRequest.isPending}
        onPress={codeSubmit.submitForm}
      />
      <Touchable
        className="min-h-11 items-center justify-center"
        onPress={() => router.push('/create-account')}
      >
        <AppText variant="caption" color="secondary">
          New here?{' '}
          <AppText variant="caption" weight="bold" className="underline">
            Create an account
          </AppText>
        </AppText>
      </Touchable>
    </View>
  );
}
