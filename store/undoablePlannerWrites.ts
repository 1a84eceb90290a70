import { savePlannerRecords } from '@/store/plannerWrites';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import { usePlannerStore } from '@/store/usePlannerStore';
import type { PlannerWrite, RecordKind } from '@/types/planner';

/** Saves writes, then shows message with an Undo that restores the records they replaced. */
export async function savePlannerRecordsWithUndo<Kind extends RecordKind>(
  writes: PlannerWrite<Kind>[],
  message: string,
): Promise<void> {
  const { recordsByKind } = usePlannerStore.getState();
  const undoWrites = writes.map(({ kind, key }): PlannerWrite<Kind> => ({
    kind,
    key,
    data: recordsByKind[kind].get(key) ?? null,
  }));
  await savePlannerRecords(writes);
  showToast({
    message,
    action: { label: 'Undo', onPress: () => savePlannerRecords(undoWrites).catch(showErrorToast) },
  });
}

/** Deletes a planner record and reports the result in a toast. It never rejects. */
export function deleteRecordWithUndo(
  kind: RecordKind,
  key: string,
  recordName: string,
): Promise<void> {
  return savePlannerRecordsWithUndo([{ kind, key, data: null }], `${recordName} deleted`).catch(
    showErrorToast,
  );
}
