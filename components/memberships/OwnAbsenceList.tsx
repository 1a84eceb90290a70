import { type ReactNode, useState } from 'react';

import { AbsenceHistory } from '@/components/absences/AbsenceHistory';
import { AbsenceRow } from '@/components/absences/AbsenceRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { ABSENCE_KIND_LABELS } from '@/constants/absences';
import { useWithdrawLeaveMutation } from '@/hooks/memberships/useMembershipMutations';
import { requestConfirmation } from '@/store/useOverlayStore';
import type { Absence } from '@/types/absences';
import type { Membership } from '@/types/memberships';
import { formatAbsenceDates, getAbsenceBadge } from '@/utils/describeAbsence';

const INITIAL_ROW_COUNT = 5;

interface OwnAbsenceSheetProps {
  siteId: string;
  absence: Absence;
  onClose: () => void;
}

function OwnAbsenceSheet({ siteId, absence, onClose }: OwnAbsenceSheetProps): ReactNode {
  const mutation = useWithdrawLeaveMutation(siteId, absence.id);
  const isPending = absence.status === 'pending';

  async function withdrawLeave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this request?',
      message: 'You can ask for these days again later.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <Sheet
      overline={ABSENCE_KIND_LABELS[absence.kind]}
      title={formatAbsenceDates(absence)}
      onClose={onClose}
      footer={
        isPending && (
          <Button
            label="Withdraw request"
            variant="danger"
            isLoading={mutation.isPending}
            onPress={withdrawLeave}
          />
        )
      }
    >
      <AbsenceHistory absence={absence} />
      {isPending && (
        <Banner tone="warning" icon="clock-outline" message="Waiting for your superintendent." />
      )}
      {absence.status === 'approved' && (
        <Banner message="Plans changed? Your superintendent can cancel this or end it early." />
      )}
    </Sheet>
  );
}

export function OwnAbsenceList({ membership }: { membership: Membership }): ReactNode {
  const { siteId, absences } = membership;
  const [showsAll, setShowsAll] = useState(false);
  const [openAbsenceId, setOpenAbsenceId] = useState<string | null>(null);
  const openAbsence = absences.find(({ id }) => id === openAbsenceId);
  const visibleAbsences = showsAll ? absences : absences.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <SectionHeader title="Leave and sick days" />
      <ListCard>
        {absences.length === 0 && (
          <ListRow
            icon="beach"
            title="Nothing yet"
            subtitle="Request leave or report sick below, even without signal."
          />
        )}
        {visibleAbsences.map((absence) => (
          <AbsenceRow
            key={absence.id}
            period={absence}
            title={formatAbsenceDates(absence)}
            subtitle={ABSENCE_KIND_LABELS[absence.kind]}
            badge={getAbsenceBadge(absence)}
            onPress={() => setOpenAbsenceId(absence.id)}
          />
        ))}
        {visibleAbsences.length < absences.length && (
          <ListRow title={`Show all ${absences.length}`} onPress={() => setShowsAll(true)} />
        )}
      </ListCard>
      {openAbsence && (
        <OwnAbsenceSheet
          siteId={siteId}
          absence={openAbsence}
          onClose={() => setOpenAbsenceId(null)}
        />
      )}
    </>
  );
}
