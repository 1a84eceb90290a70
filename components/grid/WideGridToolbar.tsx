import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridSearch } from '@/components/grid/GridSearch';
import { PublishButton } from '@/components/grid/PublishButton';
import { WarningsButton } from '@/components/grid/WarningsButton';
import { ZoomControl } from '@/components/grid/ZoomControl';
import { SiteSwitcher } from '@/components/sites/SiteSwitcher';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QuarterButton } from '@/components/versions/QuarterStepper';
import { getRosterStatus } from '@/domain/grid/summaries';
import { useSaveStatus } from '@/hooks/grid/usePendingEdits';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import { setQuarterParam } from '@/hooks/versions/useQuarterParam';

interface WorkspaceProps {
  workspace: RosterWorkspace;
}

function StatusBadge({ workspace }: WorkspaceProps): ReactNode {
  const roster = workspace.rosterQuery.data;
  const saveStatus = useSaveStatus();
  if (!roster) return null;
  const { title, caption, isDraft } = getRosterStatus(roster, saveStatus);
  const settledTone = roster.publishedVersion ? 'success' : 'neutral';
  return <Badge label={`${title} · ${caption}`} tone={isDraft ? 'warning' : settledTone} />;
}

/** The site and the roster's status, above the title. */
export function WideGridOverline({ workspace }: WorkspaceProps): ReactNode {
  return (
    <View className="z-10 min-h-[22px] flex-row items-center gap-1">
      <View className="shrink">
        <SiteSwitcher />
      </View>
      <StatusBadge workspace={workspace} />
    </View>
  );
}

export function WideQuarterButtons({ workspace }: WorkspaceProps): ReactNode {
  const { quarterStart } = workspace.rosterKey;
  return (
    <View className="-my-2 flex-row">
      <QuarterButton quarterStart={quarterStart} offset={-1} onChange={setQuarterParam} />
      <QuarterButton quarterStart={quarterStart} offset={1} onChange={setQuarterParam} />
    </View>
  );
}

/** The warnings and Publish, at the end of the title row. */
export function WideGridActions({ workspace }: WorkspaceProps): ReactNode {
  return (
    <>
      <WarningsButton
        count={workspace.rosterQuery.data?.warnings.length ?? 0}
        onPress={() => workspace.openSheet('warnings')}
      />
      <PublishButton workspace={workspace} />
    </>
  );
}

export function WideGridToolbar({ workspace }: WorkspaceProps): ReactNode {
  const { editor, view, openSheet } = workspace;
  return (
    <View className="flex-row items-center gap-2">
      <View className="w-[276px] flex-row items-center gap-2">
        <GridSearch view={view} />
      </View>
      <ZoomControl view={view} isCompact className="ml-auto" />
      <Button
        label="Apply preset"
        variant="secondary"
        isCompact
        disabled={!editor.canEdit || view.allRows.length === 0}
        onPress={() => openSheet('preset')}
      />
      <IconButton
        icon="dots-horizontal"
        label="Roster options"
        isOutlined
        onPress={() => openSheet('options')}
      />
    </View>
  );
}
