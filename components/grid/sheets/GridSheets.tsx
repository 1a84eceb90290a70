import type { ReactNode } from 'react';

import { MinimumsSheet } from '@/components/grid/sheets/MinimumsSheet';
import { OptionsSheet } from '@/components/grid/sheets/OptionsSheet';
import { PresetSheet } from '@/components/grid/sheets/PresetSheet';
import { PublishSheet } from '@/components/grid/sheets/PublishSheet';
import { SelectionSheet } from '@/components/grid/sheets/SelectionSheet';
import { WarningsSheet } from '@/components/grid/sheets/WarningsSheet';
import type { GridSheetName, RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';

interface GridSheetsProps {
  workspace: RosterWorkspace;
  sheetNames: GridSheetName[];
}

/** Renders each of sheetNames inside the one before it, as iOS requires. */
export function GridSheets({ workspace, sheetNames }: GridSheetsProps): ReactNode {
  if (sheetNames.length === 0) return null;
  const roster = workspace.rosterQuery.data;
  const nestedSheets = <GridSheets workspace={workspace} sheetNames={sheetNames.slice(1)} />;
  switch (sheetNames[0]) {
    case 'options':
      return <OptionsSheet workspace={workspace}>{nestedSheets}</OptionsSheet>;
    case 'selection':
      return <SelectionSheet workspace={workspace}>{nestedSheets}</SelectionSheet>;
    case 'preset':
      return <PresetSheet workspace={workspace} />;
    case 'minimums':
      return roster && <MinimumsSheet roster={roster} onClose={workspace.closeSheets} />;
    case 'warnings':
      return roster && <WarningsSheet workspace={workspace} warnings={roster.warnings} />;
    case 'publish':
      return (
        roster && (
          <PublishSheet workspace={workspace} roster={roster}>
            {nestedSheets}
          </PublishSheet>
        )
      );
  }
}
