import { createContext, memo, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import type { CalendarDayGetter } from '@/components/calendar/calendarDay';
import { DayCell } from '@/components/calendar/DayCell';
import { AppText } from '@/components/ui/AppText';
import { WEEKDAY_NAMES } from '@/constants/weekdays';
import { useHorizontalSwipe } from '@/hooks/calendar/useHorizontalSwipe';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface DaySource {
  getDay: CalendarDayGetter;
  onPressDay?: (date: CalendarDate) => void;
}

// Calendar passes no custom props to its dayComponent.
const DaySourceContext = createContext<(DaySource & { today: CalendarDate }) | null>(null);
const MemoizedCalendar = memo(Calendar);
const MemoizedDayCell = memo(DayCell);

function MonthDay({ date }: { date?: DateData }): ReactNode {
  const source = use(DaySourceContext);
  if (!source || !date) return null;
  return (
    <MemoizedDayCell
      {...source.getDay(date.dateString)}
      date={date.dateString}
      isToday={date.dateString === source.today}
      onPress={source.onPressDay}
    />
  );
}

function WeekdayHeader(): ReactNode {
  return (
    <View aria-hidden className="flex-row pb-0.5">
      {WEEKDAY_NAMES.map((name) => (
        <AppText key={name} variant="micro" color="secondary" className="flex-1 text-center">
          {name[0]}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps extends DaySource {
  monthStartDate: CalendarDate;
  onSwipe: (step: number) => void;
}

export function MonthGrid({ monthStartDate, onSwipe, ...daySource }: MonthGridProps): ReactNode {
  const today = useToday();
  // Calendar's enableSwipeMonths works only with its own header, and also captures vertical drags.
  const swipeHandlers = useHorizontalSwipe(onSwipe);
  return (
    <View {...swipeHandlers} className="web:touch-pan-y web:select-none">
      <DaySourceContext value={{ ...daySource, today }}>
        <MemoizedCalendar
          initialDate={monthStartDate}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={MonthDay}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </DaySourceContext>
    </View>
  );
}
