import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import { subscribeToClock } from '@/services/clock';
import type { CalendarDate } from '@/types/calendar';

/** Returns the device's date, and updates at midnight. The roster side uses site.today. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
