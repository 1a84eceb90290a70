import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaywallSheet } from '@/components/billing/PaywallSheet';
import { CommitProgress } from '@/components/imports/CommitProgress';
import { type ImportStepProps, ImportStepScreen } from '@/components/imports/ImportStepScreen';
import { PreviewRowList } from '@/components/imports/PreviewRowList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { type FinishedImport, useImportCommit } from '@/hooks/imports/useImportCommit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/utils/formatCount';

interface PreviewStepProps extends ImportStepProps {
  onImported: (finishedImport: FinishedImport) => void;
}

export function PreviewStep({ draft, editor, onImported }: PreviewStepProps): ReactNode {
  const isOnline = useIsOnline();
  const commit = useImportCommit(draft, editor, onImported);
  const { validRowCount, skippedRowCount, isPending, progress } = commit;
  const { rows, notice } = draft.preview;

  return (
    <ImportStepScreen
      draft={draft}
      editor={editor}
      title="Check the rows"
      stepLabel={isPending ? 'Commit' : 'Preview'}
      error={commit.error}
      hasOwnScroll
      footer={
        progress ? (
          <CommitProgress progress={progress} rowCount={validRowCount} />
        ) : (
          <FooterSummary
            title={`${formatCount(validRowCount, 'row')} ready`}
            caption={
              skippedRowCount > 0 ? `${formatCount(skippedRowCount, 'row')} to skip` : 'No errors'
            }
          >
            <Button
              label="Commit import"
              variant="accent"
              disabled={!isOnline || editor.isLoading || validRowCount === 0}
              isLoading={isPending}
              onPress={commit.commitDraft}
            />
          </FooterSummary>
        )
      }
    >
      <PreviewRowList rows={rows}>
        {notice ? <Banner tone="warning" icon="alert-outline" message={notice} /> : null}
        <View className="flex-row gap-2">
          <Button
            label="Edit columns"
            icon="table-column"
            variant="secondary"
            isCompact
            className="flex-1"
            disabled={isPending}
            onPress={() => editor.editDraft({ step: 'columns' })}
          />
          <Button
            label="Upload again"
            icon="tray-arrow-up"
            variant="secondary"
            isCompact
            className="flex-1"
            disabled={!isOnline || isPending}
            isLoading={editor.isLoading}
            onPress={editor.pickFile}
          />
        </View>
      </PreviewRowList>
      <PaywallSheet paywall={commit.paywall} />
    </ImportStepScreen>
  );
}
