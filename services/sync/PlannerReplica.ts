import { EMPTY_RECORDS, SINGLETON_KEY } from '@/constants/planner';
import { addReplacedSettings, mergePreferences } from '@/services/sync/preferencesMerge';
import { applyVersions, getRecordId, isNewerVersion } from '@/services/sync/recordVersions';
import {
  INITIAL_CHECKPOINT,
  type ReplicaStorage,
  type SyncCheckpoint,
} from '@/services/sync/ReplicaStorage';
import type { RecordsByKind, RecordVersion, RejectedMutation } from '@/types/planner';

const PREFERENCES_ID = getRecordId({ kind: 'preferences', key: SINGLETON_KEY });

export interface ReplicaSnapshot {
  /** The synced records with the pending mutations on top. */
  recordsByKind: RecordsByKind;
  pendingCount: number;
  rejectedMutations: RejectedMutation[];
  hasPulled: boolean;
}

interface ReplicaOptions {
  storage: ReplicaStorage;
  getDeviceTime: () => number;
  onChange: (snapshot: ReplicaSnapshot) => void;
}

/** One user's planner records on this device. Each change is durable before it is published. */
export class PlannerReplica {
  private readonly syncedRecords = new Map<string, RecordVersion>();
  private readonly pendingMutations = new Map<string, RecordVersion>();
  private rejectedMutations: RejectedMutation[] = [];
  private checkpoint = INITIAL_CHECKPOINT;
  private recordsByKind = EMPTY_RECORDS;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(private readonly options: ReplicaOptions) {}

  getCheckpoint(): SyncCheckpoint {
    return this.checkpoint;
  }

  listSyncedRecords(): RecordVersion[] {
    return [...this.syncedRecords.values()];
  }

  /** Returns the latest mutation of each edited record, oldest first. */
  listPendingMutations(): RecordVersion[] {
    return [...this.pendingMutations.values()].sort(
      (first, second) => first.updatedAtMs - second.updatedAtMs,
    );
  }

  hasPendingPreferences(): boolean {
    return this.pendingMutations.has(PREFERENCES_ID);
  }

  /** Reads storage into memory. A repeated call picks up what another browser tab has stored. */
  loadRecords(): Promise<void> {
    return this.runExclusively(async (storage) => {
      // Reading in the reverse of the write order misses nothing that another tab is syncing.
      const checkpoint = await storage.readCheckpoint();
      const mutations = await storage.readPendingMutations();
      const records = await storage.readSyncedRecords();
      this.rejectedMutations = await storage.readRejectedMutations();
      this.checkpoint = checkpoint;
      this.addSyncedRecords(records);
      await this.addPendingMutations(mutations);
      return [...records, ...mutations];
    });
  }

  writeRecords(writes: Omit<RecordVersion, 'updatedAtMs'>[]): Promise<void> {
    return this.runExclusively(async (storage) => {
      const now = this.options.getDeviceTime() + this.checkpoint.clockOffsetMs;
      const lastWritesById = new Map(writes.map((write) => [getRecordId(write), write]));
      const mutations = [...lastWritesById].map(([recordId, { kind, key, data }]) => {
        const previousTime = Math.max(
          this.syncedRecords.get(recordId)?.updatedAtMs ?? 0,
          this.pendingMutations.get(recordId)?.updatedAtMs ?? 0,
        );
        const mutation = { kind, key, data, updatedAtMs: Math.max(now, previousTime + 1) };
        return recordId === PREFERENCES_ID
          ? addReplacedSettings(mutation, this.getVisibleVersion(recordId))
          : mutation;
      });
      try {
        await storage.writeMutations('local', mutations);
      } catch (error) {
        // Storage that runs out of space can keep part of a batch.
        await storage.removeMutations('local', mutations);
        throw error;
      }
      await this.addPendingMutations(mutations);
      return mutations;
    });
  }

  /** Adds the settings that other devices have changed to a pending preferences mutation. */
  mergePendingPreferences(): Promise<void> {
    return this.runExclusively(async (storage) => {
      const pending = this.pendingMutations.get(PREFERENCES_ID);
      const synced = this.syncedRecords.get(PREFERENCES_ID);
      const merged = pending && synced && mergePreferences(pending, synced);
      if (!merged) return [];
      await storage.writeMutations('local', [merged]);
      await this.addPendingMutations([merged]);
      return [merged];
    });
  }

  /** Stores the server's records and drops settledMutations, whose outcome they include. */
  applyRemoteChanges(
    records: RecordVersion[],
    settledMutations: RecordVersion[],
    checkpoint: SyncCheckpoint,
  ): Promise<void> {
    return this.runExclusively(async (storage) => {
      // In this order, a crash between two steps causes only a replay.
      await storage.mergeSyncedRecords(records);
      await storage.removeMutations('local', settledMutations);
      await storage.writeCheckpoint(checkpoint);
      this.addSyncedRecords(records);
      this.deletePendingMutations(settledMutations);
      this.checkpoint = checkpoint;
      return [...records, ...settledMutations];
    });
  }

  rejectMutations(mutations: RejectedMutation[]): Promise<void> {
    return this.runExclusively(async (storage) => {
      await storage.writeMutations('rejected', mutations);
      await storage.removeMutations('local', mutations);
      this.rejectedMutations = [...this.rejectedMutations, ...mutations];
      this.deletePendingMutations(mutations);
      return mutations;
    });
  }

  dismissRejectedMutations(): Promise<void> {
    return this.runExclusively(async (storage) => {
      await storage.removeMutations('rejected', this.rejectedMutations);
      this.rejectedMutations = [];
      return [];
    });
  }

  /** Makes later operations reject, and resolves when the running one has finished. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastOperation;
  }

  private getVisibleVersion(recordId: string): RecordVersion | undefined {
    return this.pendingMutations.get(recordId) ?? this.syncedRecords.get(recordId);
  }

  private addSyncedRecords(records: RecordVersion[]): void {
    for (const record of records) {
      const recordId = getRecordId(record);
      if (isNewerVersion(record, this.syncedRecords.get(recordId))) {
        this.syncedRecords.set(recordId, record);
      }
    }
  }

  /** Keeps the newest mutation of each record and removes the older ones from storage. */
  private async addPendingMutations(mutations: RecordVersion[]): Promise<void> {
    const obsoleteMutations: RecordVersion[] = [];
    for (const mutation of mutations) {
      const current = this.pendingMutations.get(getRecordId(mutation));
      if (isNewerVersion(mutation, current)) {
        this.pendingMutations.set(getRecordId(mutation), mutation);
        if (current) obsoleteMutations.push(current);
      } else if (mutation.updatedAtMs !== current?.updatedAtMs) {
        obsoleteMutations.push(mutation);
      }
    }
    await this.options.storage.removeMutations('local', obsoleteMutations);
  }

  /** A record that was edited again after its mutation was sent stays pending. */
  private deletePendingMutations(mutations: RecordVersion[]): void {
    for (const mutation of mutations) {
      const recordId = getRecordId(mutation);
      if (this.pendingMutations.get(recordId)?.updatedAtMs === mutation.updatedAtMs) {
        this.pendingMutations.delete(recordId);
      }
    }
  }

  private publishSnapshot(affectedRecords: RecordVersion[]): void {
    const visibleVersions = affectedRecords.map(
      (record) => this.getVisibleVersion(getRecordId(record)) ?? { ...record, data: null },
    );
    this.recordsByKind = applyVersions(this.recordsByKind, visibleVersions);
    this.options.onChange({
      recordsByKind: this.recordsByKind,
      pendingCount: this.pendingMutations.size,
      rejectedMutations: this.rejectedMutations,
      hasPulled: this.checkpoint.hasPulled,
    });
  }

  /** Runs operation after the earlier ones, then publishes the records that it returns. */
  private runExclusively(
    operation: (storage: ReplicaStorage) => Promise<RecordVersion[]>,
  ): Promise<void> {
    const result = this.lastOperation.then(async () => {
      if (this.isClosed) throw new Error('PlannerReplica is closed');
      const affectedRecords = await operation(this.options.storage);
      if (!this.isClosed) this.publishSnapshot(affectedRecords);
    });
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }
}
