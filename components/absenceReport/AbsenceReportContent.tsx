import { type ReactNode, useState } from 'react';

import { CoverCharts } from '@/components/absenceReport/CoverCharts';
import { RateCharts } from '@/components/absenceReport/RateCharts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Columns } from '@/components/ui/Columns';
import { CounterRow } from '@/components/ui/CounterRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ABSENCE_SERIES, type AbsenceSeries, MISSED_SHIFT_SERIES } from '@/constants/absences';
import { SIDE_HOME_PATHS } from '@/constants/navigation';
import { calculatePercent, calculateRate, countShifts } from '@/domain/absenceRates';
import { navigateToTab } from '@/services/navigation';
import type { AbsenceReport } from '@/types/absences';
import { formatAbsenceRate } from '@/utils/describeAbsence';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

export function AbsenceReportContent({ report }: { report: AbsenceReport }): ReactNode {
  const [selectedSeries, setSelectedSeries] = useState<AbsenceSeries | null>(null);
  const { total } = report;
  if (total.shiftCount === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="No shifts yet"
        message="The report fills in as your crew work a published roster."
      >
        <Button
          label="Open the roster grid"
          variant="accent"
          onPress={() => navigateToTab(SIDE_HOME_PATHS.roster)}
        />
      </EmptyState>
    );
  }

  const missedCount = countShifts(total, MISSED_SHIFT_SERIES);
  return (
    <>
      <Columns>
        <Column>
          <HeroPanel
            overline="Shifts missed"
            title={formatAbsenceRate(calculatePercent(missedCount, total.shiftCount))}
            titleVariant="display"
            caption={`${missedCount.toLocaleString('en-AU')} of ${formatCount(total.shiftCount, 'shift')} since ${formatDate(report.startDate, 'dayMonthYear')}`}
          />
        </Column>
        <Column>
          {' '}
          <CounterRow
            counters={ABSENCE_SERIES.map((series) => ({
              label: series.label,
              value: formatAbsenceRate(calculateRate(total, [series])),
              isSelected: series === selectedSeries,
              onPress: () => setSelectedSeries(series === selectedSeries ? null : series),
            }))}
          />
          <AppText variant="caption" color="secondary">
            Tap a rate to chart it alone.
          </AppText>
        </Column>
      </Columns>
      <Columns>
        <Column>
          <RateCharts
            report={report}
            series={selectedSeries ? [selectedSeries] : MISSED_SHIFT_SERIES}
          />
        </Column>
        <Column>
          <CoverCharts report={report} />
          <AppText variant="caption" color="secondary">
            Rates are shares of rostered shifts. A missed shift is a No, a no-show or a sick day.
            Approved leave is not counted.
          </AppText>
        </Column>
      </Columns>
    </>
  );
}
