import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useExportMutation } from '@/hooks/exports/useExportMutation';
import { useFileDrop } from '@/hooks/imports/useFileDrop';
import type { ImportDraftEditor } from '@/hooks/imports/useImportDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

export function UploadPanel({ editor }: { editor: ImportDraftEditor }): ReactNode {
  const isOnline = useIsOnline();
  const isDraggingOver = useFileDrop(editor.openFile);
  const templateExport = useExportMutation({ kind: 'template', title: 'Crew template' });
  return (
    <>
      <HeroPanel
        overline="Import crew"
        title="Bring the spreadsheet you already keep"
        caption="You check every row before anything is saved."
      >
        <View
          className={clsx(
            'gap-2.5 border border-dashed p-3',
            isDraggingOver ? 'border-accent bg-hero-muted' : 'border-hero-secondary',
          )}
        >
          <Button
            label={editor.isLoading ? 'Reading your file' : 'Choose a file'}
            icon="tray-arrow-up"
            variant="accent"
            disabled={!isOnline}
            isLoading={editor.isLoading}
            onPress={editor.pickFile}
          />
          <AppText variant="caption" color="hero-secondary" className="text-center">
            {'Or drop it here.\nExcel or CSV, up to 2,000 rows.'}
          </AppText>
        </View>
        {editor.error && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={getErrorMessage(editor.error)}
          />
        )}
      </HeroPanel>
      <ListCard>
        <ListRow
          icon="file-table-outline"
          title="Download the template"
          subtitle="Each person needs a name, mobile, role and crew."
          trailing={<Icon name="tray-arrow-down" />}
          disabled={!isOnline || templateExport.isPending}
          onPress={() => templateExport.mutate('xlsx')}
        />
      </ListCard>
    </>
  );
}
