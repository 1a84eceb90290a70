import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';
import { useTabBarStore } from '@/store/useTabBarStore';

/** While the caller is on screen, hides the tab bar and makes Android's back button call onExit. */
export function useSelectionMode(onExit: () => void): void {
  useFocusEffect(
    useCallback(() => {
      useTabBarStore.setState({ isHidden: true });
      return () => useTabBarStore.setState({ isHidden: false });
    }, []),
  );

  useAndroidBackButton(onExit);
}
