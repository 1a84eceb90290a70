import type { RecordKind, RecordVersion } from '@/types/planner';
import { formatDate } from '@/utils/formatDate';

const KIND_LABELS: Record<RecordKind, string> = {
  pattern: 'Swing',
  dayEntry: 'Day',
  payProfile: 'Pay details',
  scenario: 'Pay scenario',
  ticket: 'Ticket',
  habit: 'Habit',
  habitLog: 'Habit tick',
  wellbeingLog: 'Check-in',
  preferences: 'Settings',
  profile: 'Your name',
};
const KEY_DATE_PATTERN = /\d{4}-\d{2}-\d{2}$/;

/** Returns "Ticket · First Aid", "Day · 10 Mar 2027" or "Pay details". */
export function describeRecord({ kind, key, data }: RecordVersion): string {
  if (data && 'name' in data) return `${KIND_LABELS[kind]} · ${data.name}`;
  const date = KEY_DATE_PATTERN.exec(key)?.[0];
  return date ? `${KIND_LABELS[kind]} · ${formatDate(date, 'dayMonthYear')}` : KIND_LABELS[kind];
}
