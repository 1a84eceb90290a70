import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { addDays, getDayOfMonth, listDates } from '@/domain/calendarDate';
import {
  calculateAverageScore,
  calculateWellbeingScore,
  type WellbeingLogs,
} from '@/domain/wellbeing';
import type { CalendarDate } from '@/types/calendar';

const DAY_COUNT = 14;

/** Renders only if there is a recent check-in. */
export function ScoreChart({
  logs,
  today,
}: {
  logs: WellbeingLogs;
  today: CalendarDate;
}): ReactNode {
  const days = listDates(addDays(today, 1 - DAY_COUNT), today).map((date) => ({
    date,
    log: logs.get(date),
  }));
  const recentLogs = days.flatMap(({ log }) => log ?? []);
  if (recentLogs.length === 0) return null;
  return (
    <Card className="mb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3.5 pt-3">
        <AppText role="heading" aria-level={2} weight="bold">
          Score, last {DAY_COUNT} days
        </AppText>
        <AppText variant="caption" color="secondary">
          Average {calculateAverageScore(recentLogs)}
        </AppText>
      </View>
      <BarChart
        description="Wellbeing score by day. The list below has the figures."
        bars={days.map(({ date, log }) => ({
          label: String(getDayOfMonth(date)),
          values: [log ? calculateWellbeingScore(log) : 0],
        }))}
        seriesColors={['night']}
        maxValue={100}
        formatAxisValue={String}
        height={140}
      />
    </Card>
  );
}
