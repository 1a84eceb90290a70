import type { ReactNode } from 'react';

import { AmountTable } from '@/components/ui/AmountTable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PAY_AMOUNTS } from '@/constants/pay';
import type { PayAmounts, PayForecast } from '@/domain/payForecast';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { formatDate } from '@/utils/formatDate';
import { formatWholeDollars } from '@/utils/formatMoney';

const TITLE = 'Month by month, in dollars';

/** Five columns fit a small phone only without their dollar signs. */
function formatAmounts(amounts: PayAmounts): string[] {
  return PAY_AMOUNTS.map(({ key }) => formatWholeDollars(amounts[key]).replace('$', ''));
}

export function PayTable({ forecast }: { forecast: PayForecast }): ReactNode {
  const isWide = useIsWideLayout();
  const monthRows = forecast.months.map((month) => ({
    label: formatDate(month.startDate, 'month'),
    amounts: formatAmounts(month),
  }));
  return (
    <>
      <SectionHeader title={TITLE} />
      <AmountTable
        label={TITLE}
        columnLabels={['Month', ...PAY_AMOUNTS.map(({ label }) => label)]}
        rows={[
          ...monthRows,
          { label: 'Year', amounts: formatAmounts(forecast.year), isEmphasized: true },
        ]}
        isDense={!isWide}
      />
    </>
  );
}
