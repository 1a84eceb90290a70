import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { addDays, clampDate } from '@/domain/calendarDate';
import { getYear } from '@/domain/calendarMonth';
import { findLastHomeBreakStart } from '@/domain/ticketWallet';
import { useDayCodes } from '@/hooks/calendar/useSchedule';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

const LOOKBACK_DAY_COUNT = 365;

function describeLastBreak(startDate: CalendarDate | null, today: CalendarDate): string {
  if (!startDate) return 'No break at home before it expires. Ask about renewing on site.';
  if (startDate === today) return 'This is your last break before it expires. Renew it now.';
  const isThisYear = getYear(startDate) === getYear(today);
  return `Your last break to renew starts ${formatDate(startDate, isThisYear ? 'dayMonth' : 'dayMonthYear')}.`;
}

interface RenewalAdviceProps {
  /** On or after today. */
  expiryDate: CalendarDate;
  today: CalendarDate;
}

/** Renders only if the worker's calendar is rostered on expiryDate. */
export function RenewalAdvice({ expiryDate, today }: RenewalAdviceProps): ReactNode {
  const startDate = clampDate(addDays(expiryDate, -LOOKBACK_DAY_COUNT), today, expiryDate);
  const dayCodes = useDayCodes(startDate, expiryDate);
  if (dayCodes.endsWith('-')) return null;

  const breakStartDate = findLastHomeBreakStart(dayCodes, startDate);
  return <Banner icon="home-outline" message={describeLastBreak(breakStartDate, today)} />;
}
