import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SuggestionChips } from '@/components/ui/SuggestionChips';
import { COMMON_TICKETS } from '@/constants/tickets';
import { listSuggestions } from '@/domain/crewTree';
import {
  useDeleteTicketTypeMutation,
  useSaveTicketTypeMutation,
} from '@/hooks/sites/useCrewTickets';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { CrewTicketMatrix, TicketType } from '@/types/sites';

function listUntrackedNames({ rows, ticketTypes }: CrewTicketMatrix): string[] {
  return [...rows.flatMap((row) => row.sharedTickets), ...COMMON_TICKETS]
    .map(({ name }) => name)
    .filter((name) => !ticketTypes.some((ticketType) => ticketType.name === name));
}

interface TicketTypeSheetProps {
  matrix: CrewTicketMatrix;
  /** Omit to add a type. */
  ticketType?: TicketType;
  onClose: () => void;
}

export function TicketTypeSheet({ matrix, ticketType, onClose }: TicketTypeSheetProps): ReactNode {
  const saveMutation = useSaveTicketTypeMutation(ticketType?.id);
  const deleteMutation = useDeleteTicketTypeMutation();
  const form = useForm({ defaultValues: { name: ticketType?.name ?? '' } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ name }) => {
    await saveMutation.mutateAsync(name);
    onClose();
    showToast({ message: `${name.trim()} saved` });
  });

  async function deleteTicketType({ id, name }: TicketType): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        "The site's records of who holds and needs it go too. Wallet tickets aren't touched.",
      confirmLabel: 'Delete for everyone',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id, { onSuccess: onClose, onError: showErrorToast });
  }

  return (
    <Sheet
      title={ticketType ? 'Edit ticket' : 'Track a ticket'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <View className="flex-row gap-2">
          {ticketType && (
            <Button
              label="Delete"
              variant="danger"
              isLoading={deleteMutation.isPending}
              onPress={() => deleteTicketType(ticketType)}
            />
          )}
          <Button label="Save" className="flex-1" isLoading={isSubmitting} onPress={submitForm} />
        </View>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Ticket name"
        hint="A ticket that crew share from their wallet counts when its name matches."
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SuggestionChips
        suggestions={listSuggestions(listUntrackedNames(matrix), typedName)}
        onSelect={(name) =>
          form.setValue('name', name, { shouldDirty: true, shouldValidate: true })
        }
      />
    </Sheet>
  );
}
