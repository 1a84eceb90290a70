import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { listDates } from '@/domain/calendarDate';
import { isAbsenceDay } from '@/domain/dayCodes';
import { replacesOnDay } from '@/domain/paidLeave';
import { resolveDayCode } from '@/domain/schedule';
import { getTaxYearRange } from '@/domain/tax';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { useFollowedMembership } from '@/hooks/memberships/useMemberships';
import type { PayProfile } from '@/types/planner';
import { formatCount } from '@/utils/formatCount';

/** Renders only if the site roster has leave for which no swing says which days it replaces. */
export function UncountedLeaveBanner({ profile }: { profile: PayProfile }): ReactNode {
  const schedule = useSchedule();
  const membership = useFollowedMembership();
  if (!membership || !profile.isLeavePaid || profile.basis === 'salary') return null;

  const { startDate, endDate } = getTaxYearRange(profile.taxYear);
  const dayCount = listDates(startDate, endDate).filter(
    (date) =>
      isAbsenceDay(resolveDayCode(schedule, date)) &&
      replacesOnDay(schedule, membership, date) === null,
  ).length;
  if (dayCount === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`${formatCount(dayCount, 'day')} of leave can't be counted without your swing.`}
      action={{ label: 'Add swing', onPress: () => router.push('/planner/swing') }}
    />
  );
}
