import { useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/services/clock';

const MS_PER_MINUTE = 60_000;

/** Returns the time in milliseconds, rounded up to a minute so that no countdown overstates. */
export function useMinuteClock(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.ceil(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}
