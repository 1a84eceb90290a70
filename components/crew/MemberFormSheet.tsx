import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { PaywallSheet } from '@/components/billing/PaywallSheet';
import {
  AccessLevelField,
  ParentField,
  RequiredTicketsField,
} from '@/components/crew/MemberFormFields';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SuggestionChips } from '@/components/ui/SuggestionChips';
import { getRoleTickets } from '@/domain/crewTickets';
import { listSuggestions } from '@/domain/crewTree';
import { usePaywall } from '@/hooks/billing/usePaywall';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSaveMemberMutation } from '@/hooks/sites/useMembers';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { showToast } from '@/store/useOverlayStore';
import type { Member, MemberList, MemberRequest } from '@/types/sites';
import { formatPhone } from '@/utils/formatPhone';

interface MemberFormValues extends Omit<Required<MemberRequest>, 'requiredTickets'> {
  /** Null follows the tickets that everyone else with the role needs. */
  requiredTickets: string[] | null;
}

function getDefaultValues(member: Member | undefined, siteCountry: string): MemberFormValues {
  return {
    name: member?.name ?? '',
    phone: formatPhone(member?.phone ?? '', siteCountry),
    role: member?.role ?? '',
    crewName: member?.crewName ?? '',
    parentId: member?.parentId ?? null,
    accessLevel: member?.accessLevel ?? 'worker',
    requiredTickets: member?.requiredTickets ?? null,
  };
}

interface MemberFormSheetProps {
  /** Omit to add a member. */
  member?: Member;
  memberList: MemberList;
  onClose: () => void;
}

export function MemberFormSheet({ member, memberList, onClose }: MemberFormSheetProps): ReactNode {
  const { members, ticketNames } = memberList;
  const site = useCurrentSite();
  const paywall = usePaywall();
  const saveMutation = useSaveMemberMutation(member?.id);
  const form = useForm({ defaultValues: getDefaultValues(member, site.country) });
  const { control } = form;
  const [role, crewName] = useWatch({ control, name: ['role', 'crewName'] });
  const roleTickets = getRoleTickets(members, role);

  async function saveMember(values: MemberFormValues): Promise<void> {
    const body = { ...values, requiredTickets: values.requiredTickets ?? roleTickets };
    const { name } = await paywall.runAction(() => saveMutation.mutateAsync(body));
    showToast({ message: `${name} ${member ? 'saved' : 'added'}` });
  }

  const saveAndClose = useFormSubmit(form, (values) => saveMember(values).then(onClose));
  const saveAndAddAnother = useFormSubmit(form, async (values) => {
    await saveMember(values);
    form.reset({ ...values, name: '', phone: '', accessLevel: 'worker' }, { keepFieldsRef: true });
    form.setFocus('name');
  });

  function renderSuggestions(fieldName: 'role' | 'crewName', text: string): ReactNode {
    const existingValues = members.map((other) => other[fieldName]);
    return (
      <SuggestionChips
        suggestions={listSuggestions(existingValues, text)}
        onSelect={(value) =>
          form.setValue(fieldName, value, { shouldDirty: true, shouldValidate: true })
        }
      />
    );
  }

  const footer = (
    <View className="flex-row gap-2">
      {!member && (
        <Button
          label="Save and add another"
          variant="secondary"
          className="shrink"
          disabled={saveAndAddAnother.isSubmitting}
          onPress={saveAndAddAnother.submitForm}
        />
      )}
      <Button
        label="Save"
        className="grow"
        isLoading={saveAndClose.isSubmitting}
        onPress={saveAndClose.submitForm}
      />
    </View>
  );

  return (
    <Sheet
      title={member ? 'Edit crew member' : 'New crew member'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Mobile"
        hint="The number they use for WhatsApp."
        inputMode="tel"
      />
      <FormTextField control={control} name="role" label="Role" placeholder="e.g. Fitter" />
      {renderSuggestions('role', role)}
      <FormTextField
        control={control}
        name="crewName"
        label="Crew name"
        placeholder="e.g. A crew"
      />
      {renderSuggestions('crewName', crewName)}
      <Controller
        control={control}
        name="parentId"
        render={({ field, fieldState }) => (
          <ParentField
            candidates={members.filter(({ id }) => id !== member?.id)}
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="requiredTickets"
        render={({ field }) => (
          <RequiredTicketsField
            siteTicketNames={ticketNames}
            value={field.value ?? roleTickets}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="accessLevel"
        render={({ field }) => <AccessLevelField value={field.value} onChange={field.onChange} />}
      />
      <PaywallSheet paywall={paywall} />
    </Sheet>
  );
}
