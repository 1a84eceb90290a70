import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppTheme } from '@/components/navigation/AppTheme';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppReady } from '@/hooks/ui/useAppReady';
import { useThemeColors } from '@/hooks/ui/useTheme';

/** Web only. The splash screen while a browser downloads the signed-in routes. */
export function AppDownloadScreen({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const isReady = useAppReady();
  const colors = useThemeColors();
  return (
    <AppTheme>
      <View role="main" className="flex-1 items-center justify-center gap-6">
        {hasFailed && isReady ? (
          <EmptyState
            icon="cloud-off-outline"
            headingLevel={1}
            title="Flyday didn't finish loading"
            message="You're signed in. Check your signal, then try again."
          >
            <Button label="Try again" icon="refresh" onPress={() => window.location.reload()} />
          </EmptyState>
        ) : (
          <>
            <BrandMark size={72} />
            <ActivityIndicator aria-label="Loading Flyday" color={colors.secondary} />
          </>
        )}
      </View>
    </AppTheme>
  );
}
