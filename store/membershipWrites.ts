import { ABSENCE_KIND_LABELS } from '@/constants/absences';
import {
  deleteQueuedAbsence,
  writeQueuedAbsence,
  writeSeenPublishTimes,
} from '@/services/storage/membershipStorage';
import { isUserSignedIn } from '@/store/useAuthStore';
import { reloadMemberships, syncMemberships, useMembershipStore } from '@/store/useMembershipStore';
import { showToast } from '@/store/useOverlayStore';
import type { Membership, QueuedAbsence } from '@/types/memberships';

type NewAbsence = Omit<QueuedAbsence, 'refusalMessage'>;

function showSendResult({ id, request }: NewAbsence): void {
  const label = ABSENCE_KIND_LABELS[request.kind];
  const queued = useMembershipStore.getState().queuedAbsences.find((absence) => absence.id === id);
  if (!queued) showToast({ message: `${label} sent` });
  else if (queued.refusalMessage) showToast({ message: queued.refusalMessage, isError: true });
  else showToast({ message: `${label} saved. It sends when you have signal.` });
}

/** Resolves once absence is durable on this device. A toast reports the first attempt to send. */
export async function queueAbsence(userId: string, absence: NewAbsence): Promise<void> {
  await writeQueuedAbsence(userId, { ...absence, refusalMessage: null });
  await reloadMemberships(userId);
  void syncMemberships().then(() => {
    if (isUserSignedIn(userId)) showSendResult(absence);
  });
}

export async function discardQueuedAbsence(userId: string, absenceId: string): Promise<void> {
  await deleteQueuedAbsence(userId, absenceId);
  await reloadMemberships(userId);
}

export async function dismissRosterChanges(
  userId: string,
  { siteId, rosterChanges }: Membership,
): Promise<void> {
  const latestChange = rosterChanges.at(-1);
  if (!latestChange) return;
  const { seenPublishTimes } = useMembershipStore.getState();
  await writeSeenPublishTimes(userId, { ...seenPublishTimes, [siteId]: latestChange.publishedAt });
  await reloadMemberships(userId);
}
