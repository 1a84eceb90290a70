import { useEffect, useState } from 'react';

import { usePlannerStore } from '@/store/usePlannerStore';

// An ordinary sync ends sooner, so no banner shifts the screen after each edit.
const OVERDUE_DELAY_MS = 3000;

/** Returns whether mutations have been pending for OVERDUE_DELAY_MS. */
export function useIsSyncOverdue(): boolean {
  const hasPendingMutations = usePlannerStore((state) => state.pendingCount > 0);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!hasPendingMutations) return undefined;
    const timeoutId = setTimeout(() => setIsOverdue(true), OVERDUE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsOverdue(false);
    };
  }, [hasPendingMutations]);

  return hasPendingMutations && isOverdue;
}
