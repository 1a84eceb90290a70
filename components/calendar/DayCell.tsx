import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDay } from '@/components/calendar/calendarDay';
import {
  HolidayMarker,
  NoteMarker,
  RosterMarker,
  TicketMarker,
} from '@/components/calendar/DayMarkers';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getDayOfMonth } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface DayCellProps extends CalendarDay {
  date: CalendarDate;
  isToday: boolean;
  onPress?: (date: CalendarDate) => void;
}

export function DayCell({
  date,
  style,
  holidayName,
  hasTicketExpiry,
  hasNote,
  rosterMark,
  isToday,
  onPress,
}: DayCellProps): ReactNode {
  const { background, foreground, symbol, icon } = style;
  const label = [
    formatDate(date, 'weekdayDayFullMonth'),
    style.label,
    isToday && 'today',
    holidayName,
    hasTicketExpiry && 'ticket expires',
    hasNote && 'has a note',
    rosterMark?.label.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
  const className = `min-h-12 items-center justify-center self-stretch py-1 lg:min-h-20 bg-${background}`;
  const content = (
    <>
      <AppText weight="semibold" color={foreground} maxFontSizeMultiplier={1.4}>
        {getDayOfMonth(date)}
      </AppText>
      <View className="min-h-[14px]">
        {icon && <Icon name={icon} size={14} color={foreground} />}
        {symbol ? (
          <AppText variant="micro" weight="semibold" color={foreground}>
            {symbol}
          </AppText>
        ) : null}
      </View>
      {isToday && (
        <View className="absolute inset-0 border-2 border-foreground">
          <View className="flex-1 border-2 border-surface" />
        </View>
      )}
      {holidayName ? (
        <View className="absolute right-[3px] top-[3px]">
          <HolidayMarker color={foreground} />
        </View>
      ) : null}
      {rosterMark && (
        <View className="absolute left-0 top-0">
          <RosterMarker mark={rosterMark} />
        </View>
      )}
      {hasNote && (
        <View className="absolute bottom-1.5 left-1">
          <NoteMarker color={foreground} />
        </View>
      )}
      {hasTicketExpiry && (
        <View className="absolute bottom-1.5 right-1">
          <TicketMarker />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} className={className} onPress={() => onPress(date)}>
      {content}
    </Touchable>
  );
}
