import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AbsenceFields } from '@/components/absences/AbsenceFields';
import { MemberPickerSheet } from '@/components/crew/MemberPickerSheet';
import { Button } from '@/components/ui/Button';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { QueryFallback } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { countAbsenceDays } from '@/domain/absenceRules';
import { useRecordAbsenceMutation } from '@/hooks/absences/useAbsences';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useMembersQuery } from '@/hooks/sites/useMembers';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { showToast } from '@/store/useOverlayStore';
import type { AbsenceKind, AbsenceRequest } from '@/types/absences';
import type { AccessLevel, Member } from '@/types/sites';
import { formatCount } from '@/utils/formatCount';

const KIND_OPTIONS = [
  { value: 'leave', label: 'Leave' },
  { value: 'sick', label: 'Sick' },
] as const;

function describeEffect(kind: AbsenceKind, accessLevel: AccessLevel): string {
  if (kind === 'sick') return 'Opens a gap for each shift';
  return accessLevel === 'superintendent' ? 'Approved straight away' : 'Goes to the superintendent';
}

export function RecordAbsenceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { today, accessLevel } = useCurrentSite();
  const membersQuery = useMembersQuery();
  const mutation = useRecordAbsenceMutation();
  const [member, setMember] = useState<Member | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm<AbsenceRequest>({
    defaultValues: { kind: 'leave', startDate: today, endDate: today, note: '' },
  });
  const { isDirty, isSubmitted } = form.formState;
  const [kind, startDate, endDate] = useWatch({
    control: form.control,
    name: ['kind', 'startDate', 'endDate'],
  });

  const { submitForm, isSubmitting } = useFormSubmit(form, async (request) => {
    if (!member) return;
    await mutation.mutateAsync({ ...request, memberId: member.id });
    showToast({ message: `Time off recorded for ${member.name}` });
    onClose();
  });

  return (
    <Sheet
      title="Record time off"
      hasUnsavedChanges={isDirty || member !== null}
      onClose={onClose}
      footer={
        <FooterSummary
          title={formatCount(countAbsenceDays({ kind, startDate, endDate }), 'day')}
          caption={describeEffect(kind, accessLevel)}
        >
          <Button
            label="Save time off"
            variant="accent"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </FooterSummary>
      }
    >
      <SegmentedControl
        label="Kind of time off"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(newKind) => form.setValue('kind', newKind)}
      />
      <FieldFrame
        label="Who"
        errorMessage={isSubmitted && !member ? 'Pick who is away.' : undefined}
      >
        <FieldButton
          label="Who"
          text={member?.name ?? 'Pick a crew member'}
          isPlaceholder={!member}
          icon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
        />
      </FieldFrame>
      <AbsenceFields form={form} today={today} notePlaceholder="They can see this too" />
      {isPickerOpen && (
        <MemberPickerSheet
          title="Who is away?"
          members={membersQuery.data?.members ?? []}
          fallback={!membersQuery.data && <QueryFallback query={membersQuery} />}
          onSelect={(selectedMember) => {
            setMember(selectedMember);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
