import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useRenameCrewMutation } from '@/hooks/sites/useMembers';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

interface RenameCrewSheetProps {
  crewName: string;
  onClose: () => void;
}

export function RenameCrewSheet({ crewName, onClose }: RenameCrewSheetProps): ReactNode {
  const renameMutation = useRenameCrewMutation(crewName);
  const form = useForm({ defaultValues: { newName: crewName } });
  const { submitForm, isSubmitting } = useFormSubmit(form, ({ newName }) =>
    renameMutation.mutateAsync(newName).then(onClose),
  );
  return (
    <Sheet
      title="Rename crew"
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="newName"
        label="Crew name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
