import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import type { Tone } from '@/constants/theme';
import { findNextHolidayDate } from '@/domain/holidays';
import { getSwingStatus } from '@/domain/swingStatus';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate, DayCode } from '@/types/calendar';
import { describeCountdown } from '@/utils/describeCountdown';
import { formatDate } from '@/utils/formatDate';

const SHORTCUTS = [
  { label: 'Christmas', holidayName: 'Christmas Day', icon: 'pine-tree' },
  { label: 'Easter', holidayName: 'Easter Sunday', icon: 'egg-easter' },
] as const;

const ANSWERS: Record<DayCode, { title: string; badgeLabel: string; tone: Tone }> = {
  D: { title: 'No, on days', badgeLabel: 'On site', tone: 'warning' },
  N: { title: 'No, on nights', badgeLabel: 'On site', tone: 'warning' },
  O: { title: 'Yes, home', badgeLabel: 'Home', tone: 'success' },
  L: { title: 'Yes, on leave', badgeLabel: 'Home', tone: 'success' },
  T: { title: 'Part of the day', badgeLabel: 'Travel', tone: 'neutral' },
  S: { title: 'Off sick', badgeLabel: 'Sick', tone: 'neutral' },
  '-': { title: 'Nothing rostered', badgeLabel: 'Not rostered', tone: 'neutral' },
};

interface HomeCheckProps {
  question: string;
  getDayCode: (date: CalendarDate) => DayCode;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onShowDate: (date: CalendarDate) => void;
}

function HomeAnswer({
  date,
  getDayCode,
}: Pick<HomeCheckProps, 'getDayCode'> & { date: CalendarDate }): ReactNode {
  const status = getSwingStatus(getDayCode, date);
  const { overline, event } = describeCountdown(status);
  return (
    <HeroPanel
      overline={overline}
      title={ANSWERS[status.dayCode].title}
      caption={event ? `${event.name} ${formatDate(event.date)}` : undefined}
      trailing={<Icon name={DAY_CODE_STYLES[status.dayCode].icon} size={40} color="accent" />}
    />
  );
}

function HomeCheckSheet({
  question,
  getDayCode,
  onShowDate,
  onClose,
  ...dateBounds
}: HomeCheckProps & { onClose: () => void }): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(today);

  function showDate(): void {
    onShowDate(date);
    onClose();
  }

  return (
    <Sheet
      title={question}
      onClose={onClose}
      footer={<Button label="Show on calendar" onPress={showDate} />}
    >
      <DateField {...dateBounds} label="Date" value={date} onChange={setDate} />
      <HomeAnswer date={date} getDayCode={getDayCode} />
      <ListCard>
        {SHORTCUTS.map(({ label, holidayName, icon }) => {
          const holidayDate = findNextHolidayDate(holidayName, today);
          if (!holidayDate) return null;
          const { badgeLabel, tone } = ANSWERS[getDayCode(holidayDate)];
          return (
            <ListRow
              key={label}
              icon={icon}
              title={label}
              subtitle={formatDate(holidayDate, 'weekdayDayMonthYear')}
              trailing={<Badge label={badgeLabel} tone={tone} />}
              onPress={() => setDate(holidayDate)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

/** A row that opens a sheet answering whether the worker is home on a date. */
export function HomeCheck(props: HomeCheckProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="home-search-outline"
          title={props.question}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <HomeCheckSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
