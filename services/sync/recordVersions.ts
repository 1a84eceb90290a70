import { replaceEqualDeep } from '@tanstack/react-query';

import type { RecordKind, RecordsByKind, RecordVersion, SyncRecord } from '@/types/planner';

// Far below the API's 2 MB body limit, so that a batch also gets through on a weak signal.
const MAX_BATCH_JSON_LENGTH = 200_000;

export function getRecordId({ kind, key }: Pick<RecordVersion, 'kind' | 'key'>): string {
  return `${kind}:${key}`;
}

export function isNewerVersion(version: RecordVersion, other: RecordVersion | undefined): boolean {
  return !other || version.updatedAtMs > other.updatedAtMs;
}

export function parseSyncRecord({ kind, key, data, updatedAt }: SyncRecord): RecordVersion {
  return { kind, key, data, updatedAtMs: Date.parse(updatedAt) };
}

export function formatSyncRecord({ kind, key, data, updatedAtMs }: RecordVersion): SyncRecord {
  return { kind, key, data, updatedAt: new Date(updatedAtMs).toISOString() };
}

/** Returns the longest prefix of versions that fits in one request. */
export function takeBatch(versions: RecordVersion[], maxCount: number): RecordVersion[] {
  const batch: RecordVersion[] = [];
  let jsonLength = 0;
  for (const version of versions) {
    if (batch.length === maxCount || jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(version);
    jsonLength += JSON.stringify(version).length;
  }
  return batch;
}

export function isEqualJson(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}

/** Returns recordsByKind with versions applied. The map of an unchanged kind keeps its identity. */
export function applyVersions(
  recordsByKind: RecordsByKind,
  versions: RecordVersion[],
): RecordsByKind {
  const changedMaps: Partial<Record<RecordKind, Map<string, unknown>>> = {};
  for (const { kind, key, data } of versions) {
    const currentRecords = changedMaps[kind] ?? recordsByKind[kind];
    if (isEqualJson(currentRecords.get(key) ?? null, data)) continue;
    const records = (changedMaps[kind] ??= new Map<string, unknown>(currentRecords));
    if (data) records.set(key, data);
    else records.delete(key);
  }
  // The API's types do not tie the type of data to kind, but the server validates the pair.
  return { ...recordsByKind, ...changedMaps } as RecordsByKind;
}
