import { DEFAULT_PREFERENCES } from '@/constants/planner';
import { createPlannerStorage } from '@/services/storage/plannerStorage';
import { INITIAL_CHECKPOINT } from '@/services/sync/ReplicaStorage';
import { usePlannerStore } from '@/store/usePlannerStore';
import { createSession } from '@/test/support/factories';
import type { PlannerWrite, Preferences, RecordKind } from '@/types/planner';

let seedCount = 0;

/** Stores writes as synced records on a device that has pulled. Call it before renderApp. */
export async function seedPlannerRecords(writes: PlannerWrite[], userId = createSession().user.id) {
  const storage = createPlannerStorage(userId);
  seedCount += 1;
  await storage.mergeSyncedRecords(writes.map((write) => ({ ...write, updatedAtMs: seedCount })));
  await storage.writeCheckpoint({ ...INITIAL_CHECKPOINT, hasPulled: true });
}

/** Returns the rendered app's live records of kind, pending edits included. */
export function getPlannerRecords<Kind extends RecordKind>(kind: Kind) {
  return usePlannerStore.getState().recordsByKind[kind];
}

export function createPreferences(preferences: Partial<Preferences> = {}): Preferences {
  return { ...DEFAULT_PREFERENCES, ...preferences };
}
