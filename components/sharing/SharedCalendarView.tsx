import { type ReactNode, useCallback } from 'react';

import { CalendarCard } from '@/components/calendar/CalendarCard';
import { DAY_STYLES } from '@/components/calendar/calendarDay';
import { CountdownHero } from '@/components/calendar/CountdownHero';
import { HomeCheck } from '@/components/calendar/HomeCheck';
import { getRangeDayCode, getRangeEndDate } from '@/domain/dayCodes';
import { useCalendarView } from '@/hooks/calendar/useCalendarView';
import type { CalendarDate } from '@/types/calendar';
import type { SharedCalendar } from '@/types/sharing';

export function SharedCalendarView({ calendar }: { calendar: SharedCalendar }): ReactNode {
  const dateBounds = { minDate: calendar.startDate, maxDate: getRangeEndDate(calendar) };
  const view = useCalendarView(dateBounds);
  const getDayCode = useCallback(
    (date: CalendarDate) => getRangeDayCode(calendar, date),
    [calendar],
  );
  return (
    <>
      <CountdownHero getDayCode={getDayCode} isShared />
      <CalendarCard view={view} getDay={(date) => ({ style: DAY_STYLES[getDayCode(date)] })} />
      <HomeCheck
        {...dateBounds}
        question="Are they home on…?"
        getDayCode={getDayCode}
        onShowDate={view.showMonth}
      />
    </>
  );
}
