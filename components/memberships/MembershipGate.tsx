import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { openMemberships, useMembershipStore } from '@/store/useMembershipStore';

/** Renders children once the stored memberships are read, so the calendar opens with its roster. */
export function MembershipGate({ children }: { children: ReactNode }): ReactNode {
  const userId = useCurrentUser().id;
  const isLoaded = useMembershipStore((state) => state.isLoaded);

  useEffect(() => openMemberships(userId), [userId]);

  return isLoaded ? children : <View className="flex-1 bg-background" />;
}
