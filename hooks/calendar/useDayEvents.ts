import { useMemo } from 'react';

import { getHolidayName } from '@/domain/holidays';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { usePreferences } from '@/hooks/planner/usePreferences';
import type { CalendarDate } from '@/types/calendar';
import type { DayEntry } from '@/types/planner';

export interface DayEvents {
  holidayName: string | undefined;
  expiringTickets: { key: string; name: string }[];
  entry: DayEntry | undefined;
}

/** Returns a lookup of what the worker's calendar marks on a date. */
export function useDayEvents(): (date: CalendarDate) => DayEvents {
  const { holidayRegion } = usePreferences();
  const ticketsByKey = usePlannerRecords('ticket');
  const dayEntries = usePlannerRecords('dayEntry');
  return useMemo(() => {
    const tickets = Array.from(ticketsByKey, ([key, ticket]) => ({ key, ...ticket }));
    return (date) => ({
      holidayName: getHolidayName(holidayRegion, date),
      expiringTickets: tickets.filter((ticket) => ticket.expiryDate === date),
      entry: dayEntries.get(date),
    });
  }, [holidayRegion, ticketsByKey, dayEntries]);
}
