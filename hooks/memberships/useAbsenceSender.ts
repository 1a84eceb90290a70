import { randomUUID } from 'expo-crypto';

import { type DateError, findDateError } from '@/domain/absenceRules';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import { queueAbsence } from '@/store/membershipWrites';
import { useMembershipStore } from '@/store/useMembershipStore';
import type { AbsencePeriod, AbsenceRequest } from '@/types/absences';
import type { Membership, QueuedAbsence } from '@/types/memberships';

interface AbsenceSender {
  /** Returns why the site would refuse period. */
  findError: (membership: Membership, period: AbsencePeriod) => DateError | null;
  /** Queues request. Pass the id of a refused absence to replace it. */
  sendAbsence: (membership: Membership, request: AbsenceRequest, id?: string) => Promise<void>;
}

function listActivePeriods(
  membership: Membership,
  queuedAbsences: QueuedAbsence[],
): AbsencePeriod[] {
  return [
    ...membership.absences.filter(({ status }) => status === 'pending' || status === 'approved'),
    ...queuedAbsences
      .filter(({ siteId, refusalMessage }) => siteId === membership.siteId && !refusalMessage)
      .map(({ request }) => request),
  ];
}

export function useAbsenceSender(): AbsenceSender {
  const userId = useCurrentUser().id;
  const today = useToday();
  const queuedAbsences = useMembershipStore((state) => state.queuedAbsences);
  return {
    findError: (membership, period) =>
      findDateError(period, listActivePeriods(membership, queuedAbsences), today),
    sendAbsence: ({ siteId }, request, id = randomUUID()) =>
      queueAbsence(userId, { id, siteId, request }),
  };
}
