import type { AccessLevel, Site } from '@/types/sites';

export const FREE_MEMBER_LIMIT = 10;
export const MAX_FATIGUE_LIMIT_DAYS = 60;

export const ACCESS_LEVELS: Record<AccessLevel, { label: string; description: string }> = {
  worker: { label: 'Worker', description: 'Own roster, shift replies and leave requests' },
  supervisor: { label: 'Supervisor', description: 'Edits the draft roster for their own crew' },
  superintendent: {
    label: 'Superintendent',
    description: 'Runs the crew, publishing and cover',
  },
};

export const ATTENDANCE_MODE_OPTIONS: {
  value: Site['attendanceMode'];
  label: string;
  description: string;
}[] = [
  { value: 'daily', label: 'Before every on day', description: 'At 6 pm the evening before' },
  {
    value: 'swing_start',
    label: 'Before each swing',
    description: 'Then daily after a No or no-show, until a Yes',
  },
  { value: 'manual', label: 'Only when I send them', description: 'With Send requests on Today' },
];
