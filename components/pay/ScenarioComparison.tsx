import type { ReactNode } from 'react';

import { AmountTable } from '@/components/ui/AmountTable';
import { PAY_AMOUNTS } from '@/constants/pay';
import type { PayForecast } from '@/domain/payForecast';
import { formatDollarDifference, formatWholeDollars } from '@/utils/formatMoney';
import { formatSign } from '@/utils/formatPay';

export function ScenarioComparison({
  base,
  scenario,
}: {
  base: PayForecast;
  scenario: PayForecast;
}): ReactNode {
  const onDayChange = scenario.onDayCount - base.onDayCount;
  const dayRow = {
    label: 'Days on',
    amounts: [
      String(base.onDayCount),
      String(scenario.onDayCount),
      formatSign(onDayChange) + Math.abs(onDayChange),
    ],
  };
  const amountRows = PAY_AMOUNTS.map(({ key, label }) => ({
    label,
    amounts: [
      formatWholeDollars(base.year[key]),
      formatWholeDollars(scenario.year[key]),
      formatDollarDifference(scenario.year[key] - base.year[key]),
    ],
    isEmphasized: key === 'net',
  }));
  return (
    <AmountTable
      label="Now and in this scenario"
      columnLabels={['For the year', 'Now', 'Scenario', 'Change']}
      rows={[dayRow, ...amountRows]}
    />
  );
}
