import { getRecordId, isNewerVersion } from '@/services/sync/recordVersions';
import type { RecordKind, RecordVersion, RejectedMutation, SyncCursor } from '@/types/planner';

export interface KeyValueStorage {
  listKeys(): Promise<string[]>;
  readValues(keys: string[]): Promise<(string | null)[]>;
  writeEntries(entries: [key: string, value: string][]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
}

export interface SyncCheckpoint {
  cursor: SyncCursor | null;
  /** Whether a pull has ever reached the last page. */
  hasPulled: boolean;
  /** Whether the epoch changed and some synced records have not been sent again yet. */
  needsFullPush: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  hasPulled: false,
  needsFullPush: false,
  clockOffsetMs: 0,
};

interface Shard {
  kind: RecordKind;
  keyPrefix: string;
  rows: [keySuffix: string, updatedAtMs: number, data: RecordVersion['data']][];
}

const CHECKPOINT_KEY = 'checkpoint';
const DAY_OF_MONTH_PATTERN = /(\d{4}-\d{2}-)\d{2}$/;

/** A record's syncState is the prefix of its storage key. */
type SyncState = 'synced' | 'local' | 'rejected';

function getKeyPrefix(recordKey: string): string {
  return recordKey.replace(DAY_OF_MONTH_PATTERN, '$1');
}

function getShardKey({ kind, key }: RecordVersion): string {
  return `synced:${kind}:${getKeyPrefix(key)}`;
}

function getMutationKey(syncState: SyncState, mutation: RecordVersion): string {
  return `${syncState}:${getRecordId(mutation)}:${mutation.updatedAtMs}`;
}

function encodeShard(versions: RecordVersion[]): Shard {
  const keyPrefix = getKeyPrefix(versions[0].key);
  return {
    kind: versions[0].kind,
    keyPrefix,
    rows: versions.map(({ key, updatedAtMs, data }) => [
      key.slice(keyPrefix.length),
      updatedAtMs,
      data,
    ]),
  };
}

function decodeShard({ kind, keyPrefix, rows }: Shard): RecordVersion[] {
  return rows.map(([keySuffix, updatedAtMs, data]) => ({
    kind,
    key: keyPrefix + keySuffix,
    data,
    updatedAtMs,
  }));
}

/**
 * The stored form of a replica.
 *
 * Synced records with dated keys share one value per month, which keeps ten years compact and
 * every value far below Android's 2 MB limit. Each mutation has its own immutable key, so a write
 * reads nothing and browser tabs cannot overwrite each other's mutations.
 */
export class ReplicaStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  async readCheckpoint(): Promise<SyncCheckpoint> {
    const [checkpoint] = await this.readObjects<SyncCheckpoint>([CHECKPOINT_KEY]);
    return checkpoint ?? INITIAL_CHECKPOINT;
  }

  writeCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    return this.writeObjects([[CHECKPOINT_KEY, checkpoint]]);
  }

  async readSyncedRecords(): Promise<RecordVersion[]> {
    return (await this.readBySyncState<Shard>('synced')).flatMap(decodeShard);
  }

  /** Merges versions into the stored shards, in which another tab may have put newer ones. */
  async mergeSyncedRecords(versions: RecordVersion[]): Promise<void> {
    const storedShards = await this.readObjects<Shard>([...new Set(versions.map(getShardKey))]);
    const shards = new Map<string, Map<string, RecordVersion>>();
    for (const version of [...storedShards.flatMap(decodeShard), ...versions]) {
      const shardKey = getShardKey(version);
      const shard = shards.get(shardKey) ?? new Map<string, RecordVersion>();
      if (isNewerVersion(version, shard.get(version.key))) shard.set(version.key, version);
      shards.set(shardKey, shard);
    }
    await this.writeObjects(
      [...shards].map(([shardKey, shard]) => [shardKey, encodeShard([...shard.values()])]),
    );
  }

  readPendingMutations(): Promise<RecordVersion[]> {
    return this.readBySyncState('local');
  }

  readRejectedMutations(): Promise<RejectedMutation[]> {
    return this.readBySyncState('rejected');
  }

  writeMutations(syncState: 'local' | 'rejected', mutations: RecordVersion[]): Promise<void> {
    return this.writeObjects(
      mutations.map((mutation) => [getMutationKey(syncState, mutation), mutation]),
    );
  }

  async removeMutations(
    syncState: 'local' | 'rejected',
    mutations: RecordVersion[],
  ): Promise<void> {
    if (mutations.length === 0) return;
    await this.storage.removeKeys(mutations.map((mutation) => getMutationKey(syncState, mutation)));
  }

  private async readBySyncState<Value>(syncState: SyncState): Promise<Value[]> {
    const keys = await this.storage.listKeys();
    return this.readObjects(keys.filter((key) => key.startsWith(`${syncState}:`)));
  }

  private async readObjects<Value>(keys: string[]): Promise<Value[]> {
    if (keys.length === 0) return [];
    const values = await this.storage.readValues(keys);
    return values.filter((value) => value !== null).map((value): Value => JSON.parse(value));
  }

  private async writeObjects(entries: [key: string, value: object][]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.writeEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  }
}
