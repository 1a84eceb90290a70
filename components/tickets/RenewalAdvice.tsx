import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { findLastHomeBreakStart } from '@/domain/ticketWallet';
import { useDayCodes } from '@/hooks/calendar/useSchedule';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

function describeLastBreak(startDate: CalendarDate | null, today: CalendarDate): string {
  if (!startDate) return 'No break at home before it expires. Ask about renewing on site.';
  if (startDate === today) return 'This is your last break before it expires. Renew it now.';
  const isThisYear = startDate.slice(0, 4) === today.slice(0, 4);
  return `Your last break to renew starts ${formatDate(startDate, isThisYear ? 'dayMonth' : 'dayMonthYear')}.`;
}

interface RenewalAdviceProps {
  /** On or after today. */
  expiryDate: CalendarDate;
  today: CalendarDate;
}

export function RenewalAdvice({ expiryDate, today }: RenewalAdviceProps): ReactNode {
  const breakStartDate = findLastHomeBreakStart(useDayCodes(today, expiryDate), today);
  return <Banner icon="home-outline" message={describeLastBreak(breakStartDate, today)} />;
}
