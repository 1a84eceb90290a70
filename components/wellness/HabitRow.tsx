import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { addDays, DAYS_PER_WEEK, listDates } from '@/domain/calendarDate';
import { calculateStreak, type TrackedHabit } from '@/domain/habits';
import { setHabitDone } from '@/store/habitWrites';
import type { CalendarDate } from '@/types/calendar';
import { formatHabitSummary } from '@/utils/formatHabit';

interface HabitRowProps extends TrackedHabit {
  today: CalendarDate;
  onOpen: () => void;
}

export function HabitRow({ habitId, habit, isDoneOn, today, onOpen }: HabitRowProps): ReactNode {
  const { name, targetPerWeek } = habit;
  const isDoneToday = isDoneOn(today);
  const recentDates = listDates(addDays(today, 1 - DAYS_PER_WEEK), today);
  return (
    <View className="flex-row items-center pr-3.5">
      <Touchable
        className="min-h-16 flex-1 flex-row items-center gap-2 py-2.5 pl-3.5 pr-2.5"
        onPress={onOpen}
      >
        <View className="flex-1">
          <AppText weight="semibold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatHabitSummary(targetPerWeek, calculateStreak(isDoneOn, targetPerWeek, today))}
          </AppText>
        </View>
        <View className="flex-row gap-0.5">
          {recentDates.map((date) => (
            <View
              key={date}
              className={clsx('h-5 w-2', isDoneOn(date) ? 'bg-leave' : 'bg-muted')}
            />
          ))}
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isDoneToday}
        aria-label={`${name} done today`}
        className={clsx(
          'h-11 w-11 items-center justify-center',
          isDoneToday ? 'bg-leave' : 'border-2 border-secondary',
        )}
        onPress={() => setHabitDone(habitId, today, !isDoneToday)}
      >
        {isDoneToday && <Icon name="check-bold" color="on-accent" />}
      </Touchable>
    </View>
  );
}
