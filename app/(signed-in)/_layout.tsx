import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UserScope } from '@/components/auth/UserScope';
import { MembershipGate } from '@/components/memberships/MembershipGate';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { Sidebar } from '@/components/navigation/Sidebar';
import { PlannerGate } from '@/components/sync/PlannerGate';
import { TicketServices } from '@/components/tickets/TicketServices';
import { HasSidebarContext } from '@/components/ui/Screen';
import { useProfileRefresh } from '@/hooks/auth/useProfile';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useSiteCacheEviction } from '@/hooks/sites/useSiteCacheEviction';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useAuthStore } from '@/store/useAuthStore';

/** Runs the hooks that every signed-in screen needs, without re-rendering the navigator. */
function AccountServices(): null {
  useProfileRefresh();
  usePushRegistration();
  useSiteCacheEviction();
  return null;
}

export default function SignedInLayout(): ReactNode {
  const user = useAuthStore((state) => state.session?.user);
  const isWide = useIsWideLayout();
  if (!user) return null;
  const hasSidebar = isWide && user.displayName !== '';
  return (
    <UserScope key={user.id} user={user}>
      <MembershipGate>
        <PlannerGate>
          <GestureHandlerRootView>
            <View className="flex-1 flex-row">
              {hasSidebar && <Sidebar />}
              <View className="flex-1">
                <HasSidebarContext value={hasSidebar}>
                  <ScreenStack />
                </HasSidebarContext>
              </View>
            </View>
          </GestureHandlerRootView>
          <AccountServices />
          <TicketServices />
        </PlannerGate>
      </MembershipGate>
    </UserScope>
  );
}
