import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { listFieldOptions } from '@/domain/grid/rows';
import { createNumberSchema } from '@/domain/numberInput';
import { useSaveMinimumsMutation } from '@/hooks/grid/useRosterQuery';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { showToast } from '@/store/useOverlayStore';
import type { Roster, RosterMinimum } from '@/types/rosters';

const MAX_MINIMUM_COUNT = 100;
const SHIFT_OPTIONS = [
  { value: '', label: 'Days and nights' },
  { value: 'day', label: 'Days' },
  { value: 'night', label: 'Nights' },
];

// A picker cannot hold null, so the form uses an empty role or shiftType for "any".
const minimumSchema = z.object({
  role: z.string().transform((role) => role || null),
  shiftType: z.enum(['', 'day', 'night']).transform((shiftType) => shiftType || null),
  count: createNumberSchema({ min: 1, max: 5000, isInteger: true, message: 'Use 1 to 5,000.' }),
});
const formSchema = z.object({ entries: z.array(minimumSchema) });

type MinimumValues = z.input<typeof minimumSchema>;

const BLANK_MINIMUM: MinimumValues = { role: '', shiftType: '', count: '' };

function toFormValues({ role, shiftType, count }: RosterMinimum): MinimumValues {
  return { role: role ?? '', shiftType: shiftType ?? '', count: String(count) };
}

export function MinimumsSheet({
  roster,
  onClose,
}: {
  roster: Roster;
  onClose: () => void;
}): ReactNode {
  const { minimums, rows } = roster;
  const saveMutation = useSaveMinimumsMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { entries: minimums.length > 0 ? minimums.map(toFormValues) : [BLANK_MINIMUM] },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  const roles = [...rows, ...minimums].flatMap(({ role }) => role ?? []);
  const roleOptions = listFieldOptions(roles, 'Any role');

  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ entries }) => {
    await saveMutation.mutateAsync(entries);
    showToast({ message: 'Minimums saved.' });
    onClose();
  });

  return (
    <Sheet
      title="Minimums on site"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save minimums" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <AppText color="secondary">
        The grid warns you about any day with fewer people on shift than this.
      </AppText>
      {fields.map((field, index) => (
        <Card key={field.id} role="group" aria-label={`Minimum ${index + 1}`} className="gap-3 p-3">
          <View className="flex-row items-end gap-2">
            <FormSelectField
              control={control}
              name={`entries.${index}.role`}
              label="Role"
              options={roleOptions}
              className="flex-1"
            />
            <IconButton
              icon="trash-can-outline"
              label={`Remove minimum ${index + 1}`}
              color="danger"
              className="mb-1"
              onPress={() => remove(index)}
            />
          </View>
          <View className="flex-row gap-2">
            <FormSelectField
              control={control}
              name={`entries.${index}.shiftType`}
              label="Shift"
              options={SHIFT_OPTIONS}
              className="flex-[2]"
            />
            <FormTextField
              control={control}
              name={`entries.${index}.count`}
              label="At least"
              inputMode="numeric"
              className="flex-1"
            />
          </View>
        </Card>
      ))}
      <Button
        label="Add a minimum"
        icon="plus"
        variant="secondary"
        disabled={fields.length >= MAX_MINIMUM_COUNT}
        onPress={() => append(BLANK_MINIMUM)}
      />
    </Sheet>
  );
}
