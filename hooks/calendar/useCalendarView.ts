import { useCallback, useState } from 'react';

import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { clampDate } from '@/domain/calendarDate';
import { getMonthStartDate } from '@/domain/calendarMonth';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';

type CalendarMode = 'month' | 'year';

const MONTHS_PER_PAGE = { month: 1, year: 12 };

export interface CalendarView {
  mode: CalendarMode;
  monthStartDate: CalendarDate;
  showsToday: boolean;
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  setMode: (mode: CalendarMode) => void;
  /** Moves by step months, or by step years in year mode. */
  movePage: (step: number) => void;
  showMonth: (date: CalendarDate) => void;
  showToday: () => void;
}

interface CalendarViewOptions {
  initialDate?: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function useCalendarView({
  initialDate,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
}: CalendarViewOptions = {}): CalendarView {
  const today = useToday();
  const [mode, setMode] = useState<CalendarMode>('month');
  // While it is undefined the view follows today, also into a new month.
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const monthStartDate = getMonthStartDate(clampDate(selectedDate ?? today, minDate, maxDate));
  const pagePrefix = monthStartDate.slice(0, mode === 'year' ? 'YYYY'.length : 'YYYY-MM'.length);

  const movePage = useCallback(
    (step: number) =>
      setSelectedDate((date = today) =>
        getMonthStartDate(clampDate(date, minDate, maxDate), step * MONTHS_PER_PAGE[mode]),
      ),
    [today, minDate, maxDate, mode],
  );

  function showMonth(date: CalendarDate): void {
    setSelectedDate(date);
    setMode('month');
  }

  return {
    mode,
    monthStartDate,
    showsToday: today.startsWith(pagePrefix),
    hasPreviousPage: !minDate.startsWith(pagePrefix),
    hasNextPage: !maxDate.startsWith(pagePrefix),
    setMode,
    movePage,
    showMonth,
    showToday: () => setSelectedDate(undefined),
  };
}
