import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { endSession } from '@/store/useAuthStore';
import { closePlanner, openPlanner, reloadPlanner, usePlannerStore } from '@/store/usePlannerStore';

function FirstSyncScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const isLoaded = usePlannerStore((state) => state.loadedUserId !== null);
  const error = usePlannerStore((state) => state.syncError);
  if (!isLoaded && error === null) return <View className="flex-1 bg-background" />;
  return (
    <Screen
      header={<ScreenHeader overline="One moment" title="Getting your planner" />}
      footer={<Button label="Use another account" variant="secondary" onPress={endSession} />}
    >
      <QueryFallback
        query={{
          isPaused: isLoaded && !isOnline,
          isError: error !== null,
          error,
          refetch: onRetry,
        }}
      />
    </Screen>
  );
}

/** Opens the user's planner, and renders children once this device holds all of its records. */
export function PlannerGate({ children }: { children: ReactNode }): ReactNode {
  const userId = useCurrentUser().id;
  const isReady = usePlannerStore((state) => state.loadedUserId === userId && state.hasPulled);

  useEffect(() => {
    openPlanner(userId);
    return () => void closePlanner();
  }, [userId]);

  // Only a browser has other tabs that write to the same storage.
  useEffect(() => (Platform.OS === 'web' ? focusManager.subscribe(reloadPlanner) : undefined), []);

  return isReady ? children : <FirstSyncScreen onRetry={() => openPlanner(userId)} />;
}
