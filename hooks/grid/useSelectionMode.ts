import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';
import { useHiddenTabBar } from '@/hooks/ui/useHiddenTabBar';

/** While the caller is on screen, hides the tab bar and makes Android's back button call onExit. */
export function useSelectionMode(onExit: () => void): void {
  useHiddenTabBar();
  useAndroidBackButton(onExit);
}
