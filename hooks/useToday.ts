import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';

const CLOCK_CHECK_INTERVAL_MS = 60_000;

export function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

/** Returns the device's date, and updates at midnight. The roster side uses site.today. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
