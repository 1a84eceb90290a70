import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type Paywall, usePaywall } from '@/hooks/billing/usePaywall';
import type { ImportDraft, ImportDraftEditor } from '@/hooks/imports/useImportDraft';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { hasErrorCode } from '@/services/api/errors';
import type { UploadProgress } from '@/services/api/fetchWithUploadProgress';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import { commitImport } from '@/services/files/crewImport';
import { requestConfirmation } from '@/store/useOverlayStore';
import type { ImportResult, ImportRow } from '@/types/imports';
import { formatCount } from '@/utils/formatCount';

export interface FinishedImport {
  result: ImportResult;
  skippedRows: ImportRow[];
}

interface ImportCommit {
  validRowCount: number;
  skippedRowCount: number;
  paywall: Paywall;
  isPending: boolean;
  /** Null unless a request is in flight, so also while the Paywall is open. */
  progress: UploadProgress | null;
  error: Error | null;
  /** Asks first if the draft has rows with errors. */
  commitDraft: () => Promise<void>;
}

function confirmSkip(skippedRowCount: number, validRowCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `Skip ${formatCount(skippedRowCount, 'row')} with errors?`,
    message: `${formatCount(validRowCount, 'other row')} will be imported. You can fix the rest and import them later.`,
    confirmLabel: 'Skip and import',
    cancelLabel: 'Back to preview',
  });
}

export function useImportCommit(
  draft: ImportDraft,
  editor: ImportDraftEditor,
  onImported: (finishedImport: FinishedImport) => void,
): ImportCommit {
  const siteId = useCurrentSite().id;
  const paywall = usePaywall();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const { sheetName, mapping, rows } = draft.preview;
  const skippedRows = rows.filter((row) => row.errors.length > 0);
  const skippedRowCount = skippedRows.length;
  const validRowCount = rows.length - skippedRowCount;
  const request = {
    file: draft.file,
    importId: draft.importId,
    sheetName,
    mapping,
    skippedRowCount,
  };

  function sendCommit(): Promise<ImportResult> {
    return commitImport(siteId, request, setProgress).finally(() => setProgress(null));
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => paywall.runAction(sendCommit),
    onSuccess: (result) => {
      void invalidateSiteQueries();
      onImported({ result, skippedRows });
    },
    onError: (commitError) => {
      if (hasErrorCode(commitError, 'skipped_rows_unconfirmed')) editor.refreshPreview(draft);
    },
  });

  async function commitDraft(): Promise<void> {
    if (skippedRowCount === 0 || (await confirmSkip(skippedRowCount, validRowCount))) mutate();
  }

  return { validRowCount, skippedRowCount, paywall, isPending, progress, error, commitDraft };
}
