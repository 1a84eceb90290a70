import { getHabitLogKey, listHabitLogKeys } from '@/domain/habits';
import { playSuccessHaptic } from '@/services/haptics';
import { savePlannerRecord, savePlannerRecords } from '@/store/plannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import { usePlannerStore } from '@/store/usePlannerStore';
import type { CalendarDate } from '@/types/calendar';
import type { PlannerWrite } from '@/types/planner';

export function setHabitDone(habitId: string, date: CalendarDate, done: boolean): void {
  if (done) playSuccessHaptic();
  savePlannerRecord('habitLog', getHabitLogKey(habitId, date), { done }).catch(showErrorToast);
}

/** Also deletes the habit's logs. */
export function deleteHabit(habitId: string): Promise<void> {
  const logKeys = listHabitLogKeys(usePlannerStore.getState().recordsByKind.habitLog, habitId);
  const logDeletions = logKeys.map((key): PlannerWrite => ({ kind: 'habitLog', key, data: null }));
  return savePlannerRecords([{ kind: 'habit', key: habitId, data: null }, ...logDeletions]);
}
