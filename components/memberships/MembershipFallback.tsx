import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryContent';
import { useIsOnline } from '@/hooks/useIsOnline';
import { syncMemberships, useMembershipStore } from '@/store/useMembershipStore';

/** The offline, error or loading state of a device that has never fetched the memberships. */
export function MembershipFallback(): ReactNode {
  const isOnline = useIsOnline();
  const error = useMembershipStore((state) => state.syncError);
  return (
    <QueryFallback
      query={{ isPaused: !isOnline, isError: error !== null, error, refetch: syncMemberships }}
    />
  );
}
