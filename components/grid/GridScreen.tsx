import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FirstPresetPrompt, NoCrewState } from '@/components/grid/GridEmptyStates';
import { GridFallback } from '@/components/grid/GridFallback';
import { GridPane } from '@/components/grid/GridPane';
import { PhoneGridToolbar } from '@/components/grid/PhoneGridToolbar';
import { GridSheets } from '@/components/grid/sheets/GridSheets';
import { UnrosteredBanner } from '@/components/grid/UnrosteredBanner';
import {
  WideGridActions,
  WideGridOverline,
  WideGridToolbar,
  WideQuarterButtons,
} from '@/components/grid/WideGridToolbar';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Banner } from '@/components/ui/Banner';
import { hasUnrosteredCrew, isRowEmpty } from '@/domain/grid/rows';
import { describeMinimums } from '@/domain/grid/summaries';
import { formatQuarter, formatQuarterMonths } from '@/domain/quarter';
import { type RosterWorkspace, useRosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import type { CalendarDate } from '@/types/calendar';

// In a narrower window the toolbar does not fit beside the title.
const SINGLE_ROW_HEADER_MIN_WIDTH = 1420;

/** Leads to a preset for an empty quarter, then for each remaining crew until it is published. */
function PresetPrompt({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rows } = workspace.editor;
  const openPreset = (): void => workspace.openSheet('preset');
  if (rows.every(isRowEmpty)) return <FirstPresetPrompt onPress={openPreset} />;
  if (workspace.rosterQuery.data?.publishedVersion || !hasUnrosteredCrew(rows)) return null;
  return (
    <View className="px-4 pb-3">
      <UnrosteredBanner memberCount={rows.filter(isRowEmpty).length} onOpenPreset={openPreset} />
    </View>
  );
}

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
      {editor.canEdit && <PresetPrompt workspace={workspace} />}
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
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_HEADER_MIN_WIDTH;
  const Toolbar = isWide ? WideGridToolbar : PhoneGridToolbar;
  return (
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
          {saveStatus === 'failed' && (
            <Banner
              tone="danger"
              icon="cloud-alert-outline"
              message="Your last edits are kept on this device until they save."
              action={{ label: 'Retry', onPress: saveEdits }}
            />
          )}
          {!isSingleRow && <Toolbar workspace={workspace} />}
        </>
      }
    >
      <GridContent workspace={workspace} />
      <GridSheets workspace={workspace} sheetNames={workspace.sheetNames} />
    </RosterScreen>
  );
}
