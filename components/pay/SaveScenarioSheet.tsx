import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import type { ScenarioChanges } from '@/domain/payForecast';
import { nameSchema } from '@/domain/textInput';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { savePlannerRecord } from '@/store/plannerWrites';
import { showToast } from '@/store/useOverlayStore';
import type { PayProfile } from '@/types/planner';
import { formatScenarioChanges } from '@/utils/formatPay';

const formSchema = z.object({ name: nameSchema });

interface SaveScenarioSheetProps {
  changes: ScenarioChanges;
  basis: PayProfile['basis'];
  onClose: () => void;
}

export function SaveScenarioSheet({ changes, basis, onClose }: SaveScenarioSheetProps): ReactNode {
  const scenarios = usePlannerRecords('scenario');
  const changesText = formatScenarioChanges(changes, basis);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: changesText } });
  const typedName = useWatch({ control: form.control, name: 'name' }).trim();
  const replacedId = Array.from(scenarios).find(([, { name }]) => name === typedName)?.[0];
  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ name }) => {
    await savePlannerRecord('scenario', replacedId ?? randomUUID(), { ...changes, name });
    onClose();
    showToast({ message: `${name} saved` });
  });

  return (
    <Sheet
      overline={changesText}
      title="Name this scenario"
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button
          label={replacedId ? 'Replace scenario' : 'Save scenario'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="New contract"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
