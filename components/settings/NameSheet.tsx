import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { NAME_INPUT_PROPS } from '@/components/auth/accountInputProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUpdateProfileMutation } from '@/hooks/auth/useProfile';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { displayName } = useCurrentUser();
  const form = useForm({ defaultValues: { displayName } });
  const profileMutation = useUpdateProfileMutation();
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    await profileMutation.mutateAsync(values);
    onClose();
  });

  return (
    <Sheet
      overline="Your account"
      title="Change name"
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save name" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        {...NAME_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
