import type { AttendanceEntry, AttendanceStatus } from '@/types/attendance';

interface AttendanceGroups {
  waiting: AttendanceEntry[];
  unasked: AttendanceEntry[];
  answered: AttendanceEntry[];
}

export function filterByStatus(
  entries: AttendanceEntry[],
  ...statuses: AttendanceStatus[]
): AttendanceEntry[] {
  return statuses.flatMap((status) => entries.filter(({ request }) => request?.status === status));
}

/** Each group starts with the members who most need the superintendent's attention. */
export function groupAttendance(entries: AttendanceEntry[]): AttendanceGroups {
  return {
    waiting: filterByStatus(entries, 'noreply', 'pending'),
    unasked: entries.filter(({ request }) => request === null),
    answered: filterByStatus(entries, 'noshow', 'no', 'yes'),
  };
}
