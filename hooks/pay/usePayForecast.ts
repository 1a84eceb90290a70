import { useMemo } from 'react';

import { countWorkByMonth, forecastPay, type PayForecast } from '@/domain/payForecast';
import { getTaxYearRange } from '@/domain/tax';
import { useBaseDayCodes, useDayCodes } from '@/hooks/calendar/useSchedule';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import type { PayProfile } from '@/types/planner';

export function usePayForecast(profile: PayProfile): PayForecast {
  const { startDate, endDate } = getTaxYearRange(profile.taxYear);
  const dayCodes = useDayCodes(startDate, endDate);
  const baseDayCodes = useBaseDayCodes(startDate, endDate);
  const dayEntries = usePlannerRecords('dayEntry');
  return useMemo(
    () => forecastPay(profile, countWorkByMonth(profile, { dayCodes, baseDayCodes, dayEntries })),
    [profile, dayCodes, baseDayCodes, dayEntries],
  );
}
