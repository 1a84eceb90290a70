import { usePlannerStore } from '@/store/usePlannerStore';
import type { RecordDataByKind, RecordKind, RecordsByKind } from '@/types/planner';

/** Returns the live records of kind by key. The map keeps its identity until one of them changes. */
export function usePlannerRecords<Kind extends RecordKind>(kind: Kind): RecordsByKind[Kind] {
  return usePlannerStore((state) => state.recordsByKind[kind]);
}

export function usePlannerRecord<Kind extends RecordKind>(
  kind: Kind,
  key: string,
): RecordDataByKind[Kind] | undefined {
  return usePlannerStore((state) => state.recordsByKind[kind].get(key));
}
