import { type ReactNode, useState } from 'react';

import { AttendanceList } from '@/components/attendance/AttendanceList';
import { AttendanceToolbar } from '@/components/attendance/AttendanceToolbar';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { useAttendanceQuery } from '@/hooks/attendance/useAttendance';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CalendarDate } from '@/types/calendar';

export default function AttendanceRoute(): ReactNode {
  const { today } = useCurrentSite();
  // null follows the site's date past midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const date = pickedDate ?? today;
  const query = useAttendanceQuery(date);
  return (
    <RosterScreen
      title="Attendance"
      hasColumns
      hasOwnScroll={query.data !== undefined}
      toolbar={
        <AttendanceToolbar
          date={date}
          onDateChange={(newDate) => setPickedDate(newDate === today ? null : newDate)}
        />
      }
    >
      <QueryContent query={query}>
        {(attendance) => <AttendanceList key={date} attendance={attendance} />}
      </QueryContent>
    </RosterScreen>
  );
}
