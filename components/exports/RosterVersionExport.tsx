import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ExportButtons } from '@/components/exports/ExportButtons';
import { QueryFallback } from '@/components/ui/QueryContent';
import { SelectField } from '@/components/ui/SelectField';
import { formatQuarterMonths } from '@/domain/quarter';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useVersionListQuery } from '@/hooks/versions/useVersions';
import type { CalendarDate } from '@/types/calendar';
import { formatDateTime } from '@/utils/formatDate';

const GRID_OPTION_VALUE = 'grid';

export function RosterVersionExport({ quarterStart }: { quarterStart: CalendarDate }): ReactNode {
  const { timezone } = useCurrentSite();
  const versionListQuery = useVersionListQuery(quarterStart);
  const [chosenValue, setChosenValue] = useState<string>();

  if (versionListQuery.isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading" className="h-[140px] bg-muted" />
    );
  }
  if (!versionListQuery.data) return <QueryFallback query={versionListQuery} />;

  const { versions, draftNumber } = versionListQuery.data;
  const isDraft = draftNumber !== null || versions.length === 0;
  // A draft is the default only when nothing is published, since an export goes on the wall.
  const defaultValue = isDraft && versions.length > 0 ? versions[0].id : GRID_OPTION_VALUE;
  const selectedValue = chosenValue ?? defaultValue;
  const version = versions.find(({ id }) => id === selectedValue);
  const gridName = isDraft ? `Draft ${draftNumber ?? 1}` : 'Latest';
  const versionName = version ? `Version ${version.number}` : gridName;
  const options = [
    {
      value: GRID_OPTION_VALUE,
      label: `${gridName} · ${isDraft ? 'not published' : 'with leave and cover'}`,
    },
    ...versions.map(({ id, number, publishedAt }) => ({
      value: id,
      label: `Version ${number} · ${formatDateTime(publishedAt, timezone)}`,
    })),
  ];
  return (
    <>
      <SelectField
        label="Version"
        options={options}
        value={selectedValue}
        onChange={setChosenValue}
      />
      <ExportButtons
        kind="roster"
        title={`Roster ${formatQuarterMonths(quarterStart)} ${versionName}`}
        query={version ? { versionId: version.id } : { quarterStart }}
      />
    </>
  );
}
