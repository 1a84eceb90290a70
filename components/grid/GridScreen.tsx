import type { ReactNode } from 'react';

import { FirstPresetPrompt, NoCrewState } from '@/components/grid/GridEmptyStates';
import { GridFallback } from '@/components/grid/GridFallback';
import { GridPane } from '@/components/grid/GridPane';
import { PhoneGridToolbar } from '@/components/grid/PhoneGridToolbar';
import { GridSheets } from '@/components/grid/sheets/GridSheets';
import { WideGridActions, WideGridToolbar } from '@/components/grid/WideGridToolbar';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Banner } from '@/components/ui/Banner';
import { isRowEmpty } from '@/domain/grid/rows';
import { describeMinimums } from '@/domain/grid/summaries';
import { formatQuarter, formatQuarterMonths } from '@/domain/quarter';
import { type RosterWorkspace, useRosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import type { CalendarDate } from '@/types/calendar';

function GridContent({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterQuery, editor, view, commands, isSuperintendent, openSheet } = workspace;
  const roster = rosterQuery.data;
  if (!roster) return <GridFallback query={rosterQuery} />;
  if (roster.rows.length === 0) return <NoCrewState />;

  const minimumsLabel = {
    caption: describeMinimums(roster),
    onPress: editor.canEdit ? () => openSheet('minimums') : undefined,
  };
  return (
    <>
      {editor.canEdit && editor.rows.every(isRowEmpty) && (
        <FirstPresetPrompt onPress={() => openSheet('preset')} />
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
  const { saveStatus, saveEdits } = workspace.editor;
  const isWide = useIsWideLayout();
  const Toolbar = isWide ? WideGridToolbar : PhoneGridToolbar;
  return (
    <RosterScreen
      title={isWide ? formatQuarter(quarterStart) : formatQuarterMonths(quarterStart)}
      isFullWidth
      hasOwnScroll
      trailing={isWide && <WideGridActions workspace={workspace} />}
      toolbar={
        <>
          {saveStatus === 'failed' && (
            <Banner
              tone="danger"
              icon="cloud-alert-outline"
              message="Your last edits are kept on this device until they save."
              action={{ label: 'Retry', onPress: saveEdits }}
            />
          )}
          <Toolbar workspace={workspace} />
        </>
      }
    >
      <GridContent workspace={workspace} />
      <GridSheets workspace={workspace} sheetNames={workspace.sheetNames} />
    </RosterScreen>
  );
}
