import { DEFAULT_PREFERENCES, SINGLETON_KEY } from '@/constants/planner';
import { getPlannerReplica, syncPlanner, usePlannerStore } from '@/store/usePlannerStore';
import type { PlannerWrite, Preferences, RecordDataByKind, RecordKind } from '@/types/planner';

/** Resolves once writes are durable on this device. They sync in the background. */
export async function savePlannerRecords<Kind extends RecordKind>(
  writes: PlannerWrite<Kind>[],
): Promise<void> {
  await getPlannerReplica().writeRecords(writes);
  void syncPlanner();
}

export function savePlannerRecord<Kind extends RecordKind>(
  kind: Kind,
  key: string,
  data: RecordDataByKind[Kind],
): Promise<void> {
  return savePlannerRecords<Kind>([{ kind, key, data }]);
}

export function deletePlannerRecord(kind: RecordKind, key: string): Promise<void> {
  return savePlannerRecords([{ kind, key, data: null }]);
}

/** Also stores the device's time zone, in which the server times ticket reminders. */
export function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  const stored = usePlannerStore.getState().recordsByKind.preferences.get(SINGLETON_KEY);
  return savePlannerRecord('preferences', SINGLETON_KEY, {
    ...(stored ?? DEFAULT_PREFERENCES),
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...changes,
  });
}
