import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridSearch } from '@/components/grid/GridSearch';
import { PublishButton } from '@/components/grid/PublishButton';
import { QuarterButton } from '@/components/grid/QuarterButton';
import { WarningsButton } from '@/components/grid/WarningsButton';
import { ZoomControl } from '@/components/grid/ZoomControl';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getRosterStatus } from '@/domain/grid/summaries';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';

/** The status, the warnings and Publish, beside the title. */
export function WideGridActions({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const roster = workspace.rosterQuery.data;
  if (!roster) return null;
  const { title, caption, isDraft } = getRosterStatus(roster, workspace.editor.saveStatus);
  const settledTone = roster.publishedVersion ? 'success' : 'neutral';
  return (
    <>
      <Badge label={`${title} · ${caption}`} tone={isDraft ? 'warning' : settledTone} />
      <WarningsButton
        count={roster.warnings.length}
        onPress={() => workspace.openSheet('warnings')}
      />
      <PublishButton workspace={workspace} />
    </>
  );
}

export function WideGridToolbar({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterKey, editor, view, openSheet } = workspace;
  return (
    <View className="flex-row items-center gap-2">
      <QuarterButton quarterStart={rosterKey.quarterStart} offset={-1} />
      <QuarterButton quarterStart={rosterKey.quarterStart} offset={1} />
      <GridSearch view={view} />
      <ZoomControl view={view} isCompact className="ml-auto" />
      <Button
        label="Apply preset"
        variant="secondary"
        isCompact
        disabled={!editor.canEdit || editor.rows.length === 0}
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
