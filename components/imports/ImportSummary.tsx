import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CounterRow } from '@/components/ui/CounterRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import type { FinishedImport } from '@/hooks/imports/useImportCommit';
import { navigateToTab } from '@/services/navigation';
import type { ImportRow } from '@/types/imports';
import { formatCount } from '@/utils/formatCount';

const MAX_LISTED_ROW_COUNT = 30;

interface ImportSummaryProps extends FinishedImport {
  onClose: () => void;
}

function describeSkippedRows(rows: ImportRow[]): string {
  const rowNumbers = rows.slice(0, MAX_LISTED_ROW_COUNT).map(({ rowNumber }) => rowNumber);
  const unlistedCount = rows.length - rowNumbers.length;
  const suffix = unlistedCount > 0 ? ` and ${formatCount(unlistedCount, 'other')}` : '';
  return `Rows to fix and import again: ${rowNumbers.join(', ')}${suffix}.`;
}

export function ImportSummary({ result, skippedRows, onClose }: ImportSummaryProps): ReactNode {
  const { addedCount, updatedCount, rosteredCount, skippedCount } = result;
  return (
    <>
      <HeroPanel
        overline="Import finished"
        title={`${formatCount(addedCount + updatedCount, 'person', 'people')} imported`}
        caption={
          rosteredCount > 0
            ? 'Their swings are in the draft roster. Check it, then publish.'
            : 'Next, set their swings on the roster grid.'
        }
        trailing={<Icon name="check-circle" size={40} color="accent" />}
      />
      <CounterRow
        counters={[
          { label: 'Added', value: addedCount },
          { label: 'Updated', value: updatedCount },
          { label: 'Given a swing', value: rosteredCount },
          { label: 'Skipped', value: skippedCount, color: skippedCount > 0 ? 'danger' : undefined },
        ]}
      />
      {skippedRows.length > 0 && (
        <Banner tone="warning" icon="alert-outline" message={describeSkippedRows(skippedRows)} />
      )}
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
    </>
  );
}
