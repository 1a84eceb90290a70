import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { LegendItem } from '@/components/ui/LegendItem';
import type { PayMonth } from '@/domain/payForecast';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { formatDate } from '@/utils/formatDate';
import { formatCompactDollars } from '@/utils/formatMoney';

const SERIES = [
  { key: 'net', label: 'Take-home', color: 'night' },
  { key: 'tax', label: 'Tax', color: 'accent' },
  { key: 'superannuation', label: 'Super', color: 'travel' },
] as const;

interface PayChartProps {
  months: PayMonth[];
  monthIndex: number | null;
  onSelectMonth: (monthIndex: number | null) => void;
}

export function PayChart({ months, monthIndex, onSelectMonth }: PayChartProps): ReactNode {
  const isWide = useIsWideLayout();
  const bars = months.map((month) => ({
    label: formatDate(month.startDate, 'month').slice(0, isWide ? 3 : 1),
    values: SERIES.map(({ key }) => month[key] / 100),
  }));
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-2.5 px-3.5 pt-3">
        <AppText role="heading" aria-level={2} weight="bold" className="grow">
          By month
        </AppText>
        {SERIES.map(({ key, label, color }) => (
          <LegendItem key={key} label={label} color={color} />
        ))}
      </View>
      <BarChart
        description="Take-home, tax and super by month. The table below has the figures."
        bars={bars}
        seriesColors={SERIES.map(({ color }) => color)}
        formatAxisValue={formatCompactDollars}
        maxValue={
          Math.max(...months.map(({ gross, superannuation }) => gross + superannuation)) / 100
        }
        height={isWide ? 240 : 164}
        selectedIndex={monthIndex}
        onSelectBar={(barIndex) => onSelectMonth(barIndex === monthIndex ? null : barIndex)}
      />
    </Card>
  );
}
