import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { addLeaveGuard } from '@/store/leaveGuard';

/** Asks before the browser leaves the caller's screen while hasUnsavedChanges is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const isGuarded = useIsFocused() && hasUnsavedChanges;
  const pathname = usePathname();
  useEffect(() => {
    if (isGuarded) return addLeaveGuard(pathname);
  }, [isGuarded, pathname]);
}
