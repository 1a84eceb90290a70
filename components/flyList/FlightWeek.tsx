import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/theme';
import { listWeekDates } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { IconName } from '@/types/icons';
import type { FlyListDay } from '@/types/reports';
import { formatDate } from '@/utils/formatDate';

interface FlightCountProps {
  icon: IconName;
  count?: number;
  color: ColorToken;
}

function FlightCount({ icon, count = 0, color }: FlightCountProps): ReactNode {
  return (
    <View className="min-h-4 flex-row items-center gap-0.5">
      {count > 0 && (
        <>
          <Icon name={icon} size={13} color={color} />
          <AppText variant="micro" weight="semibold" color={color}>
            {count}
          </AppText>
        </>
      )}
    </View>
  );
}

interface FlightWeekProps {
  selectedDate: CalendarDate;
  days: FlyListDay[];
  onSelect: (date: CalendarDate) => void;
}

/** The week of selectedDate, with the flight counts of the dates that are in days. */
export function FlightWeek({ selectedDate, days, onSelect }: FlightWeekProps): ReactNode {
  return (
    <Card role="radiogroup" aria-label="Days of the week" className="flex-row">
      {listWeekDates(selectedDate).map((date) => {
        const day = days.find((candidate) => candidate.date === date);
        const isSelected = date === selectedDate;
        const color = isSelected ? 'on-primary' : 'foreground';
        const dateText = formatDate(date);
        const [weekday, dayOfMonth] = dateText.split(' ');
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              day ? `${dateText}, ${day.flyInCount} in, ${day.flyOutCount} out` : dateText
            }
            className={clsx('flex-1 items-center pb-1.5 pt-2', isSelected && 'bg-primary')}
            onPress={() => onSelect(date)}
          >
            <AppText variant="micro" color={isSelected ? color : 'secondary'}>
              {weekday}
            </AppText>
            <AppText variant="heading" color={color}>
              {dayOfMonth}
            </AppText>
            <FlightCount icon="airplane-landing" count={day?.flyInCount} color={color} />
            <FlightCount icon="airplane-takeoff" count={day?.flyOutCount} color={color} />
          </Touchable>
        );
      })}
    </Card>
  );
}
