import { type ReactNode, useState } from 'react';

import { AbsenceReportContent } from '@/components/absenceReport/AbsenceReportContent';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAbsenceReportQuery } from '@/hooks/reports/useAbsenceReport';

const PERIOD_OPTIONS = [3, 6, 12].map((value) => ({ value, label: `${value} months` }));

export default function AbsenceReportRoute(): ReactNode {
  const [monthCount, setMonthCount] = useState(PERIOD_OPTIONS[0].value);
  const query = useAbsenceReportQuery(monthCount);
  return (
    <RosterScreen
      title="Absence report"
      backPath="/roster/more"
      hasColumns
      toolbar={
        <SegmentedControl
          label="Period"
          className="max-w-md"
          options={PERIOD_OPTIONS}
          value={monthCount}
          onChange={setMonthCount}
        />
      }
    >
      <QueryContent query={query}>
        {(report) => <AbsenceReportContent report={report} />}
      </QueryContent>
    </RosterScreen>
  );
}
