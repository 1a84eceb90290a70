import { memo, type ReactNode, useCallback, useState } from 'react';

import { CalendarCard } from '@/components/calendar/CalendarCard';
import {
  type CalendarDay,
  DAY_STYLES,
  ROSTER_MARKS,
  type RosterMark,
} from '@/components/calendar/calendarDay';
import { CountdownHero } from '@/components/calendar/CountdownHero';
import { DayEditSheet } from '@/components/calendar/DayEditSheet';
import { HomeCheck } from '@/components/calendar/HomeCheck';
import { MonthAgenda } from '@/components/calendar/MonthAgenda';
import { YearCounters } from '@/components/calendar/YearCounters';
import { SiteNotices } from '@/components/memberships/SiteNotices';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { Column, Columns } from '@/components/ui/Columns';
import { getYear } from '@/domain/calendarMonth';
import { resolveDayCode } from '@/domain/schedule';
import { differsFromRoster } from '@/domain/siteRoster';
import { useCalendarView } from '@/hooks/calendar/useCalendarView';
import { useDayEvents } from '@/hooks/calendar/useDayEvents';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { useFollowedMembership, useUnseenChanges } from '@/hooks/memberships/useMemberships';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface CalendarContentProps {
  initialDate?: CalendarDate;
  onPressDay: (date: CalendarDate) => void;
}

/** Memoized, so that opening or closing the day sheet does not render the calendar again. */
const CalendarContent = memo(function CalendarContent({
  initialDate,
  onPressDay,
}: CalendarContentProps): ReactNode {
  const today = useToday();
  const isWide = useIsWideLayout();
  const schedule = useSchedule();
  const getDayEvents = useDayEvents();
  const rosterChanges = useUnseenChanges(useFollowedMembership());
  const view = useCalendarView({ initialDate });
  const getDayCode = useCallback(
    (date: CalendarDate) => resolveDayCode(schedule, date),
    [schedule],
  );

  function findRosterMark(date: CalendarDate): RosterMark | undefined {
    if (differsFromRoster(schedule, date)) return ROSTER_MARKS.differs;
    return rosterChanges.some((change) => change.date === date) ? ROSTER_MARKS.changed : undefined;
  }

  function getDay(date: CalendarDate): CalendarDay {
    const { holidayName, expiringTickets, entry } = getDayEvents(date);
    return {
      style: DAY_STYLES[getDayCode(date)],
      holidayName,
      hasTicketExpiry: expiringTickets.length > 0,
      hasNote: Boolean(entry?.note),
      rosterMark: view.mode === 'month' ? findRosterMark(date) : undefined,
    };
  }

  return (
    <PlannerScreen overline={formatDate(today, 'weekdayDayFullMonth')} title="Calendar" hasColumns>
      <Columns>
        <Column flex={1.6}>
          <SiteNotices />
          {view.mode === 'month' ? (
            <CountdownHero getDayCode={getDayCode} />
          ) : (
            <YearCounters year={getYear(view.monthStartDate)} />
          )}
          <CalendarCard view={view} getDay={getDay} onPressDay={onPressDay} />
        </Column>
        <Column>
          <HomeCheck
            question="Am I home on…?"
            getDayCode={getDayCode}
            onShowDate={view.showMonth}
          />
          {(view.mode === 'month' || isWide) && (
            <MonthAgenda
              monthStartDate={view.monthStartDate}
              getDayCode={getDayCode}
              onPressDay={onPressDay}
            />
          )}
        </Column>
      </Columns>
    </PlannerScreen>
  );
});

export function CalendarScreen({ initialDate }: { initialDate?: CalendarDate }): ReactNode {
  const [editedDate, setEditedDate] = useState<CalendarDate | null>(null);
  return (
    <>
      <CalendarContent initialDate={initialDate} onPressDay={setEditedDate} />
      {editedDate && <DayEditSheet date={editedDate} onClose={() => setEditedDate(null)} />}
    </>
  );
}
