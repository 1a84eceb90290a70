import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { subscribeToNotificationTaps } from '@/services/reminders/localNotifications';

/** Opens the path of a tapped notification, whether local or pushed. */
export function useNotificationTaps(): void {
  // On a cold start, the redirect from / to the opening side would replace a route pushed earlier.
  const isOpening = usePathname() === '/';
  useEffect(() => {
    if (!isOpening) return subscribeToNotificationTaps((path) => router.navigate(path));
  }, [isOpening]);
}
