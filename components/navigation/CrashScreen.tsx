import type { ReactNode } from 'react';
import type { ErrorBoundaryProps } from 'expo-router';

import { AppTheme } from '@/components/navigation/AppTheme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppTheme>
      <Screen header={<ScreenHeader overline="Flyday" title="Something broke" />}>
        <EmptyState
          icon="alert-octagon-outline"
          title="This screen stopped working"
          message="Everything you saved is still here."
        >
          <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
      </Screen>
    </AppTheme>
  );
}
