import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/attendance/CallButton';
import { Sheet } from '@/components/ui/Sheet';
import { useAssignCoverMutation } from '@/hooks/backfill/useBackfill';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/store/useOverlayStore';
import type { Backfill, CoverMember } from '@/types/backfill';
import { formatDate } from '@/utils/formatDate';

interface CandidateSheetProps {
  backfill: Backfill;
  member: CoverMember;
  onClose: () => void;
}

export function CandidateSheet({ backfill, member, onClose }: CandidateSheetProps): ReactNode {
  const { gap, candidates } = backfill;
  const isOnline = useIsOnline();
  const assignMutation = useAssignCoverMutation(gap.id);
  const isEligible = candidates.some(({ memberId }) => memberId === member.memberId);
  const assignButton = isEligible && (
    <Button
      label="Assign this shift"
      variant="accent"
      disabled={!isOnline}
      isLoading={assignMutation.isPending}
      onPress={() =>
        assignMutation.mutate(member.memberId, { onSuccess: onClose, onError: showErrorToast })
      }
    />
  );
  return (
    <Sheet
      title={member.name}
      overline={`${member.role} · ${member.crewName}`}
      footer={assignButton}
      onClose={onClose}
    >
      {isEligible && (
        <AppText color="secondary">
          Already got a Yes? Assigning puts them on {gap.shiftType} shift on {formatDate(gap.date)}{' '}
          and cancels any other offers.
        </AppText>
      )}
      <CallButton phone={member.phone} />
    </Sheet>
  );
}
