import type { Tone } from '@/constants/theme';
import type { AttendanceStatus } from '@/types/attendance';
import type { Gap } from '@/types/backfill';

export const ATTENDANCE_PATH = '/roster/attendance';

export const ATTENDANCE_STATUSES: AttendanceStatus[] = [
  'yes',
  'no',
  'noreply',
  'pending',
  'noshow',
];

export const ATTENDANCE_STATUS_STYLES: Record<AttendanceStatus, { label: string; tone: Tone }> = {
  yes: { label: 'Yes', tone: 'success' },
  no: { label: 'No', tone: 'danger' },
  noreply: { label: 'No reply', tone: 'warning' },
  pending: { label: 'Pending', tone: 'neutral' },
  noshow: { label: 'No-show', tone: 'danger' },
};

export const SHIFT_LABELS: Record<Gap['shiftType'], string> = { day: 'Days', night: 'Nights' };

export const OFFER_ROUND_SIZE = 3;
