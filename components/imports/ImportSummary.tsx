import type { ReactNode } from 'react';

import { PreviewRow } from '@/components/imports/PreviewRow';
import { Button } from '@/components/ui/Button';
import { CounterRow } from '@/components/ui/CounterRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { FinishedImport } from '@/hooks/imports/useImportCommit';
import { navigateToTab } from '@/services/navigation';
import type { ImportRow } from '@/types/imports';
import { formatCount } from '@/utils/formatCount';

const MAX_LISTED_ROW_COUNT = 30;

interface ImportSummaryProps extends FinishedImport {
  onClose: () => void;
}

function describeNextStep(importedCount: number, rosteredCount: number): string {
  if (rosteredCount === 0) return 'Next, set their swings on the roster grid.';
  if (rosteredCount < importedCount) return 'Next, check the roster grid and set the other swings.';
  return 'Their swings are in the draft roster. Check it, then publish.';
}

function SkippedRowList({ rows }: { rows: ImportRow[] }): ReactNode {
  const unlistedCount = rows.length - MAX_LISTED_ROW_COUNT;
  return (
    <>
      <SectionHeader title="Fix these and import again" />
      <ListCard>
        {rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => (
          <PreviewRow key={row.rowNumber} row={row} />
        ))}
        {unlistedCount > 0 && (
          <ListRow icon="dots-horizontal" title={formatCount(unlistedCount, 'more row')} />
        )}
      </ListCard>
    </>
  );
}

export function ImportSummary({ result, skippedRows, onClose }: ImportSummaryProps): ReactNode {
  const { addedCount, updatedCount, rosteredCount, skippedCount } = result;
  const importedCount = addedCount + updatedCount;
  return (
    <>
      <HeroPanel
        overline="Import finished"
        title={`${formatCount(importedCount, 'person', 'people')} imported`}
        caption={describeNextStep(importedCount, rosteredCount)}
        trailing={<Icon name="check-circle" size={40} color="accent" />}
      />
      <CounterRow
        counters={[
          { label: 'Added', value: addedCount },
          { label: 'Updated', value: updatedCount },
          { label: 'Rostered', value: rosteredCount },
          { label: 'Skipped', value: skippedCount, color: skippedCount > 0 ? 'danger' : undefined },
        ]}
      />
      <Button
        label="Open the roster grid"
        variant="accent"
        onPress={() => navigateToTab('/roster/grid')}
      />
      <Button
        label="See the crew"
        variant="secondary"
        onPress={() => navigateToTab('/roster/crew')}
      />
      <Button label="Import another file" variant="plain" onPress={onClose} />
      {skippedRows.length > 0 && <SkippedRowList rows={skippedRows} />}
    </>
  );
}
