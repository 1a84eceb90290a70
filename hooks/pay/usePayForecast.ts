import { useMemo } from 'react';

import { replacesOnDay } from '@/domain/paidLeave';
import { countWorkByMonth, forecastPay, type PayForecast } from '@/domain/payForecast';
import { roundForecast } from '@/domain/payRounding';
import { getTaxYearRange } from '@/domain/tax';
import { useDayCodes, useSchedule } from '@/hooks/calendar/useSchedule';
import { useFollowedMembership } from '@/hooks/memberships/useMemberships';
import type { PayProfile } from '@/types/planner';

/** Returns the forecast rounded to whole dollars. */
export function usePayForecast(profile: PayProfile): PayForecast {
  const { startDate, endDate } = getTaxYearRange(profile.taxYear);
  const dayCodes = useDayCodes(startDate, endDate);
  const schedule = useSchedule();
  const followedMembership = useFollowedMembership();
  return useMemo(() => {
    const workMonths = countWorkByMonth(profile, {
      dayCodes,
      dayEntries: schedule.dayEntries,
      replacesOnDay: (date) => replacesOnDay(schedule, followedMembership, date) ?? false,
    });
    return roundForecast(forecastPay(profile, workMonths));
  }, [profile, dayCodes, schedule, followedMembership]);
}
