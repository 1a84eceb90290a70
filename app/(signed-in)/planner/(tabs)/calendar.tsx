import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { OnboardingScreen } from '@/components/pattern/OnboardingScreen';
import { isScheduleEmpty } from '@/domain/schedule';
import { useSchedule } from '@/hooks/calendar/useSchedule';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** The optional month parameter, such as 2027-03, selects the month shown first. */
export default function CalendarRoute(): ReactNode {
  const { month = '' } = useLocalSearchParams<{ month?: string }>();
  const schedule = useSchedule();
  if (isScheduleEmpty(schedule)) return <OnboardingScreen />;
  return (
    <CalendarScreen
      key={month}
      initialDate={MONTH_PATTERN.test(month) ? `${month}-01` : undefined}
    />
  );
}
