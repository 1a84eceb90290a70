import { type ReactNode, useTransition } from 'react';

import { Button } from '@/components/ui/Button';
import { useAbsenceSender } from '@/hooks/memberships/useAbsenceSender';
import { usePrimaryMembership } from '@/hooks/memberships/useMemberships';
import { showErrorToast } from '@/store/useOverlayStore';
import type { AbsenceRequest } from '@/types/absences';
import { formatDateRange } from '@/utils/formatDate';

/** Requests the dates with one press. It renders nothing for a user who is on no site. */
export function RequestLeaveButton({
  startDate,
  endDate,
}: Pick<AbsenceRequest, 'startDate' | 'endDate'>): ReactNode {
  const membership = usePrimaryMembership();
  const { findError, sendAbsence } = useAbsenceSender();
  const [isSaving, startSaving] = useTransition();
  if (!membership) return null;

  const request: AbsenceRequest = { kind: 'leave', startDate, endDate, note: '' };
  // The leave planner's dates are within every limit, so an error is an overlap.
  const isRequested = findError(membership, request) !== null;
  const label = isRequested ? 'Requested' : 'Request it';
  return (
    <Button
      label={label}
      aria-label={`${label}: ${formatDateRange(startDate, endDate)}`}
      icon={isRequested ? 'check' : 'send'}
      isCompact
      className="grow"
      disabled={isRequested || isSaving}
      onPress={() => startSaving(() => sendAbsence(membership, request).catch(showErrorToast))}
    />
  );
}
