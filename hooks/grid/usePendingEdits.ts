// The grid screen holds only saved rows. Each component that shows an unsaved edit subscribes
// through one of these hooks, so an edit renders that component and not the screen.
import { createContext, use, useMemo } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { applyEdits, getEditedDayCodes, replaceDayCodes } from '@/domain/grid/edits';
import type { HistoryDirection } from '@/domain/grid/history';
import { describeCellChange, type SaveStatus, type SelectedCell } from '@/domain/grid/summaries';
import { INITIAL_EDIT_STATE, type RosterEditState } from '@/store/rosterEditStore';
import type { RosterRow } from '@/types/rosters';

export interface PendingEditSource {
  store: Pick<StoreApi<RosterEditState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Whether the quarter has a published version, against which an edit is marked as a change. */
  isPublished: boolean;
}

/** The default has no edits, for the grid of a published version. */
export const PendingEditContext = createContext<PendingEditSource>({
  store: createStore(() => INITIAL_EDIT_STATE),
  isPublished: true,
});

/** Reads the edits without subscribing, for an event handler. */
export function applyPendingEdits(savedRows: RosterRow[], source: PendingEditSource): RosterRow[] {
  return applyEdits(savedRows, source.store.getState().pendingEdits, source.isPublished);
}

/** Renders the caller again on every edit. */
export function useEditedRows(savedRows: RosterRow[]): RosterRow[] {
  const { store, isPublished } = use(PendingEditContext);
  const edits = useStore(store, (state) => state.pendingEdits);
  return useMemo(() => applyEdits(savedRows, edits, isPublished), [savedRows, edits, isPublished]);
}

/** Renders the caller again only on an edit to savedRow. */
export function useEditedRow(savedRow: RosterRow): RosterRow {
  const { store, isPublished } = use(PendingEditContext);
  const dayCodes = useStore(store, (state) => getEditedDayCodes(savedRow, state.pendingEdits));
  return replaceDayCodes(savedRow, dayCodes, isPublished);
}

export function useCellChangeText(cell: SelectedCell | undefined): string | undefined {
  const { store, isPublished } = use(PendingEditContext);
  return useStore(store, ({ pendingEdits }) => {
    if (!cell) return undefined;
    const row = replaceDayCodes(cell.row, getEditedDayCodes(cell.row, pendingEdits), isPublished);
    return describeCellChange({ ...cell, row });
  });
}

export function useSaveStatus(): SaveStatus {
  return useStore(use(PendingEditContext).store, ({ pendingEdits, hasSaveFailed }) => {
    if (pendingEdits.length === 0) return 'saved';
    return hasSaveFailed ? 'failed' : 'saving';
  });
}

export function useHasStorageFailed(): boolean {
  return useStore(use(PendingEditContext).store, (state) => state.hasStorageFailed);
}

export function useCanRevert(direction: HistoryDirection): boolean {
  return useStore(use(PendingEditContext).store, ({ history }) => history[direction].length > 0);
}
