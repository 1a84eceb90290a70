import { router } from 'expo-router';
import { Platform } from 'react-native';

/** Goes back one screen, or opens fallbackPath if a deep link left no history. */
export function navigateBack(fallbackPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

/**
 * Opens a tab from a screen above it or from the other side. A phone closes the screens in between.
 * A browser adds a history entry, because its Back button must return to the current screen.
 */
export function navigateToTab(tabPath: string): void {
  if (Platform.OS === 'web') router.navigate(tabPath);
  else router.dismissTo(tabPath);
}
