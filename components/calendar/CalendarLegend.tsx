import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDay, DayStyle } from '@/components/calendar/calendarDay';
import {
  HolidayMarker,
  NoteMarker,
  RosterMarker,
  TicketMarker,
} from '@/components/calendar/DayMarkers';
import { LegendItem } from '@/components/ui/LegendItem';

interface CalendarLegendProps {
  styles: DayStyle[];
  days: CalendarDay[];
  showsNotes: boolean;
}

/** Explains the styles and markers that days use. A style with no fill has no item. */
export function CalendarLegend({ styles, days, showsNotes }: CalendarLegendProps): ReactNode {
  const usedStyles = styles.filter(
    (style) => style.background !== 'surface' && days.some((day) => day.style === style),
  );
  const rosterMarks = new Set(days.flatMap((day) => day.rosterMark ?? []));
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
      {usedStyles.map(({ label, background }) => (
        <LegendItem key={label} label={label} color={background} />
      ))}
      {days.some((day) => day.holidayName) && (
        <LegendItem label="Holiday" marker={<HolidayMarker color="secondary" />} />
      )}
      {days.some((day) => day.hasTicketExpiry) && (
        <LegendItem label="Ticket due" marker={<TicketMarker />} />
      )}
      {showsNotes && days.some((day) => day.hasNote) && (
        <LegendItem label="Note" marker={<NoteMarker color="secondary" />} />
      )}
      {[...rosterMarks].map((mark) => (
        <LegendItem key={mark.label} label={mark.label} marker={<RosterMarker mark={mark} />} />
      ))}
    </View>
  );
}
