import type { ReactNode } from 'react';

import { type Counter, CounterRow } from '@/components/ui/CounterRow';
import { ATTENDANCE_STATUS_STYLES, ATTENDANCE_STATUSES } from '@/constants/attendance';
import { filterByStatus } from '@/domain/attendance';
import type { AttendanceEntry, AttendanceStatus } from '@/types/attendance';

interface AttendanceCountersProps {
  entries: AttendanceEntry[];
  selectedStatus: AttendanceStatus | null;
  onSelect: (status: AttendanceStatus | null) => void;
}

export function AttendanceCounters({
  entries,
  selectedStatus,
  onSelect,
}: AttendanceCountersProps): ReactNode {
  const counters = ATTENDANCE_STATUSES.map((status): Counter => {
    const { label, tone } = ATTENDANCE_STATUS_STYLES[status];
    const count = filterByStatus(entries, status).length;
    const isSelected = status === selectedStatus;
    return {
      label,
      value: count,
      color: count === 0 || tone === 'neutral' ? 'foreground' : tone,
      isSelected,
      onPress: () => onSelect(isSelected ? null : status),
    };
  });
  return <CounterRow counters={counters} />;
}
