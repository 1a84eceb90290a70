import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LeaveOptionCard } from '@/components/leavePlanner/LeaveOptionCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stepper } from '@/components/ui/Stepper';
import { addDays } from '@/domain/calendarDate';
import { findLeaveOptions } from '@/domain/leavePlanner';
import { MAX_BLOCK_DAYS } from '@/domain/pattern';
import { findActivePattern } from '@/domain/schedule';
import { useDayCodes, usePatterns } from '@/hooks/calendar/useSchedule';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/formatCount';

const SEARCH_DAY_COUNT = 365;
const DEFAULT_LEAVE_DAY_COUNT = 7;
const MAX_LEAVE_DAY_COUNT = 90;
const PAGE_SIZE = 6;

export function LeavePlanner(): ReactNode {
  const today = useToday();
  const activePattern = findActivePattern(usePatterns(), today);
  const [leaveDayCount, setLeaveDayCount] = useState(
    activePattern?.onDays ?? DEFAULT_LEAVE_DAY_COUNT,
  );
  const [visibleOptionCount, setVisibleOptionCount] = useState(PAGE_SIZE);

  const startDate = addDays(today, 1);
  const lastLeaveDate = addDays(today, SEARCH_DAY_COUNT);
  // The break that follows the last leave day counts as time at home too.
  const dayCodes = useDayCodes(startDate, addDays(lastLeaveDate, MAX_BLOCK_DAYS));
  const options = findLeaveOptions({ startDate, dayCodes }, leaveDayCount, lastLeaveDate);
  const leaveText = formatCount(leaveDayCount, 'day');

  return (
    <>
      <View className="flex-row items-center gap-3">
        <AppText weight="semibold" className="flex-1">
          Leave to take
        </AppText>
        <Stepper
          label="Leave days"
          className="w-48"
          min={1}
          max={MAX_LEAVE_DAY_COUNT}
          value={leaveDayCount}
          valueText={leaveText}
          onChange={setLeaveDayCount}
        />
      </View>
      {options.length === 0 ? (
        <EmptyState
          icon="beach"
          title="Not enough days on"
          message={`You have fewer than ${leaveText} on in the next 12 months. Try less leave.`}
        />
      ) : (
        <>
          <HeroPanel
            overline="Best in the next 12 months"
            title={`Take ${formatCount(options[0].leaveDayCount, 'day')},\nget ${options[0].homeDayCount} at home`}
            caption="Your days off cost no leave."
            trailing={<Icon name="beach" size={44} color="accent" />}
          />
          <SectionHeader title="Longest first, then soonest" />
        </>
      )}
      {options.slice(0, visibleOptionCount).map((option) => (
        <LeaveOptionCard key={option.leaveStartDate} option={option} />
      ))}
      {options.length > visibleOptionCount && (
        <Button
          label="Show more dates"
          variant="secondary"
          onPress={() => setVisibleOptionCount(visibleOptionCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
