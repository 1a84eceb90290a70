import type { ReactNode } from 'react';

import { AbsenceHistory } from '@/components/absences/AbsenceHistory';
import { openBackfill } from '@/components/backfill/openBackfill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCancelAbsenceMutation } from '@/hooks/absences/useAbsences';
import { useUnofferedGaps } from '@/hooks/backfill/useBackfill';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation, showErrorToast, showToast } from '@/store/useOverlayStore';
import type { AbsenceCancellationRequest, CrewAbsence } from '@/types/absences';
import { formatAbsenceDates } from '@/utils/describeAbsence';
import { formatCount } from '@/utils/formatCount';

interface CrewAbsenceSheetProps {
  absence: CrewAbsence;
  onClose: () => void;
}

/** An absence that needs no decision. A superintendent can cancel an approved one. */
export function CrewAbsenceSheet({ absence, onClose }: CrewAbsenceSheetProps): ReactNode {
  const { accessLevel, timezone, today } = useCurrentSite();
  const isOnline = useIsOnline();
  const mutation = useCancelAbsenceMutation(absence.id);
  const gaps = useUnofferedGaps(absence.member.id).filter(
    ({ date }) => absence.startDate <= date && date <= absence.endDate,
  );
  const { name } = absence.member;
  const kindText = absence.kind === 'leave' ? 'leave' : 'sick report';
  const isApproved = absence.status === 'approved';
  const isSuperintendent = accessLevel === 'superintendent';
  const isDisabled = !isOnline || mutation.isPending;

  async function cancelAbsence(request: AbsenceCancellationRequest): Promise<void> {
    const { keepsPastDays } = request;
    const isConfirmed = await requestConfirmation({
      title: keepsPastDays ? `End this ${kindText} early?` : `Cancel this ${kindText}?`,
      message: keepsPastDays
        ? `${name} is back on the roster from today. The days already taken stay.`
        : `${name} goes back on the roster for all of ${formatAbsenceDates(absence)}.`,
      confirmLabel: keepsPastDays ? 'End it' : 'Cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutation.mutateAsync(request);
    showToast({ message: `${name} is back on the roster` });
    onClose();
  }

  const actionButtons = (
    <>
      {gaps.length > 0 && (
        <Button
          label={`Find cover for ${formatCount(gaps.length, 'shift')}`}
          variant="accent"
          onPress={() => {
            onClose();
            openBackfill(gaps[0].id);
          }}
        />
      )}
      {absence.startDate < today && today <= absence.endDate && (
        <Button
          label="Back at work from today"
          disabled={isDisabled}
          onPress={() => cancelAbsence({ keepsPastDays: true }).catch(showErrorToast)}
        />
      )}
      <Button
        label={`Cancel ${kindText}`}
        variant="danger"
        disabled={isDisabled}
        onPress={() => cancelAbsence({ keepsPastDays: false }).catch(showErrorToast)}
      />
    </>
  );

  return (
    <Sheet
      overline={`${kindText} · ${formatAbsenceDates(absence)}`}
      title={name}
      footer={isApproved && isSuperintendent && actionButtons}
      onClose={onClose}
    >
      <AbsenceHistory absence={absence} timeZone={timezone} />
      {isApproved && !isSuperintendent && (
        <Banner icon="lock-outline" message="Only a superintendent can cancel this." />
      )}
    </Sheet>
  );
}
