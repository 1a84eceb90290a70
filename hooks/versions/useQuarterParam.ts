import { router, useLocalSearchParams } from 'expo-router';

import { getQuarterStart, isQuarterStart } from '@/domain/quarter';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CalendarDate } from '@/types/calendar';

/** Returns the route's quarter parameter, or the site's current quarter if it has no valid one. */
export function useQuarterParam(): CalendarDate {
  const { quarter } = useLocalSearchParams<{ quarter?: string }>();
  const { today } = useCurrentSite();
  return isQuarterStart(quarter) ? quarter : getQuarterStart(today);
}

export function setQuarterParam(quarterStart: CalendarDate): void {
  router.setParams({ quarter: quarterStart });
}
