import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useTabBarStore } from '@/store/useTabBarStore';

/** Hides the tab bar while the caller is mounted and its screen is focused. */
export function useHiddenTabBar(): void {
  useFocusEffect(
    useCallback(() => {
      useTabBarStore.setState({ isHidden: true });
      return () => useTabBarStore.setState({ isHidden: false });
    }, []),
  );
}
