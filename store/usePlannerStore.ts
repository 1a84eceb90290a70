import { create } from 'zustand';

import { EMPTY_RECORDS } from '@/constants/planner';
import { apiClient, getResponseData } from '@/services/api/client';
import { createPlannerStorage } from '@/services/storage/plannerStorage';
import { PlannerReplica, type ReplicaSnapshot } from '@/services/sync/PlannerReplica';
import { syncReplica } from '@/services/sync/syncReplica';
import { startSyncScheduler, type SyncScheduler } from '@/services/sync/syncScheduler';
import { isUserSignedIn } from '@/store/useAuthStore';
import type { SyncRequest, SyncResponse } from '@/types/planner';

interface PlannerState extends ReplicaSnapshot {
  /** The user whose records these are; null until they have been read from storage. */
  loadedUserId: string | null;
  /** Why the last load or sync failed; null after a success. */
  syncError: unknown;
}

interface OpenPlanner {
  replica: PlannerReplica;
  scheduler: SyncScheduler;
}

export const usePlannerStore = create<PlannerState>()(() => ({
  loadedUserId: null,
  recordsByKind: EMPTY_RECORDS,
  pendingCount: 0,
  rejectedMutations: [],
  hasPulled: false,
  syncError: null,
}));

let currentPlanner: OpenPlanner | null = null;

function getDeviceTime(): number {
  return Date.now();
}

function setSyncError(syncError: unknown): void {
  usePlannerStore.setState({ syncError });
}

/** Loads the records of userId and keeps them in sync until closePlanner is called. */
export function openPlanner(userId: string): void {
  async function sendRequest(body: SyncRequest): Promise<SyncResponse> {
    // apiClient sends the current session's token, whoever it belongs to.
    if (!isUserSignedIn(userId)) {
      throw new Error(`userId=${userId} is no longer signed in`);
    }
    return getResponseData(apiClient.POST('/sync', { body }));
  }

  void closePlanner();
  const replica = new PlannerReplica({
    storage: createPlannerStorage(userId),
    getDeviceTime,
    onChange: (snapshot) => usePlannerStore.setState({ ...snapshot, loadedUserId: userId }),
  });
  const loading = replica.loadRecords();
  const scheduler = startSyncScheduler(async () => {
    await loading;
    await syncReplica({ replica, sendRequest, getDeviceTime });
  }, setSyncError);
  currentPlanner = { replica, scheduler };
  loading.then(scheduler.requestSync, (error: unknown) => {
    if (currentPlanner?.replica === replica) setSyncError(error);
  });
}

/** Stops syncing and empties the store. Resolves when nothing more will be written to storage. */
export async function closePlanner(): Promise<void> {
  const planner = currentPlanner;
  currentPlanner = null;
  usePlannerStore.setState(usePlannerStore.getInitialState());
  planner?.scheduler.stop();
  await planner?.replica.close();
}

export function getPlannerReplica(): PlannerReplica {
  if (!currentPlanner) throw new Error('getPlannerReplica was called before openPlanner');
  return currentPlanner.replica;
}

/** Syncs now. It never rejects: a failure sets syncError and is retried. */
export async function syncPlanner(): Promise<void> {
  await currentPlanner?.scheduler.requestSync();
}

/** Picks up the records and mutations that another browser tab has stored. */
export function reloadPlanner(): void {
  currentPlanner?.replica.loadRecords().then(syncPlanner, setSyncError);
}
