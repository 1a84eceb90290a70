import type { ReactNode } from 'react';
import { Stack } from 'expo-router';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UserScope } from '@/components/auth/UserScope';
import { Sidebar } from '@/components/navigation/Sidebar';
import { PlannerGate } from '@/components/sync/PlannerGate';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useAuthStore } from '@/store/useAuthStore';

export default function SignedInLayout(): ReactNode {
  const user = useAuthStore((state) => state.session?.user);
  const isWide = useIsWideLayout();
  if (!user) return null;
  return (
    <UserScope key={user.id} user={user}>
      <PlannerGate>
        <GestureHandlerRootView>
          <View className="flex-1 flex-row">
            {isWide && <Sidebar />}
            <View className="flex-1">
              <Stack screenOptions={{ headerShown: false }} />
            </View>
          </View>
        </GestureHandlerRootView>
      </PlannerGate>
    </UserScope>
  );
}
