import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { readMembershipSnapshot } from '@/services/storage/membershipStorage';
import { exchangeMemberships } from '@/services/sync/exchangeMemberships';
import { startSyncScheduler, type SyncScheduler } from '@/services/sync/syncScheduler';
import { isUserSignedIn } from '@/store/useAuthStore';
import { syncPlanner } from '@/store/usePlannerStore';
import type { MembershipSnapshot } from '@/types/memberships';

interface MembershipState extends MembershipSnapshot {
  /** Whether storage has been read. */
  isLoaded: boolean;
  /** Why the last load or sync failed; null after a success. */
  syncError: unknown;
}

/** A copy of the stored snapshot. To change it, write to storage and call reloadMemberships. */
export const useMembershipStore = create<MembershipState>()(() => ({
  isLoaded: false,
  syncError: null,
  memberships: null,
  queuedAbsences: [],
  seenPublishTimes: {},
}));

let currentScheduler: SyncScheduler | null = null;

function listSiteIds(): string[] {
  return useMembershipStore.getState().memberships?.map(({ siteId }) => siteId) ?? [];
}

export async function reloadMemberships(userId: string): Promise<void> {
  const snapshot = await readMembershipSnapshot(userId);
  if (!isUserSignedIn(userId)) return;
  // Unchanged parts keep their identity, so a poll does not recompute the calendar.
  useMembershipStore.setState((state) =>
    replaceEqualDeep(state, { ...state, ...snapshot, isLoaded: true }),
  );
}

async function runMembershipSync(userId: string): Promise<void> {
  const previousSiteIds = listSiteIds();
  await exchangeMemberships(userId, () => {
    if (!isUserSignedIn(userId)) throw new Error(`userId=${userId} is no longer signed in`);
  });
  await reloadMemberships(userId);
  // When a membership ends, the server moves its past days into the planner.
  if (previousSiteIds.some((siteId) => !listSiteIds().includes(siteId))) await syncPlanner();
}

/** Loads the memberships of userId and keeps them in sync. Returns a function that stops it. */
export function openMemberships(userId: string): () => void {
  const scheduler = startSyncScheduler(
    () => runMembershipSync(userId),
    (syncError) => useMembershipStore.setState({ syncError }),
  );
  currentScheduler = scheduler;
  void reloadMemberships(userId)
    .catch((syncError: unknown) => useMembershipStore.setState({ syncError, isLoaded: true }))
    .then(scheduler.requestSync);
  return () => {
    scheduler.stop();
    useMembershipStore.setState(useMembershipStore.getInitialState());
  };
}

/** Syncs now. It never rejects: a failure sets syncError and is retried. */
export async function syncMemberships(): Promise<void> {
  await currentScheduler?.requestSync();
}
