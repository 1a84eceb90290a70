import { DAYS_PER_WEEK } from '@/domain/calendarDate';
import type { Streak } from '@/domain/habits';

/** Returns "Every day" or "4 a week · 6 week streak". */
export function formatHabitSummary(targetPerWeek: number, { length, unit }: Streak): string {
  const targetText = targetPerWeek === DAYS_PER_WEEK ? 'Every day' : `${targetPerWeek} a week`;
  return length === 0 ? targetText : `${targetText} · ${length} ${unit} streak`;
}
