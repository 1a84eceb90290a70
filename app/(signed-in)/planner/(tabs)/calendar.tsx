import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { MembershipFallback } from '@/components/memberships/MembershipFallback';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { OnboardingScreen } from '@/components/pattern/OnboardingScreen';
import { isScheduleEmpty } from '@/domain/schedule';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { useMemberships, useMembershipSyncOnFocus } from '@/hooks/memberships/useMemberships';
import { usePreferences } from '@/hooks/planner/usePreferences';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** The optional month parameter, such as 2027-03, selects the month shown first. */
export default function CalendarRoute(): ReactNode {
  const { month = '' } = useLocalSearchParams<{ month?: string }>();
  const schedule = useSchedule();
  const memberships = useMemberships();
  const isAwaitingRoster = usePreferences().followedSiteId !== null && memberships === null;
  useMembershipSyncOnFocus();

  if (isScheduleEmpty(schedule) && isAwaitingRoster) {
    return (
      <PlannerScreen overline="Getting your roster" title="Calendar">
        <MembershipFallback />
      </PlannerScreen>
    );
  }
  if (isScheduleEmpty(schedule)) return <OnboardingScreen />;
  return (
    <CalendarScreen
      key={month}
      initialDate={MONTH_PATTERN.test(month) ? `${month}-01` : undefined}
    />
  );
}
