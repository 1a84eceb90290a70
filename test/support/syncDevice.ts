import { PlannerReplica, type ReplicaSnapshot } from '@/services/sync/PlannerReplica';
import { type KeyValueStorage, ReplicaStorage } from '@/services/sync/ReplicaStorage';
import { type SyncContext, syncReplica } from '@/services/sync/syncReplica';
import { createDayEntryWrite } from '@/test/support/patterns';

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    listKeys: async () => [...values.keys()],
    readValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    writeEntries: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeKeys: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Runs the app's replica over storedValues. Reusing them models a restart or a second tab. */
export async function startDevice({
  storedValues = new Map<string, string>(),
  clockSkewMs = 0,
} = {}) {
  let snapshot: ReplicaSnapshot;
  const storage = createMemoryStorage(storedValues);
  const getDeviceTime = () => Date.now() + clockSkewMs;
  const replica = new PlannerReplica({
    storage: new ReplicaStorage(storage),
    getDeviceTime,
    onChange: (nextSnapshot) => (snapshot = nextSnapshot),
  });
  await replica.loadRecords();
  return {
    replica,
    storage,
    storedValues,
    clockSkewMs,
    getSnapshot: () => snapshot,
    getNotes: () =>
      Object.fromEntries(
        [...snapshot.recordsByKind.dayEntry].map(([date, { note }]) => [date, note]),
      ),
    saveNote: (date: string, note: string) =>
      replica.writeRecords([createDayEntryWrite(date, { note })]),
    deleteEntry: (date: string) =>
      replica.writeRecords([{ kind: 'dayEntry', key: date, data: null }]),
    syncThrough: (sendRequest: SyncContext['sendRequest']) =>
      syncReplica({ replica, sendRequest, getDeviceTime }),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof startDevice>>;
