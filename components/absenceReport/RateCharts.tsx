import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartCard } from '@/components/absenceReport/ChartCard';
import { AmountTable } from '@/components/ui/AmountTable';
import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { LegendItem } from '@/components/ui/LegendItem';
import type { AbsenceSeries } from '@/constants/absences';
import { calculatePercent, calculateRate, sortByRate } from '@/domain/absenceRates';
import type { AbsenceCounts, AbsenceReport } from '@/types/absences';
import { formatAbsenceRate } from '@/utils/describeAbsence';
import { formatDate } from '@/utils/formatDate';

interface RateProps {
  groups: AbsenceCounts[];
  series: AbsenceSeries[];
}

interface RateCardProps extends RateProps {
  title: string;
  columnLabel: string;
  formatKey: (key: string) => string;
  children: ReactNode;
}

function RateCard({
  title,
  columnLabel,
  formatKey,
  groups,
  series,
  children,
}: RateCardProps): ReactNode {
  const [highestGroup] = sortByRate(groups, series);
  const highestRate = calculateRate(highestGroup, series);
  const caption =
    highestRate > 0
      ? `Highest: ${formatKey(highestGroup.key)}, ${formatAbsenceRate(highestRate)}`
      : 'None in this period';
  const table = (
    <AmountTable
      label={title}
      columnLabels={[columnLabel, 'Shifts', ...series.map(({ label }) => label)]}
      rows={groups.map((group) => ({
        label: formatKey(group.key),
        amounts: [
          String(group.shiftCount),
          ...series.map((each) => formatAbsenceRate(calculateRate(group, [each]))),
        ],
      }))}
    />
  );
  return (
    <ChartCard title={title} caption={caption} table={table}>
      {highestRate > 0 && children}
      <View className="flex-row flex-wrap gap-x-3 px-3.5 pb-3">
        {highestRate > 0 &&
          series.map(({ key, label, color }) => (
            <LegendItem key={key} label={label} color={color} />
          ))}
      </View>
    </ChartCard>
  );
}

/** Horizontal bars, because crew names are too long for an axis. */
function CrewBars({ groups, series }: RateProps): ReactNode {
  const sortedGroups = sortByRate(groups, series);
  const highestRate = calculateRate(sortedGroups[0], series);
  return (
    <View className="gap-2.5 p-3.5">
      {sortedGroups.map((group) => (
        <View key={group.key} accessible className="gap-1">
          <View className="flex-row gap-3">
            <AppText variant="caption" numberOfLines={1} className="flex-1">
              {group.key}
            </AppText>
            <AppText variant="caption" weight="bold">
              {formatAbsenceRate(calculateRate(group, series))}
            </AppText>
          </View>
          <View className="h-3.5 flex-row bg-muted">
            {series.map((each) => (
              <View
                key={each.key}
                className={`bg-${each.color}`}
                style={{ width: `${calculatePercent(calculateRate(group, [each]), highestRate)}%` }}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function RateBars({
  groups,
  series,
  formatLabel,
}: RateProps & { formatLabel: (key: string) => string }): ReactNode {
  return (
    <BarChart
      description="Share of shifts. Show figures lists the values."
      bars={groups.map((group) => ({
        label: formatLabel(group.key),
        values: series.map((each) => calculateRate(group, [each])),
      }))}
      seriesColors={series.map(({ color }) => color)}
      formatAxisValue={formatAbsenceRate}
      height={164}
    />
  );
}

/** report must have at least one shift. */
export function RateCharts({
  report,
  series,
}: {
  report: AbsenceReport;
  series: AbsenceSeries[];
}): ReactNode {
  const { byCrew, byMonth, bySwingDay } = report;
  const formatMonth = (key: string): string => formatDate(key, 'month');
  return (
    <>
      <RateCard
        title="By crew"
        columnLabel="Crew"
        formatKey={String}
        groups={byCrew}
        series={series}
      >
        <CrewBars groups={byCrew} series={series} />
      </RateCard>
      <RateCard
        title="By month"
        columnLabel="Month"
        formatKey={formatMonth}
        groups={byMonth}
        series={series}
      >
        <RateBars groups={byMonth} series={series} formatLabel={formatMonth} />
      </RateCard>
      <RateCard
        title="By day of swing"
        columnLabel="Day"
        formatKey={(key) => `Day ${key}`}
        groups={bySwingDay}
        series={series}
      >
        <RateBars groups={bySwingDay} series={series} formatLabel={String} />
      </RateCard>
    </>
  );
}
