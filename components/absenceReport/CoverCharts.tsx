import type { ReactNode } from 'react';

import { ChartCard } from '@/components/absenceReport/ChartCard';
import { AmountTable } from '@/components/ui/AmountTable';
import { Banner } from '@/components/ui/Banner';
import { BarChart } from '@/components/ui/BarChart';
import { calculatePercent } from '@/domain/absenceRates';
import type { AbsenceReport, GapCounts } from '@/types/absences';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatDuration';

const CHART_HEIGHT = 148;

function calculateFilledPercent({ filledCount, gapCount }: GapCounts): number {
  return Math.round(calculatePercent(filledCount, gapCount));
}

function formatFillTime({ medianFillMinutes }: GapCounts): string {
  return medianFillMinutes === null ? 'None filled' : formatDuration(medianFillMinutes);
}

export function CoverCharts({ report }: { report: AbsenceReport }): ReactNode {
  const { gapTotal } = report;
  if (gapTotal.gapCount === 0)
    return <Banner tone="success" icon="check" message="No shift needed cover in this period." />;

  const months = report.gapsByMonth.map((counts) => ({
    label: formatDate(counts.key, 'month'),
    counts,
  }));
  return (
    <>
      <ChartCard
        title="Gaps filled"
        caption={`${calculateFilledPercent(gapTotal)}%: ${gapTotal.filledCount} of ${formatCount(gapTotal.gapCount, 'gap')}`}
        table={
          <AmountTable
            label="Gaps filled"
            columnLabels={['Month', 'Gaps', 'Filled']}
            rows={months.map(({ label, counts }) => ({
              label,
              amounts: [String(counts.gapCount), String(counts.filledCount)],
            }))}
          />
        }
      >
        <BarChart
          description="Share of gaps filled by month. Show figures lists the values."
          bars={months.map(({ label, counts }) => ({
            label,
            values: [calculateFilledPercent(counts)],
          }))}
          seriesColors={['leave']}
          formatAxisValue={(percent) => `${percent}%`}
          maxValue={100}
          height={CHART_HEIGHT}
        />
      </ChartCard>
      {gapTotal.filledCount > 0 && (
        <ChartCard
          title="Time to fill"
          caption={`Half were filled within ${formatFillTime(gapTotal)}`}
          table={
            <AmountTable
              label="Time to fill"
              columnLabels={['Month', 'Median time']}
              rows={months.map(({ label, counts }) => ({
                label,
                amounts: [formatFillTime(counts)],
              }))}
            />
          }
        >
          <BarChart
            description="Median time to fill a gap by month. Show figures lists the values."
            bars={months.map(({ label, counts }) => ({
              label,
              values: [counts.medianFillMinutes ?? 0],
            }))}
            seriesColors={['night']}
            formatAxisValue={(minutes) => `${Math.round(minutes)} min`}
            height={CHART_HEIGHT}
          />
        </ChartCard>
      )}
    </>
  );
}
