import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { addDays, DAYS_PER_WEEK, getDayOfMonth, listWeekDates } from '@/domain/calendarDate';
import { setHabitDone } from '@/store/habitWrites';
import type { CalendarDate } from '@/types/calendar';
import { formatDate, formatDateRange } from '@/utils/formatDate';

const WEEKS_PER_PAGE = 4;

interface HabitHistoryGridProps {
  habitId: string;
  isDoneOn: (date: CalendarDate) => boolean;
  today: CalendarDate;
}

function DayCheckbox({
  habitId,
  isDoneOn,
  today,
  date,
}: HabitHistoryGridProps & { date: CalendarDate }): ReactNode {
  const isDone = isDoneOn(date);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={formatDate(date)}
      disabled={date > today}
      className={clsx(
        'min-h-11 flex-1 items-center justify-center border-2',
        isDone ? 'bg-leave' : 'bg-muted',
        date === today ? 'border-foreground' : 'border-transparent',
      )}
      onPress={() => setHabitDone(habitId, date, !isDone)}
    >
      <AppText variant="caption" weight="semibold" color={isDone ? 'on-accent' : 'secondary'}>
        {getDayOfMonth(date)}
      </AppText>
      {isDone && <Icon name="check-bold" size={14} color="on-accent" />}
    </Touchable>
  );
}

/** Four weeks of checkmarks at a time, in which any past day can be ticked. */
export function HabitHistoryGrid(props: HabitHistoryGridProps): ReactNode {
  const [pagesAgo, setPagesAgo] = useState(0);
  const weeks = Array.from({ length: WEEKS_PER_PAGE }, (_, weekIndex) => {
    const weeksAgo = (pagesAgo + 1) * WEEKS_PER_PAGE - 1 - weekIndex;
    return listWeekDates(addDays(props.today, -weeksAgo * DAYS_PER_WEEK));
  });
  const dates = weeks.flat();
  return (
    <View className="gap-[3px]">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label="Earlier weeks"
          onPress={() => setPagesAgo(pagesAgo + 1)}
        />
        <AppText weight="semibold">{formatDateRange(dates[0], dates[dates.length - 1])}</AppText>
        <IconButton
          icon="chevron-right"
          label="Later weeks"
          disabled={pagesAgo === 0}
          onPress={() => setPagesAgo(pagesAgo - 1)}
        />
      </View>
      <View aria-hidden className="flex-row gap-[3px]">
        {weeks[0].map((date) => (
          <AppText key={date} variant="micro" color="secondary" className="flex-1 text-center">
            {formatDate(date)[0]}
          </AppText>
        ))}
      </View>
      {weeks.map((weekDates) => (
        <View key={weekDates[0]} className="flex-row gap-[3px]">
          {weekDates.map((date) => (
            <DayCheckbox key={date} {...props} date={date} />
          ))}
        </View>
      ))}
    </View>
  );
}
