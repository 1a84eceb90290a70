import { deletePlannerRecord, savePlannerRecord } from '@/store/plannerWrites';
import { showErrorToast, showToast } from '@/store/useOverlayStore';
import type { RecordDataByKind, RecordKind } from '@/types/planner';

/** Deletes a planner record, and shows a toast for recordName whose Undo saves data again. */
export async function deleteRecordWithUndo<Kind extends RecordKind>(
  kind: Kind,
  key: string,
  data: RecordDataByKind[Kind],
  recordName: string,
): Promise<void> {
  try {
    await deletePlannerRecord(kind, key);
    showToast({
      message: `${recordName} deleted`,
      action: {
        label: 'Undo',
        onPress: () => savePlannerRecord(kind, key, data).catch(showErrorToast),
      },
    });
  } catch (error) {
    showErrorToast(error);
  }
}
