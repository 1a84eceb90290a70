import { focusManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { refreshSiteQueries } from '@/services/api/siteQueries';
import { subscribeToSite } from '@/services/realtime';
import { useAuthStore } from '@/store/useAuthStore';

export const IsSocketConnectedContext = createContext(false);

/** Returns whether the current site's changes arrive live, and not by polling. */
export function useIsSocketConnected(): boolean {
  return use(IsSocketConnectedContext);
}

/** Keeps the queries of siteId current, and returns whether its socket is connected. */
export function useSiteRealtime(siteId: string): boolean {
  const token = useAuthStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!token || !isOnline) return;
    const unsubscribe = subscribeToSite({
      token,
      siteId,
      onEvent: refreshSiteQueries,
      onConnectionChange: (isNowConnected) => {
        setIsConnected(isNowConnected);
        // Events are missed before a connection, and the server disconnects when access changes.
        refreshSiteQueries();
      },
      onPoll: () => {
        if (focusManager.isFocused()) refreshSiteQueries();
      },
    });
    return () => {
      unsubscribe();
      setIsConnected(false);
    };
  }, [token, siteId, isOnline]);

  return isConnected;
}
