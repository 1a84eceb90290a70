import type { ReactNode } from 'react';

import { ColumnMappingRow } from '@/components/imports/ColumnMappingRow';
import { type ImportStepProps, ImportStepScreen } from '@/components/imports/ImportStepScreen';
import { SwingChoiceList } from '@/components/imports/SwingChoiceList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImportColumnMapping, ImportMapping } from '@/types/imports';
import { formatCount } from '@/utils/formatCount';

export function ColumnsStep({ draft, editor }: ImportStepProps): ReactNode {
  const isOnline = useIsOnline();
  const { preview, mapping } = draft;
  const matchedColumns = mapping.columns.filter(({ field }) => field !== 'ignore');

  function editMapping(changes: Partial<ImportMapping>): void {
    editor.editDraft({ mapping: { ...mapping, ...changes } });
  }

  function changeColumn(columnIndex: number, column: ImportColumnMapping): void {
    const columns = mapping.columns.map((other, index) => (index === columnIndex ? column : other));
    // A new field changes the mapping errors and swing labels; a typed ticket name does not.
    if (column.field === mapping.columns[columnIndex].field) editMapping({ columns });
    else editor.refreshPreview({ ...draft, mapping: { ...mapping, columns } });
  }

  return (
    <ImportStepScreen
      draft={draft}
      editor={editor}
      title="Match columns"
      stepLabel="Columns"
      footer={
        <>
          {preview.mappingErrors.length > 0 && (
            <Banner tone="warning" icon="alert-outline" message={preview.mappingErrors.join(' ')} />
          )}
          <FooterSummary
            title={formatCount(preview.rowCount, 'row')}
            caption={`${formatCount(matchedColumns.length, 'column')} matched`}
          >
            <Button
              label="Preview rows"
              variant="accent"
              disabled={!isOnline}
              isLoading={editor.isLoading}
              onPress={() => editor.refreshPreview({ ...draft, step: 'rows' })}
            />
          </FooterSummary>
        </>
      }
    >
      {preview.sheetName && preview.sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          onChange={(sheetName) => editor.openFile(draft.file, sheetName)}
        />
      )}
      <ListCard>
        <SwitchRow
          title="Update existing crew"
          subtitle="A mobile that is already on this site updates that person."
          value={mapping.updatesExistingCrew}
          onChange={(updatesExistingCrew) => editMapping({ updatesExistingCrew })}
        />
        {matchedColumns.some(({ field }) => field === 'tickets') && (
          <SwitchRow
            title="Do the crew hold their required tickets?"
            subtitle={
              mapping.holdsRequiredTickets
                ? 'Yes. Record them as held, with no expiry.'
                : 'No. Show them as missing until they are recorded.'
            }
            value={mapping.holdsRequiredTickets}
            onChange={(holdsRequiredTickets) => editMapping({ holdsRequiredTickets })}
          />
        )}
      </ListCard>
      {preview.swingLabels.length > 0 && (
        <SwingChoiceList
          labels={preview.swingLabels}
          choices={draft.swingChoices}
          onChange={(swingChoices) => editor.editDraft({ swingChoices })}
        />
      )}
      <SectionHeader title="What each column holds" />
      <ListCard>
        {preview.columns.map(
          (column, columnIndex) =>
            (column.header !== '' || column.samples.length > 0) && (
              <ColumnMappingRow
                key={column.letter}
                column={column}
                mapping={mapping.columns[columnIndex]}
                onChange={(columnMapping) => changeColumn(columnIndex, columnMapping)}
              />
            ),
        )}
      </ListCard>
    </ImportStepScreen>
  );
}
