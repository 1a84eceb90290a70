import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { useThemeColors } from '@/hooks/ui/useTheme';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns the refreshControl prop of a ScrollView or FlashList. Browsers have no such control. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const colors = useThemeColors();
  // An offline refetch stays pending until signal returns.
  const isOnline = useIsOnline();
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.secondary}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
