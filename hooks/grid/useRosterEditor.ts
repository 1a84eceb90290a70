import { useEffect, useMemo } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import {
  EMPTY_EDIT_HISTORY,
  type HistoryDirection,
  recordStep,
  revertStep,
} from '@/domain/grid/history';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { applyPendingEdits, type PendingEditSource } from '@/hooks/grid/usePendingEdits';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getRosterEditStore } from '@/store/rosterEditStore';
import type { RosterKey, RowEdit } from '@/types/grid';
import type { Roster, RosterRow } from '@/types/rosters';

const NO_ROWS: RosterRow[] = [];

export interface RosterEditor {
  /** The server's rows, without the unsaved edits. */
  savedRows: RosterRow[];
  /** The value for PendingEditContext. */
  editSource: PendingEditSource;
  canEdit: boolean;
  submitEdits: (edits: RowEdit[]) => void;
  /** Returns the edits that it made. */
  revertEdits: (direction: HistoryDirection) => RowEdit[];
  /** Makes a change that the server has already applied undoable. */
  recordSavedEdits: (edits: RowEdit[]) => void;
  clearHistory: () => void;
  saveEdits: () => Promise<boolean>;
}

function useSaveOnExit({ store }: PendingEditSource, saveEdits: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveEdits);
    return () => subscription.remove();
  }, [saveEdits]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function confirmUnload(event: BeforeUnloadEvent): void {
      if (store.getState().pendingEdits.length > 0) event.preventDefault();
    }
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [store]);
}

/** Renders the caller again when edits are saved, and not when one is made. */
export function useRosterEditor(rosterKey: RosterKey, roster: Roster | undefined): RosterEditor {
  const store = getRosterEditStore(useCurrentUser().id, rosterKey);
  const { queueEdits, saveEdits } = store.getState();
  const savedRows = roster?.rows ?? NO_ROWS;
  const isPublished = Boolean(roster?.publishedVersion);
  const editSource = useMemo(() => ({ store, isPublished }), [store, isPublished]);
  const canEdit = useIsOnline() && roster !== undefined;
  useSaveOnExit(editSource, saveEdits);
  // The roster query notifies its subscribers in a later task. Rendering the caller as saved edits
  // leave the store reads the new roster at once, so that no row shows its old codes in between.
  useStore(store, (state) => state.saveCount);

  function revertEdits(direction: HistoryDirection): RowEdit[] {
    const rows = applyPendingEdits(savedRows, editSource);
    const step = revertStep(store.getState().history, direction, rows);
    queueEdits(step.edits, step.history);
    return step.edits;
  }

  return {
    savedRows,
    editSource,
    canEdit,
    submitEdits: (edits) => queueEdits(edits, recordStep(store.getState().history, edits)),
    revertEdits,
    recordSavedEdits: (edits) =>
      store.setState((state) => ({ history: recordStep(state.history, edits) })),
    clearHistory: () => store.setState({ history: EMPTY_EDIT_HISTORY }),
    saveEdits,
  };
}
