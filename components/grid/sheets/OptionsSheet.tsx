import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridLegend } from '@/components/grid/GridLegend';
import { HistoryButton } from '@/components/grid/HistoryButton';
import { ZoomControl } from '@/components/grid/ZoomControl';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { QuarterStepper } from '@/components/versions/QuarterStepper';
import { getQuarterStart } from '@/domain/quarter';
import { useDiscardDraft } from '@/hooks/grid/useDiscardDraft';
import { useSaveStatus } from '@/hooks/grid/usePendingEdits';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { setQuarterParam } from '@/hooks/versions/useQuarterParam';

const TOUCH_HELP =
  'Tap a day, or press and drag across several, then pick a day type. Press and drag the corner of a selection to repeat it.';
const KEYBOARD_HELP =
  'Drag, or hold Shift with the arrow keys, then type D, N, O, T, L or S. Drag the corner of a selection to repeat it. Copy and paste work with Excel.';

interface OptionsSheetProps {
  workspace: RosterWorkspace;
  children: ReactNode;
}

export function OptionsSheet({ workspace, children }: OptionsSheetProps): ReactNode {
  const {
    rosterKey,
    rosterQuery,
    editor,
    view,
    commands,
    isSuperintendent,
    openSheet,
    closeSheets,
  } = workspace;
  const { quarterStart } = rosterKey;
  const { today } = useCurrentSite();
  const isWide = useIsWideLayout();
  const discardDraft = useDiscardDraft(rosterKey, editor);
  const canDiscard = useSaveStatus() !== 'saved' || rosterQuery.data?.draft?.canDiscard;

  function showToday(): void {
    setQuarterParam(getQuarterStart(today));
    view.revealAddress({ date: today });
    closeSheets();
  }

  function openVersions(): void {
    closeSheets();
    router.navigate(`/roster/versions?quarter=${quarterStart}`);
  }

  return (
    <Sheet title="Roster options" onClose={closeSheets}>
      <QuarterStepper quarterStart={quarterStart} onChange={setQuarterParam} />
      <View className="flex-row items-center gap-2">
        <ZoomControl view={view} className="flex-1" />
        {commands && <HistoryButton direction="undo" commands={commands} isOutlined />}
        {commands && <HistoryButton direction="redo" commands={commands} isOutlined />}
      </View>
      {!isSuperintendent && (
        <Banner message="You can edit your own crew. A superintendent publishes the draft." />
      )}
      <ListCard>
        <ListRow title="Go to today" icon="calendar-today" onPress={showToday} />
        <ListRow
          title="Apply a preset"
          icon="calendar-sync-outline"
          disabled={!editor.canEdit || view.allRows.length === 0}
          onPress={() => openSheet('preset')}
        />
        {isSuperintendent && (
          <ListRow
            title="Minimums on site"
            icon="account-multiple-check-outline"
            disabled={!editor.canEdit}
            onPress={() => openSheet('minimums')}
          />
        )}
        <ListRow title="Published versions" icon="history" onPress={openVersions} />
        {isSuperintendent && canDiscard && (
          <ListRow
            title="Discard draft"
            icon="trash-can-outline"
            color="danger"
            disabled={!editor.canEdit}
            onPress={async () => {
              if (await discardDraft()) closeSheets();
            }}
          />
        )}
      </ListCard>
      <GridLegend />
      <AppText variant="caption" color="secondary">
        {isWide ? KEYBOARD_HELP : TOUCH_HELP}
      </AppText>
      {children}
    </Sheet>
  );
}
