import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { openMemberships, useMembershipStore } from '@/store/useMembershipStore';

/** Renders children once the stored memberships are read, so the calendar opens with its roster. */
export function MembershipGate({ children }: { children: ReactNode }): ReactNode {
  const userId = useCurrentUser().id;
  // The browser's Back after a reload remounts this gate while the store is still loaded. Children
  // mounted from that stale value would unmount on the store's reset and lose their route.
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => useMembershipStore.subscribe((state) => setIsLoaded(state.isLoaded)), []);
  useEffect(() => openMemberships(userId), [userId]);

  return isLoaded ? children : <View className="flex-1 bg-background" />;
}
