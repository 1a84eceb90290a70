import { type ReactNode, useState } from 'react';

import { ExportCards } from '@/components/exports/ExportCards';
import { ColumnsStep } from '@/components/imports/ColumnsStep';
import { ImportEntry } from '@/components/imports/ImportEntry';
import { ImportSummary } from '@/components/imports/ImportSummary';
import { PreviewStep } from '@/components/imports/PreviewStep';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import type { FinishedImport } from '@/hooks/imports/useImportCommit';
import { useImportDraft } from '@/hooks/imports/useImportDraft';

export default function ImportExportRoute(): ReactNode {
  const editor = useImportDraft();
  const [summary, setSummary] = useState<FinishedImport | null>(null);
  const { draft } = editor;

  function showSummary(finishedImport: FinishedImport): void {
    editor.closeDraft();
    setSummary(finishedImport);
  }

  if (draft?.step === 'columns') return <ColumnsStep draft={draft} editor={editor} />;
  if (draft) return <PreviewStep draft={draft} editor={editor} onImported={showSummary} />;
  return (
    <RosterScreen title="Import / export" backPath="/roster/more">
      {summary ? (
        <ImportSummary {...summary} onClose={() => setSummary(null)} />
      ) : (
        <>
          <ImportEntry editor={editor} />
          <ExportCards />
        </>
      )}
    </RosterScreen>
  );
}
