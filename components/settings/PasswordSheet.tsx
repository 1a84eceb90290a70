import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { NEW_PASSWORD_INPUT_PROPS } from '@/components/auth/accountInputProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { usePasswordStatusQuery, useSetPasswordMutation } from '@/hooks/auth/usePassword';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/useOverlayStore';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const statusQuery = usePasswordStatusQuery();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const passwordMutation = useSetPasswordMutation();
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    await passwordMutation.mutateAsync(values);
    onClose();
    showToast({ message: 'Password saved' });
  });

  return (
    <Sheet
      overline="Your account"
      title={statusQuery.data?.hasPassword ? 'Change password' : 'Set a password'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        statusQuery.data && (
          <Button
            label="Save password"
            disabled={!isOnline}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryContent query={statusQuery}>
        {({ needsCurrentPassword }) => (
          <>
            {!isOnline && <OfflineBanner message="You need signal to change your password" />}
            {needsCurrentPassword && (
              <FormTextField
                control={form.control}
                name="currentPassword"
                label="Current password"
                hint="Forgot it? Sign out, sign in with an emailed code, then come back here."
                isPassword
                autoComplete="current-password"
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
            )}
            <FormTextField
              control={form.control}
              name="password"
              label="New password"
              hint="At least 10 characters. Saving signs out your other devices."
              {...NEW_PASSWORD_INPUT_PROPS}
              onSubmitEditing={submitForm}
            />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
