import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AbsenceRow } from '@/components/absences/AbsenceRow';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { addDays } from '@/domain/calendarDate';
import { isOnDay } from '@/domain/dayCodes';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { LeaveImpact } from '@/types/absences';
import type { CalendarDate, DayCode } from '@/types/calendar';
import { getAbsenceBadge } from '@/utils/describeAbsence';
import { formatCount } from '@/utils/formatCount';
import { formatDate, formatDateRange } from '@/utils/formatDate';

interface LeaveImpactDetailsProps {
  impact: LeaveImpact;
  startDate: CalendarDate;
}

function filterByOnDays(headcounts: number[], dayCodes: string): number[] {
  return headcounts.filter((_, dayIndex) => isOnDay(dayCodes[dayIndex]));
}

function describeHeadcount({ dayCodes, headcounts }: LeaveImpact, scopeText: string): string {
  const reducedCounts = filterByOnDays(headcounts, dayCodes);
  if (reducedCounts.length === 0)
    return 'No shifts are rostered on these days. Leave will replace any that are added.';
  return `Takes ${formatCount(reducedCounts.length, 'shift')} off the roster. At its lowest, ${scopeText} is down to ${Math.min(...reducedCounts)}.`;
}

function describeOtherPendingLeave(impact: LeaveImpact, scopeText: string): string {
  const { dayCodes, otherPendingCount, headcountsIfAllApproved } = impact;
  const pendingText = `${formatCount(otherPendingCount, 'other request is', 'other requests are')} waiting for these days.`;
  const reducedCounts = filterByOnDays(headcountsIfAllApproved, dayCodes);
  if (reducedCounts.length === 0) return pendingText;
  return `${pendingText} With ${otherPendingCount === 1 ? 'both' : 'all'} approved, ${scopeText} is down to ${Math.min(...reducedCounts)}.`;
}

function HeadcountStrip({ impact, startDate }: LeaveImpactDetailsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="border border-border"
      contentContainerClassName="grow px-1 py-2"
    >
      {impact.headcounts.map((headcount, dayIndex) => (
        <View key={dayIndex} accessible className="min-w-12 grow items-center gap-1 px-1">
          <AppText variant="micro" color="secondary">
            {formatDate(addDays(startDate, dayIndex), 'dayMonth')}
          </AppText>
          <DayCodeTile dayCode={impact.dayCodes[dayIndex] as DayCode} />
          <AppText weight="bold">{headcount}</AppText>
        </View>
      ))}
    </ScrollView>
  );
}

export function LeaveImpactDetails({ impact, startDate }: LeaveImpactDetailsProps): ReactNode {
  const scopeText = useCurrentSite().accessLevel === 'superintendent' ? 'the site' : 'your crew';
  const unlistedCount = impact.othersAwayCount - impact.othersAway.length;
  return (
    <>
      {impact.shortfallMessages.map((message) => (
        <Banner key={message} tone="danger" icon="alert" message={message} />
      ))}
      {impact.otherPendingCount > 0 && (
        <Banner
          tone="warning"
          icon="timer-sand"
          message={describeOtherPendingLeave(impact, scopeText)}
        />
      )}
      <SectionHeader title="On site if approved" />
      <AppText variant="caption" color="secondary">
        {describeHeadcount(impact, scopeText)}
      </AppText>
      <HeadcountStrip impact={impact} startDate={startDate} />
      <SectionHeader title="Also away" />
      <ListCard>
        {impact.othersAwayCount === 0 && <ListRow icon="check" title="Nobody else is away" />}
        {impact.othersAway.map((period, periodIndex) => (
          <AbsenceRow
            key={periodIndex}
            period={period}
            title={period.member.name}
            subtitle={`${formatDateRange(period.startDate, period.endDate)}\n${period.member.role} · ${period.member.crewName}`}
            badge={getAbsenceBadge(period)}
          />
        ))}
        {unlistedCount > 0 && <ListRow icon="dots-horizontal" title={`${unlistedCount} more`} />}
      </ListCard>
    </>
  );
}
