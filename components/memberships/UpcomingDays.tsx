import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { addDays } from '@/domain/calendarDate';
import { type DayCodeRange, getRangeDayCode } from '@/domain/dayCodes';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/formatDate';

const DAY_COUNT = 7;

/** The site's roster for a week from today, which shows whether or not the user follows it. */
export function UpcomingDays({ roster }: { roster: DayCodeRange }): ReactNode {
  const today = useToday();
  const dates = Array.from({ length: DAY_COUNT }, (_, dayIndex) => addDays(today, dayIndex));
  return (
    <View className="flex-row px-1.5 py-3">
      {dates.map((date) => {
        const dayCode = getRangeDayCode(roster, date);
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date)}, ${DAY_CODE_STYLES[dayCode].label}`}
            className="flex-1 items-center gap-1"
          >
            <AppText
              variant="micro"
              weight={date === today ? 'bold' : 'regular'}
              color={date === today ? 'foreground' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {date === today ? 'Today' : formatDate(date, 'weekday')}
            </AppText>
            <DayCodeTile dayCode={dayCode} />
          </View>
        );
      })}
    </View>
  );
}
