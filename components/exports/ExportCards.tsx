import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ExportButtons } from '@/components/exports/ExportButtons';
import { RosterVersionExport } from '@/components/exports/RosterVersionExport';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { QuarterStepper } from '@/components/versions/QuarterStepper';
import { useQuarterParam } from '@/hooks/versions/useQuarterParam';

export function ExportCards(): ReactNode {
  const [quarterStart, setQuarterStart] = useState(useQuarterParam());
  return (
    <>
      <SectionHeader title="Export" />
      <Card>
        <ListRow
          icon="grid"
          title="Roster"
          subtitle="The Excel file is coloured, counted and ready to print on A3."
        />
        <View className="gap-3 px-3.5 pb-3.5">
          <QuarterStepper quarterStart={quarterStart} onChange={setQuarterStart} />
          <RosterVersionExport key={quarterStart} quarterStart={quarterStart} />
        </View>
      </Card>
      <Card>
        <ListRow
          icon="account-group-outline"
          title="Crew list"
          subtitle="Mobiles, roles, leads and ticket expiries."
        />
        <View className="px-3.5 pb-3.5">
          <ExportButtons kind="crew" title="Crew" />
        </View>
      </Card>
    </>
  );
}
