import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { NAME_INPUT_PROPS } from '@/components/auth/accountInputProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SINGLETON_KEY } from '@/constants/planner';
import { nameSchema } from '@/domain/textInput';
import { useDisplayName } from '@/hooks/auth/useProfile';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { savePlannerRecord } from '@/store/plannerWrites';

const profileSchema = z.object({ displayName: nameSchema });

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const displayName = useDisplayName();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    await savePlannerRecord('profile', SINGLETON_KEY, values);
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
