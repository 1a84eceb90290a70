import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { EmptyCrew } from '@/components/crew/EmptyCrew';
import { GridFallback } from '@/components/grid/GridFallback';
import { GridPane } from '@/components/grid/GridPane';
import { PhoneGridToolbar } from '@/components/grid/PhoneGridToolbar';
import { PresetPrompt } from '@/components/grid/PresetPrompt';
import { GridSheets } from '@/components/grid/sheets/GridSheets';
import {
  WideGridActions,
  WideGridOverline,
  WideGridToolbar,
  WideQuarterButtons,
} from '@/components/grid/WideGridToolbar';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Banner } from '@/components/ui/Banner';
import { isRowEmpty } from '@/domain/grid/rows';
import { describeMinimums } from '@/domain/grid/summaries';
import { formatQuarter, formatQuarterMonths } from '@/domain/quarter';
import {
  PendingEditContext,
  useHasStorageFailed,
  useSaveStatus,
} from '@/hooks/grid/usePendingEdits';
import { type RosterWorkspace, useRosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import type { CalendarDate } from '@/types/calendar';

// In a narrower window the toolbar does not fit beside the title.
const SINGLE_ROW_HEADER_MIN_WIDTH = 1420;

function SaveFailureBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const message = useHasStorageFailed()
    ? 'This device is out of space. Keep Flyday open until your last edits save.'
    : 'Your last edits are kept on this device until they save.';
  if (useSaveStatus() !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

function GridContent({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterQuery, editor, view, commands, isSuperintendent, openSheet } = workspace;
  const roster = rosterQuery.data;
  if (!roster) return <GridFallback query={rosterQuery} />;
  if (roster.rows.length === 0) {
    return (
      <ScrollView>
        <EmptyCrew onAddMember={() => router.navigate('/roster/crew?sheet=add')} />
      </ScrollView>
    );
  }

  const canNeedPreset = !roster.publishedVersion || roster.rows.every(isRowEmpty);
  const minimumsLabel = {
    caption: describeMinimums(roster),
    onPress: editor.canEdit ? () => openSheet('minimums') : undefined,
  };
  return (
    <>
      {editor.canEdit && canNeedPreset && (
        <PresetPrompt roster={roster} onOpenPreset={() => openSheet('preset')} />
      )}
      <GridPane
        view={view}
        commands={commands}
        headcounts={roster.headcounts}
        headcountLabel={isSuperintendent ? minimumsLabel : undefined}
        onOpenSelection={editor.canEdit ? () => openSheet('selection') : undefined}
      />
    </>
  );
}

export function GridScreen({ quarterStart }: { quarterStart: CalendarDate }): ReactNode {
  const workspace = useRosterWorkspace(quarterStart);
  const { editSource, saveEdits } = workspace.editor;
  const isWide = useIsWideLayout();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_HEADER_MIN_WIDTH;
  const Toolbar = isWide ? WideGridToolbar : PhoneGridToolbar;
  return (
    <PendingEditContext value={editSource}>
      <RosterScreen
        overline={isWide ? <WideGridOverline workspace={workspace} /> : undefined}
        title={isWide ? formatQuarter(quarterStart) : formatQuarterMonths(quarterStart)}
        titleControls={isWide && <WideQuarterButtons workspace={workspace} />}
        isFullWidth
        hasOwnScroll
        trailing={
          <>
            {isSingleRow && <Toolbar workspace={workspace} />}
            {isWide && <WideGridActions workspace={workspace} />}
          </>
        }
        toolbar={
          <>
            <SaveFailureBanner onRetry={saveEdits} />
            {!isSingleRow && <Toolbar workspace={workspace} />}
          </>
        }
      >
        <GridContent workspace={workspace} />
        <GridSheets workspace={workspace} sheetNames={workspace.sheetNames} />
      </RosterScreen>
    </PendingEditContext>
  );
}
