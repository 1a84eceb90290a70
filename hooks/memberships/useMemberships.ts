import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';

import { listUnseenChanges } from '@/domain/siteRoster';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { syncMemberships, useMembershipStore } from '@/store/useMembershipStore';
import type { Membership, OwnRosterChange } from '@/types/memberships';

/** Returns null until this device has fetched the memberships once. */
export function useMemberships(): Membership[] | null {
  return useMembershipStore((state) => state.memberships);
}

export function useFollowedMembership(): Membership | undefined {
  const { followedSiteId } = usePreferences();
  return useMembershipStore((state) =>
    state.memberships?.find(({ siteId }) => siteId === followedSiteId),
  );
}

/** Returns the followed membership, or else the first. */
export function usePrimaryMembership(): Membership | undefined {
  const memberships = useMemberships();
  return useFollowedMembership() ?? memberships?.at(0);
}

export function useUnseenChanges(membership: Membership | undefined): OwnRosterChange[] {
  const seenPublishTimes = useMembershipStore((state) => state.seenPublishTimes);
  return useMemo(
    () =>
      membership
        ? listUnseenChanges(membership.rosterChanges, seenPublishTimes[membership.siteId])
        : [],
    [membership, seenPublishTimes],
  );
}

function startMembershipSync(): void {
  void syncMemberships();
}

export function useMembershipSyncOnFocus(): void {
  useFocusEffect(startMembershipSync);
}
