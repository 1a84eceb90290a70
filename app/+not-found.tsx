import type { ReactNode } from 'react';
import { Redirect, router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAuthStore } from '@/store/useAuthStore';

export default function NotFoundRoute(): ReactNode {
  const isSignedIn = useAuthStore((state) => state.session !== null);
  // A signed-out browser has not loaded the protected routes, so their paths also match this one.
  if (!isSignedIn) return <Redirect href="/sign-in" />;
  return (
    <Screen header={<ScreenHeader overline="Flyday" title="Page not found" />}>
      <EmptyState
        icon="map-marker-question-outline"
        title="There's nothing here"
        message="The link may be old or mistyped."
      >
        <Button label="Go to Flyday" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
