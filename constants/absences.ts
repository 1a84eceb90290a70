import type { ColorToken } from '@/constants/theme';
import type { AbsenceCounts, AbsenceKind } from '@/types/absences';

export const MY_CREW_PATH = '/planner/my-crew';

export const ABSENCE_KIND_LABELS: Record<AbsenceKind, string> = {
  leave: 'Leave request',
  sick: 'Sick report',
};

export interface AbsenceSeries {
  key: Exclude<keyof AbsenceCounts, 'key' | 'shiftCount'>;
  label: string;
  color: ColorToken;
}

/** No reply is not one of these, because the member may still have worked the shift. */
export const MISSED_SHIFT_SERIES: AbsenceSeries[] = [
  { key: 'noCount', label: 'Said No', color: 'night' },
  { key: 'noShowCount', label: 'No-show', color: 'accent' },
  { key: 'sickCount', label: 'Sick', color: 'sick' },
];

export const ABSENCE_SERIES: AbsenceSeries[] = [
  ...MISSED_SHIFT_SERIES,
  { key: 'noReplyCount', label: 'No reply', color: 'travel' },
];
