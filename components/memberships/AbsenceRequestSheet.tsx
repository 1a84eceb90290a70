import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AbsenceFields } from '@/components/absences/AbsenceFields';
import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { countDayCodes } from '@/domain/dayCodes';
import { resolveBaseDayCodes } from '@/domain/schedule';
import { usePatterns } from '@/hooks/calendar/useSchedule';
import { useAbsenceSender } from '@/hooks/memberships/useAbsenceSender';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import type { AbsenceRequest } from '@/types/absences';
import type { Membership } from '@/types/memberships';
import { formatCount } from '@/utils/formatCount';

const TEXT_BY_KIND = {
  leave: {
    title: 'Request leave',
    sendLabel: 'Send request',
    offlineMessage: "No signal. This sends as soon as you're back in range.",
  },
  sick: {
    title: 'Report sick',
    sendLabel: 'Send report',
    offlineMessage: "No signal. This sends once you're back in range, so tell your supervisor too.",
  },
};

interface AbsenceRequestSheetProps {
  membership: Membership;
  initialRequest: AbsenceRequest;
  /** The refused absence that this one replaces. */
  absenceId?: string;
  onClose: () => void;
}

export function AbsenceRequestSheet({
  membership,
  initialRequest,
  absenceId,
  onClose,
}: AbsenceRequestSheetProps): ReactNode {
  const today = useToday();
  const isOnline = useIsOnline();
  const patterns = usePatterns();
  const { findError, sendAbsence } = useAbsenceSender();
  const form = useForm<AbsenceRequest>({ defaultValues: initialRequest });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const dayCodes = resolveBaseDayCodes(
    { patterns, followedRoster: membership.roster },
    startDate,
    endDate,
  );
  const text = TEXT_BY_KIND[initialRequest.kind];

  const { submitForm, isSubmitting } = useFormSubmit(form, async (request) => {
    const error = findError(membership, request);
    if (error) return form.setError(error.fieldName, { message: error.message });
    await sendAbsence(membership, request, absenceId);
    onClose();
  });

  return (
    <Sheet
      overline={membership.siteName}
      title={text.title}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <FooterSummary
          title={formatCount(dayCodes.length, 'day')}
          caption={`Includes ${formatCount(countDayCodes(dayCodes, 'DN'), 'shift')}`}
        >
          <Button
            label={text.sendLabel}
            icon="send"
            variant="accent"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </FooterSummary>
      }
    >
      {!isOnline && <OfflineBanner message={text.offlineMessage} />}
      <AbsenceFields form={form} today={today} notePlaceholder="Your site sees this" />
    </Sheet>
  );
}
