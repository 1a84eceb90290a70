import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type EditHistory, EMPTY_EDIT_HISTORY } from '@/domain/grid/history';
import { ApiError } from '@/services/api/errors';
import { sendRosterEdits } from '@/services/api/rosters';
import { getUserStorageKey, listUserKeySuffixes } from '@/services/storage/userStorage';
import { isUserSignedIn, subscribeToUserChange } from '@/store/useAuthStore';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { RosterKey, RowEdit } from '@/types/grid';

const STORAGE_NAME_PREFIX = 'roster-edits:';
const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 5000;
// Keeps a batch of whole rows under the API's 2 MB body limit.
const MAX_BATCH_EDIT_COUNT = 5000;
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

interface StoredEdits {
  /** Shown on the grid but not yet accepted by the server, oldest first. */
  pendingEdits: RowEdit[];
}

interface RosterEditState extends StoredEdits {
  history: EditHistory;
  hasSaveFailed: boolean;
  queueEdits: (edits: RowEdit[], history: EditHistory) => void;
  /** Sends pendingEdits now, and resolves to whether the server accepted all of them. */
  saveEdits: () => Promise<boolean>;
}

function createEditState(userId: string, rosterKey: RosterKey): StateCreator<RosterEditState> {
  return (set, get) => {
    let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let activeSave: Promise<boolean> | null = null;

    function scheduleSave(delayMs: number): void {
      clearTimeout(saveTimeoutId);
      saveTimeoutId = setTimeout(get().saveEdits, delayMs);
    }

    function removeBatch(batch: RowEdit[]): void {
      set({ pendingEdits: get().pendingEdits.slice(batch.length), hasSaveFailed: false });
    }

    function handleSaveError(error: unknown, batch: RowEdit[]): void {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
        removeBatch(batch);
        set({ history: EMPTY_EDIT_HISTORY });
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

    async function sendPendingEdits(): Promise<boolean> {
      while (get().pendingEdits.length > 0) {
        if (!isUserSignedIn(userId)) return false;
        const batch = get().pendingEdits.slice(0, MAX_BATCH_EDIT_COUNT);
        try {
          await sendRosterEdits(rosterKey, batch);
        } catch (error) {
          if (isUserSignedIn(userId)) handleSaveError(error, batch);
          return false;
        }
        // Every state change is persisted, which must not happen after sign-out clears storage.
        if (isUserSignedIn(userId)) removeBatch(batch);
      }
      return true;
    }

    return {
      pendingEdits: [],
      history: EMPTY_EDIT_HISTORY,
      hasSaveFailed: false,
      queueEdits: (edits, history) => {
        set({ pendingEdits: [...get().pendingEdits, ...edits], history });
        scheduleSave(SAVE_DELAY_MS);
      },
      saveEdits: () => {
        activeSave ??= sendPendingEdits().finally(() => {
          activeSave = null;
        });
        return activeSave;
      },
    };
  };
}

const storesByStorageKey = new Map<string, StoreApi<RosterEditState>>();

subscribeToUserChange(() => storesByStorageKey.clear());

/**
 * Returns the unsaved edits and the undo history of one roster. The store outlives the screen and
 * keeps pendingEdits on the device, so neither navigation nor a restart loses an edit.
 */
export function getRosterEditStore(
  userId: string,
  rosterKey: RosterKey,
): StoreApi<RosterEditState> {
  const { siteId, quarterStart } = rosterKey;
  const storageKey = getUserStorageKey(userId, `${STORAGE_NAME_PREFIX}${siteId}:${quarterStart}`);
  const existingStore = storesByStorageKey.get(storageKey);
  if (existingStore) return existingStore;

  const store = createStore<RosterEditState>()(
    persist(createEditState(userId, rosterKey), {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ pendingEdits }): StoredEdits => ({ pendingEdits }),
      onRehydrateStorage: () => (state) => void state?.saveEdits(),
    }),
  );
  storesByStorageKey.set(storageKey, store);
  return store;
}

/** Loads and sends the edits that an earlier run of the app left on the device. */
export async function resumeRosterEdits(userId: string): Promise<void> {
  for (const keySuffix of await listUserKeySuffixes(userId, STORAGE_NAME_PREFIX)) {
    const [siteId, quarterStart] = keySuffix.split(':');
    getRosterEditStore(userId, { siteId, quarterStart });
  }
}

export function hasPendingRosterEdits(): boolean {
  return [...storesByStorageKey.values()].some((store) => store.getState().pendingEdits.length > 0);
}
