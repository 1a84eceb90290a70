import { useState } from 'react';

import { createGridCommands, type GridCommands } from '@/hooks/grid/gridCommands';
import { type GridView, useGridView } from '@/hooks/grid/useGridView';
import { type RosterEditor, useRosterEditor } from '@/hooks/grid/useRosterEditor';
import { useRosterQuery } from '@/hooks/grid/useRosterQuery';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CalendarDate } from '@/types/calendar';
import type { RosterKey } from '@/types/grid';
import type { Roster } from '@/types/rosters';
import type { ApiQuery } from '@/types/schemas';

export type GridSheetName =
  'options' | 'selection' | 'preset' | 'minimums' | 'warnings' | 'publish';

/** The state that the grid screen's toolbar, grid and sheets share. */
export interface RosterWorkspace {
  rosterKey: RosterKey;
  rosterQuery: ApiQuery<Roster>;
  editor: RosterEditor;
  view: GridView;
  commands: GridCommands | null;
  isSuperintendent: boolean;
  /** The open sheets, with the topmost last. */
  sheetNames: GridSheetName[];
  openSheet: (sheetName: GridSheetName) => void;
  closeTopSheet: () => void;
  closeSheets: () => void;
}

export function useRosterWorkspace(quarterStart: CalendarDate): RosterWorkspace {
  const site = useCurrentSite();
  const rosterKey = { siteId: site.id, quarterStart };
  const rosterQuery = useRosterQuery(rosterKey);
  const editor = useRosterEditor(rosterKey, rosterQuery.data);
  const view = useGridView(quarterStart, editor.savedRows, rosterQuery.data?.warnings);
  const [sheetNames, setSheetNames] = useState<GridSheetName[]>([]);
  return {
    rosterKey,
    rosterQuery,
    editor,
    view,
    commands: createGridCommands(view, editor),
    isSuperintendent: site.accessLevel === 'superintendent',
    sheetNames,
    openSheet: (sheetName) => setSheetNames([...new Set([...sheetNames, sheetName])]),
    closeTopSheet: () => setSheetNames(sheetNames.slice(0, -1)),
    closeSheets: () => setSheetNames([]),
  };
}
