import { useEffect, useMemo } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import { applyEdits } from '@/domain/grid/edits';
import {
  EMPTY_EDIT_HISTORY,
  type HistoryDirection,
  recordStep,
  revertStep,
} from '@/domain/grid/history';
import type { SaveStatus } from '@/domain/grid/summaries';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getRosterEditStore } from '@/store/rosterEditStore';
import type { RosterKey, RowEdit } from '@/types/grid';
import type { Roster, RosterRow } from '@/types/rosters';

export interface RosterEditor {
  /** The server's rows with the unsaved edits on top. */
  rows: RosterRow[];
  saveStatus: SaveStatus;
  canEdit: boolean;
  canUndo: boolean;
  canRedo: boolean;
  submitEdits: (edits: RowEdit[]) => void;
  /** Returns the edits that it made. */
  revertEdits: (direction: HistoryDirection) => RowEdit[];
  /** Makes a change that the server has already applied undoable. */
  recordSavedEdits: (edits: RowEdit[]) => void;
  clearHistory: () => void;
  saveEdits: () => Promise<boolean>;
}

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

function useSaveOnExit(hasPendingEdits: boolean, saveEdits: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveEdits);
    return () => subscription.remove();
  }, [saveEdits]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasPendingEdits) return;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasPendingEdits]);
}

export function useRosterEditor(rosterKey: RosterKey, roster: Roster | undefined): RosterEditor {
  const store = getRosterEditStore(useCurrentUser().id, rosterKey);
  const { pendingEdits, history, hasSaveFailed, queueEdits, saveEdits } = useStore(store);
  const canEdit = useIsOnline() && roster !== undefined;
  const rows = useMemo(
    () => (roster ? applyEdits(roster.rows, pendingEdits, roster.publishedVersion !== null) : []),
    [roster, pendingEdits],
  );
  const hasPendingEdits = pendingEdits.length > 0;
  const pendingStatus = hasSaveFailed ? 'failed' : 'saving';
  useSaveOnExit(hasPendingEdits, saveEdits);

  function revertEdits(direction: HistoryDirection): RowEdit[] {
    const step = revertStep(history, direction, rows);
    queueEdits(step.edits, step.history);
    return step.edits;
  }

  return {
    rows,
    saveStatus: hasPendingEdits ? pendingStatus : 'saved',
    canEdit,
    canUndo: canEdit && history.undo.length > 0,
    canRedo: canEdit && history.redo.length > 0,
    submitEdits: (edits) => queueEdits(edits, recordStep(history, edits)),
    revertEdits,
    recordSavedEdits: (edits) =>
      store.setState((state) => ({ history: recordStep(state.history, edits) })),
    clearHistory: () => store.setState({ history: EMPTY_EDIT_HISTORY }),
    saveEdits,
  };
}
