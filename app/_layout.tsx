import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { DeletedAccountCleanup } from '@/components/auth/DeletedAccountCleanup';
import { AppTheme } from '@/components/navigation/AppTheme';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';
import { useAppReady } from '@/hooks/ui/useAppReady';
import { queryClient } from '@/services/api/queryClient';
import { startConnectivityMonitor } from '@/services/connectivity';
import { useAuthStore } from '@/store/useAuthStore';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useAppReady();
  const isSignedIn = useAuthStore((state) => state.session !== null);

  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppTheme>
        <Stack screenOptions={STACK_SCREEN_OPTIONS}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="create-account" />
            <Stack.Screen name="code" />
          </Stack.Protected>
        </Stack>
        <OverlayHost hostId="root" toastPosition="bottom" />
      </AppTheme>
      <DeletedAccountCleanup />
    </QueryClientProvider>
  );
}
