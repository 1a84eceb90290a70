import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { LegendItem } from '@/components/ui/LegendItem';
import { ListRow } from '@/components/ui/ListRow';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { addDays } from '@/domain/calendarDate';
import { MAX_BLOCK_DAYS } from '@/domain/pattern';
import { calculateSwingTrend, type SwingDayAverage, type SwingMeasure } from '@/domain/wellbeing';
import { useDayCodes } from '@/hooks/calendar/useSchedule';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import type { CalendarDate } from '@/types/calendar';

// Holds three swings of the longest pattern, 60 on and 60 off.
const LOOKBACK_DAY_COUNT = 400;
const MAX_FATIGUE = 5;
const MEASURE_OPTIONS: Option<SwingMeasure>[] = [
  { value: 'fatigue', label: 'Fatigue' },
  { value: 'sleepHours', label: 'Sleep' },
];

function describeAverages(days: SwingDayAverage[]): string {
  return days
    .flatMap(({ average }, dayIndex) =>
      average === null ? [] : `day ${dayIndex + 1}, ${average.toFixed(1)}`,
    )
    .join('; ');
}

export function SwingTrendCard({ today }: { today: CalendarDate }): ReactNode {
  const logs = usePlannerRecords('wellbeingLog');
  const [measure, setMeasure] = useState<SwingMeasure>('fatigue');
  const startDate = addDays(today, -LOOKBACK_DAY_COUNT);
  // Reading past today gives a swing in progress its full length.
  const dayCodes = useDayCodes(startDate, addDays(today, MAX_BLOCK_DAYS));
  const { swingCount, days } = calculateSwingTrend(logs, measure, dayCodes, startDate);
  const isFatigue = measure === 'fatigue';

  if (swingCount === 0) {
    return (
      <Card>
        <ListRow
          icon="chart-bar"
          title="Fatigue and sleep by day of swing"
          subtitle="Check in while you're on site to see which days hit hardest."
        />
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row items-center gap-2 px-3.5 pt-3">
        <View className="flex-1">
          <AppText role="heading" aria-level={2} weight="bold">
            By day of swing
          </AppText>
          <AppText variant="caption" color="secondary">
            {swingCount === 1 ? 'Latest swing' : `Last ${swingCount} swings`}
          </AppText>
        </View>
        <SegmentedControl
          isCompact
          label="Chart"
          optionRole="tab"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
        />
      </View>
      <BarChart
        description={`Average ${isFatigue ? 'fatigue' : 'hours of sleep'}: ${describeAverages(days)}`}
        bars={days.map(({ average, isNight }, dayIndex) => ({
          label: String(dayIndex + 1),
          values: [average ?? 0],
          color: isNight ? 'night' : undefined,
        }))}
        seriesColors={['day']}
        maxValue={isFatigue ? MAX_FATIGUE : undefined}
        formatAxisValue={(value) => (isFatigue ? String(value) : `${value} h`)}
        height={124}
      />
      {days.some(({ isNight }) => isNight) && (
        <View className="-mt-1.5 flex-row justify-center gap-3 pb-2.5">
          <LegendItem label="Days" color="day" />
          <LegendItem label="Nights" color="night" />
        </View>
      )}
    </Card>
  );
}
