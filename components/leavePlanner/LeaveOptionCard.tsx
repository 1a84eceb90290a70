import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayCodeStrip } from '@/components/calendar/DayCodeStrip';
import { RequestLeaveButton } from '@/components/memberships/RequestLeaveButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { getYear } from '@/domain/calendarMonth';
import { listHolidayNames } from '@/domain/holidays';
import { buildLeaveWrites, type LeaveOption } from '@/domain/leavePlanner';
import { useDayCodes, useSchedule } from '@/hooks/calendar/useSchedule';
import { usePreferences } from '@/hooks/planner/usePreferences';
import { savePlannerRecordsWithUndo } from '@/store/undoablePlannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import { formatDateRange } from '@/utils/formatDate';

export function LeaveOptionCard({ option }: { option: LeaveOption }): ReactNode {
  const { homeStartDate, homeEndDate, homeDayCount } = option;
  const schedule = useSchedule();
  const { holidayRegion } = usePreferences();
  const dayCodes = useDayCodes(homeStartDate, homeEndDate);
  const holidayNames = listHolidayNames(holidayRegion, homeStartDate, homeEndDate);
  const leaveText = formatDateRange(option.leaveStartDate, option.leaveEndDate);

  function addToCalendar(): void {
    savePlannerRecordsWithUndo(
      buildLeaveWrites(schedule, option),
      `Leave added: ${leaveText}`,
    ).catch(showErrorToast);
  }

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <View className="min-h-14 min-w-14 items-center justify-center bg-success-container px-1">
          <AppText variant="title" color="success">
            {homeDayCount}
          </AppText>
          <AppText variant="micro" color="success" className="-mt-0.5">
            at home
          </AppText>
        </View>
        <View className="flex-1">
          <AppText variant="heading">{`${formatDateRange(homeStartDate, homeEndDate)} ${getYear(homeEndDate)}`}</AppText>
          <AppText
            variant="caption"
            color="secondary"
          >{`Take leave ${leaveText}${dayCodes.includes('L') ? ', next to leave you already have' : ''}`}</AppText>
          {holidayNames.length > 0 && (
            <AppText
              variant="caption"
              color="success"
            >{`Home for ${holidayNames.join(', ')}`}</AppText>
          )}
        </View>
      </View>
      <DayCodeStrip dayCodes={dayCodes.replace(/[DN]/g, 'L').replace(/T/g, 'O')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Add to calendar"
          aria-label={`Add to calendar: ${leaveText}`}
          icon="calendar-plus"
          variant="secondary"
          isCompact
          className="grow"
          onPress={addToCalendar}
        />
        <RequestLeaveButton startDate={option.leaveStartDate} endDate={option.leaveEndDate} />
      </View>
    </Card>
  );
}
