import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TicketPhotoField } from '@/components/tickets/TicketPhotoField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SuggestionChips } from '@/components/ui/SuggestionChips';
import { MIN_TICKET_ISSUE_DATE } from '@/constants/tickets';
import {
  suggestExpiryDates,
  suggestTicketNames,
  ticketFormSchema,
  toTicketFormValues,
} from '@/domain/ticketForm';
import type { WalletEntry } from '@/domain/ticketWallet';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useToday } from '@/hooks/useToday';
import { saveTicket } from '@/store/ticketWrites';
import { requestNotificationPermission } from '@/store/useNotificationPermissionStore';
import { showToast } from '@/store/useOverlayStore';
import type { CalendarDate } from '@/types/calendar';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface TicketFormSheetProps {
  /** The ticket to edit. Omit it to add one. */
  entry?: WalletEntry;
  onClose: () => void;
}

export function TicketFormSheet({ entry, onClose }: TicketFormSheetProps): ReactNode {
  const userId = useCurrentUser().id;
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: toTicketFormValues(entry?.ticket),
  });
  const { control, setValue } = form;
  const [name, issueDate, expiryDate, photoId, pickedPhotoUri] = useWatch({
    control,
    name: ['name', 'issueDate', 'expiryDate', 'photoId', 'pickedPhotoUri'],
  });
  const isRenewable =
    entry !== undefined &&
    entry.status !== 'valid' &&
    issueDate === entry.ticket.issueDate &&
    expiryDate === entry.ticket.expiryDate;
  const expirySuggestions = suggestExpiryDates(
    name,
    isRenewable ? today : (issueDate ?? today),
  ).filter((suggestion) => suggestion.expiryDate !== expiryDate);
  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    await saveTicket(userId, values, entry);
    onClose();
    showToast({ message: `${values.name} saved` });
    if (values.expiryDate) await requestNotificationPermission();
  });

  function applyExpirySuggestion(suggestedDate: CalendarDate): void {
    setValue('expiryDate', suggestedDate, USER_EDIT);
    if (isRenewable) setValue('issueDate', today, USER_EDIT);
  }

  return (
    <Sheet
      title={entry ? 'Edit ticket' : 'Add ticket'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save ticket" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <SuggestionChips
        suggestions={suggestTicketNames(name)}
        onSelect={(suggestion) => setValue('name', suggestion, USER_EDIT)}
      />
      <FormDateField
        control={control}
        name="issueDate"
        label="Issue date"
        placeholder="Optional"
        dateStyle="dayMonthYear"
        minDate={MIN_TICKET_ISSUE_DATE}
        maxDate={today}
        isOptional
      />
      <FormDateField
        control={control}
        name="expiryDate"
        label="Expiry date"
        placeholder="No expiry"
        dateStyle="dayMonthYear"
        isOptional
      />
      {expirySuggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {expirySuggestions.map((suggestion) => (
            <Chip
              key={suggestion.yearCount}
              label={`${isRenewable ? 'Renewed today,' : 'Usually'} ${formatCount(suggestion.yearCount, 'year')}: ${formatDate(suggestion.expiryDate, 'dayMonthYear')}`}
              onPress={() => applyExpirySuggestion(suggestion.expiryDate)}
            />
          ))}
        </View>
      )}
      <FormTextField
        control={control}
        name="issuer"
        label="Issuer"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="number"
        label="Number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TicketPhotoField
        ticketName={name || 'Ticket'}
        photoId={photoId}
        pickedPhotoUri={pickedPhotoUri}
        onChange={(uri) => {
          setValue('photoId', null, USER_EDIT);
          setValue('pickedPhotoUri', uri, USER_EDIT);
        }}
      />
    </Sheet>
  );
}
