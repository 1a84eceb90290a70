import { createStore, type StateCreator, type StoreApi } from 'zustand';

import { type EditHistory, EMPTY_EDIT_HISTORY } from '@/domain/grid/history';
import { ApiError } from '@/services/api/errors';
import { sendRosterEdits } from '@/services/api/rosters';
import {
  listQueuedRosterKeys,
  type QueuedStep,
  RosterEditQueue,
} from '@/services/storage/RosterEditQueue';
import { isUserSignedIn, subscribeToUserChange } from '@/store/useAuthStore';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { RosterKey, RowEdit } from '@/types/grid';

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 5000;
// Keeps a batch of whole rows under the API's 2 MB body limit.
const MAX_BATCH_EDIT_COUNT = 5000;
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

export interface RosterEditState {
  /** Shown on the grid but not yet accepted by the server, oldest first. */
  pendingEdits: RowEdit[];
  history: EditHistory;
  hasSaveFailed: boolean;
  /** Whether a write to the device has failed since the queue was last empty. */
  hasStorageFailed: boolean;
  /** How many times the server has accepted edits. */
  saveCount: number;
}

interface RosterEditActions {
  queueEdits: (edits: RowEdit[], history: EditHistory) => void;
  /** Sends the queue now, and resolves to whether the server accepted all of it. */
  saveEdits: () => Promise<boolean>;
}

type RosterEditStore = StoreApi<RosterEditState & RosterEditActions>;

export const INITIAL_EDIT_STATE: RosterEditState = {
  pendingEdits: [],
  history: EMPTY_EDIT_HISTORY,
  hasSaveFailed: false,
  hasStorageFailed: false,
  saveCount: 0,
};

/** Returns the oldest steps that fit in one request, or the oldest alone if it needs several. */
function getNextBatch(steps: QueuedStep[]): QueuedStep[] {
  let editCount = 0;
  return steps.filter((step, index) => {
    editCount += step.edits.length;
    return index === 0 || editCount <= MAX_BATCH_EDIT_COUNT;
  });
}

function createEditState(
  userId: string,
  rosterKey: RosterKey,
): StateCreator<RosterEditState & RosterEditActions> {
  return (set, get) => {
    const queue = new RosterEditQueue(userId, rosterKey);
    let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let activeSave: Promise<boolean> | null = null;

    function scheduleSave(delayMs: number): void {
      clearTimeout(saveTimeoutId);
      saveTimeoutId = setTimeout(get().saveEdits, delayMs);
    }

    async function handleSaveError(error: unknown, steps: QueuedStep[]): Promise<void> {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
        await queue.removeSteps(steps);
        set({ pendingEdits: queue.listEdits(), hasSaveFailed: false, history: EMPTY_EDIT_HISTORY });
        showErrorToast(error);
        scheduleSave(SAVE_DELAY_MS);
        return;
      }
      if (!get().hasSaveFailed) {
        showToast({ message: "Your roster edits aren't saved yet.", isError: true });
      }
      set({ hasSaveFailed: true });
      scheduleSave(RETRY_DELAY_MS);
    }

    /** Returns false if the user signed out before the last request. */
    async function sendSteps(steps: QueuedStep[]): Promise<boolean> {
      const edits = steps.flatMap((step) => step.edits);
      for (let startIndex = 0; startIndex < edits.length; startIndex += MAX_BATCH_EDIT_COUNT) {
        if (!isUserSignedIn(userId)) return false;
        await sendRosterEdits(
          rosterKey,
          edits.slice(startIndex, startIndex + MAX_BATCH_EDIT_COUNT),
        );
      }
      return true;
    }

    async function sendQueue(): Promise<boolean> {
      while (true) {
        // Resending a step that another tab has sent could overwrite that tab's later edit.
        const steps = getNextBatch(await queue.readSteps());
        set({ pendingEdits: queue.listEdits() });
        if (steps.length === 0) break;
        try {
          if (!(await sendSteps(steps))) return false;
        } catch (error) {
          if (isUserSignedIn(userId)) await handleSaveError(error, steps);
          return false;
        }
        await queue.removeSteps(steps);
        const saveCount = get().saveCount + 1;
        set({ pendingEdits: queue.listEdits(), hasSaveFailed: false, saveCount });
      }
      set({ hasSaveFailed: false, hasStorageFailed: false });
      return true;
    }

    return {
      ...INITIAL_EDIT_STATE,
      queueEdits: (edits, history) => {
        if (edits.length > 0) queue.addStep(edits).catch(() => set({ hasStorageFailed: true }));
        set({ pendingEdits: queue.listEdits(), history });
        scheduleSave(SAVE_DELAY_MS);
      },
      saveEdits: () => {
        activeSave ??= queue.runWithLock(sendQueue).finally(() => {
          activeSave = null;
        });
        return activeSave;
      },
    };
  };
}

const storesById = new Map<string, RosterEditStore>();

subscribeToUserChange(() => storesById.clear());

/**
 * Returns the unsaved edits and the undo history of one roster. The store outlives the screen and
 * keeps pendingEdits on the device, so neither navigation nor a restart loses an edit.
 */
export function getRosterEditStore(userId: string, rosterKey: RosterKey): RosterEditStore {
  const storeId = `${userId}:${rosterKey.siteId}:${rosterKey.quarterStart}`;
  const existingStore = storesById.get(storeId);
  if (existingStore) return existingStore;

  const store = createStore(createEditState(userId, rosterKey));
  storesById.set(storeId, store);
  void store.getState().saveEdits();
  return store;
}

/** Loads and sends the edits that an earlier run of the app left on the device. */
export async function resumeRosterEdits(userId: string): Promise<void> {
  for (const rosterKey of await listQueuedRosterKeys(userId)) getRosterEditStore(userId, rosterKey);
}

/** Storage has the edits of other tabs, and memory has those that could not be stored. */
export async function hasPendingRosterEdits(userId: string): Promise<boolean> {
  if ((await listQueuedRosterKeys(userId)).length > 0) return true;
  return [...storesById.values()].some((store) => store.getState().pendingEdits.length > 0);
}
