import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SuggestionChips } from '@/components/ui/SuggestionChips';
import { DAYS_PER_WEEK } from '@/domain/calendarDate';
import { nameSchema } from '@/domain/textInput';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { savePlannerRecord } from '@/store/plannerWrites';
import type { Habit } from '@/types/planner';

const SUGGESTED_NAMES = ['Call home', 'Gym', 'Drink 3 L of water', 'No alcohol', 'Walk', 'Stretch'];
const TARGET_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: String(value) }));
const formSchema = z.object({ name: nameSchema, targetPerWeek: z.number() });

interface HabitFormSheetProps {
  /** The habit to edit. Omit both to add one. */
  habitId?: string;
  habit?: Habit;
  onClose: () => void;
}

export function HabitFormSheet({ habitId, habit, onClose }: HabitFormSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: habit?.name ?? '',
      targetPerWeek: habit?.targetPerWeek ?? DAYS_PER_WEEK,
    },
  });
  const targetPerWeek = useWatch({ control: form.control, name: 'targetPerWeek' });
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    const createdAt = habit?.createdAt ?? new Date().toISOString();
    await savePlannerRecord('habit', habitId ?? randomUUID(), { ...values, createdAt });
    onClose();
  });

  return (
    <Sheet
      title={habit ? 'Edit habit' : 'Add habit'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save habit" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      {!habit && (
        <SuggestionChips
          suggestions={SUGGESTED_NAMES}
          onSelect={(name) =>
            form.setValue('name', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <View className="gap-1.5">
        <AppText weight="semibold">Days a week</AppText>
        <SegmentedControl
          label="Days a week"
          options={TARGET_OPTIONS}
          value={targetPerWeek}
          onChange={(value) => form.setValue('targetPerWeek', value, { shouldDirty: true })}
        />
        <AppText variant="caption" color="secondary">
          {targetPerWeek === DAYS_PER_WEEK
            ? 'Your streak counts days in a row.'
            : 'Your streak counts weeks in a row, Monday to Sunday.'}
        </AppText>
      </View>
    </Sheet>
  );
}
