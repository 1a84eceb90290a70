import type { ReactNode } from 'react';

import { CounterRow } from '@/components/ui/CounterRow';
import { countDayCodes } from '@/domain/dayCodes';
import { useDayCodes } from '@/hooks/calendar/useSchedule';

const DAY_CODES_BY_LABEL = { 'On site': 'DN', Off: 'O', Travel: 'T', Leave: 'L', Sick: 'S' };

export function YearCounters({ year }: { year: number }): ReactNode {
  const dayCodes = useDayCodes(`${year}-01-01`, `${year}-12-31`);
  const counters = Object.entries(DAY_CODES_BY_LABEL).map(([label, countedDayCodes]) => ({
    label,
    value: countDayCodes(dayCodes, countedDayCodes),
  }));
  return <CounterRow counters={counters} />;
}
