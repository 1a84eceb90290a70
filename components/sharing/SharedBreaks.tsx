import type { ReactNode } from 'react';

import { CalendarCard } from '@/components/calendar/CalendarCard';
import type { CalendarDay, DayStyle } from '@/components/calendar/calendarDay';
import { DayCounter } from '@/components/calendar/DayCounter';
import { Badge } from '@/components/ui/Badge';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { addDays, countDaysBetween } from '@/domain/calendarDate';
import { getRangeDayCode, getRangeEndDate, isHomeDay } from '@/domain/dayCodes';
import { getHolidayName, listHolidayNames } from '@/domain/holidays';
import { findSharedBreaks, type SharedBreak } from '@/domain/homeTogether';
import { resolveDayCode } from '@/domain/schedule';
import { useCalendarView } from '@/hooks/calendar/useCalendarView';
import { useDayCodes, useSchedule } from '@/hooks/calendar/useSchedule';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';
import type { SharedCalendar } from '@/types/sharing';
import { formatCount } from '@/utils/formatCount';
import { formatDate, formatDateRange } from '@/utils/formatDate';

const SEARCH_DAY_COUNT = 365;

const HOME_STYLES = {
  both: { label: 'Both home', background: 'leave', foreground: 'on-accent', icon: 'home-heart' },
  own: { label: 'Only you home', background: 'travel', foreground: 'on-accent', symbol: 'You' },
  partner: { label: 'Only them home', background: 'night', foreground: 'on-hero', symbol: 'Them' },
  neither: { label: 'Neither home', background: 'muted', foreground: 'secondary' },
} satisfies Record<string, DayStyle>;

function NextBreakHero({
  sharedBreaks,
  today,
}: {
  sharedBreaks: SharedBreak[];
  today: CalendarDate;
}): ReactNode {
  const nextBreak = sharedBreaks.at(0);
  if (!nextBreak) {
    return (
      <HeroPanel
        overline="Next 12 months"
        title="No days together"
        caption="Your breaks don't overlap. Some leave would change that."
      />
    );
  }
  const totalDayCount = sharedBreaks.reduce((total, { dayCount }) => total + dayCount, 0);
  const caption = `${formatCount(totalDayCount, 'day')} together in the next 12 months`;
  if (nextBreak.startDate === today) {
    return (
      <HeroPanel
        overline="Both home now"
        title={`Until ${formatDate(nextBreak.endDate)}`}
        caption={caption}
      />
    );
  }
  return (
    <HeroPanel
      overline="Next home together"
      title={formatDate(nextBreak.startDate, 'weekdayDayFullMonth')}
      caption={caption}
      trailing={<DayCounter dayCount={countDaysBetween(today, nextBreak.startDate)} />}
    />
  );
}

export function SharedBreaks({ partnerCalendar }: { partnerCalendar: SharedCalendar }): ReactNode {
  const today = useToday();
  const schedule = useSchedule();
  const { holidayRegion } = usePreferences();
  const view = useCalendarView({
    minDate: partnerCalendar.startDate,
    maxDate: getRangeEndDate(partnerCalendar),
  });
  const dayCodes = useDayCodes(today, addDays(today, SEARCH_DAY_COUNT - 1));
  const sharedBreaks = findSharedBreaks({ startDate: today, dayCodes }, partnerCalendar);

  function getDayStyle(date: CalendarDate): DayStyle {
    const isPartnerHome = isHomeDay(getRangeDayCode(partnerCalendar, date));
    if (isHomeDay(resolveDayCode(schedule, date)))
      return isPartnerHome ? HOME_STYLES.both : HOME_STYLES.own;
    return isPartnerHome ? HOME_STYLES.partner : HOME_STYLES.neither;
  }

  function getDay(date: CalendarDate): CalendarDay {
    return { style: getDayStyle(date), holidayName: getHolidayName(holidayRegion, date) };
  }

  return (
    <>
      <NextBreakHero sharedBreaks={sharedBreaks} today={today} />
      <CalendarCard view={view} getDay={getDay} dayStyles={HOME_STYLES} />
      {sharedBreaks.length > 0 && (
        <>
          <SectionHeader title="Next 12 months" />
          <ListCard>
            {sharedBreaks.map(({ startDate, endDate, dayCount }) => (
              <ListRow
                key={startDate}
                title={formatDateRange(startDate, endDate)}
                subtitle={listHolidayNames(holidayRegion, startDate, endDate).join(', ')}
                trailing={<Badge label={formatCount(dayCount, 'day')} tone="success" />}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
