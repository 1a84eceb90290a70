import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnAbsenceList } from '@/components/memberships/OwnAbsenceList';
import { RosterChangesBanner } from '@/components/memberships/RosterChangesBanner';
import { ShiftQuestionCard } from '@/components/memberships/ShiftQuestionCard';
import { TicketSharingList } from '@/components/memberships/TicketSharingList';
import { UpcomingDays } from '@/components/memberships/UpcomingDays';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getRangeEndDate } from '@/domain/dayCodes';
import { buildPastDayWrites } from '@/domain/siteRoster';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { useLeaveSiteMutation } from '@/hooks/memberships/useMembershipMutations';
import { useFollowedMembership } from '@/hooks/memberships/useMemberships';
import { useToday } from '@/hooks/useToday';
import { navigateToTab } from '@/services/navigation';
import { savePlannerRecords, updatePreferences } from '@/store/plannerWrites';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import type { Membership } from '@/types/memberships';
import { formatDate } from '@/utils/formatDate';

interface MembershipProps {
  membership: Membership;
}

function FollowRosterRow({ membership }: MembershipProps): ReactNode {
  const followedMembership = useFollowedMembership();
  const isFollowed = followedMembership === membership;
  const schedule = useSchedule();
  const today = useToday();

  async function setFollowed(isOn: boolean): Promise<void> {
    if (isOn && followedMembership)
      await savePlannerRecords(buildPastDayWrites(schedule, membership.roster, today));
    await updatePreferences({ followedSiteId: isOn ? membership.siteId : null });
  }

  return (
    <SwitchRow
      title="Follow site roster"
      subtitle={
        followedMembership && !isFollowed
          ? `Replaces ${followedMembership.siteName} in your calendar`
          : 'Fills your calendar and pay'
      }
      value={isFollowed}
      onChange={(isOn) => setFollowed(isOn).catch(showErrorToast)}
    />
  );
}

function LeaveSiteRow({ membership }: MembershipProps): ReactNode {
  const isFollowed = useFollowedMembership() === membership;
  const mutation = useLeaveSiteMutation(membership);

  async function leaveSite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${membership.siteName}?`,
      message: `You stop getting its roster, and it stops seeing your tickets. ${isFollowed ? 'Your past days stay in your calendar. ' : ''}You'll need a new invitation to come back.`,
      confirmLabel: 'Leave the crew',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <ListRow
      icon="logout"
      title="Leave this crew"
      color="danger"
      disabled={mutation.isPending}
      onPress={leaveSite}
    />
  );
}

export function MembershipDetails({ membership }: MembershipProps): ReactNode {
  const { siteName, role, crewName, roster, questions } = membership;
  const isFollowed = useFollowedMembership() === membership;
  return (
    <>
      {questions.map((question) => (
        <ShiftQuestionCard key={question.id} membership={membership} question={question} />
      ))}
      <HeroPanel
        overline={`${role} · ${crewName}`}
        title={siteName}
        caption={
          roster
            ? `You're rostered to ${formatDate(getRangeEndDate(roster), 'dayMonthYear')}`
            : 'No roster published for you yet'
        }
        trailing={<Icon name="hard-hat" size={44} color="accent" />}
      />
      <RosterChangesBanner membership={membership} />
      <ListCard>
        {roster && <UpcomingDays roster={roster} />}
        <FollowRosterRow membership={membership} />
        {isFollowed && (
          <ListRow
            icon="calendar-month-outline"
            title="Open my calendar"
            onPress={() => navigateToTab('/planner/calendar')}
          />
        )}
      </ListCard>
      <OwnAbsenceList membership={membership} />
      <TicketSharingList membership={membership} />
      <SectionHeader title="Sites" />
      <ListCard>
        <LeaveSiteRow membership={membership} />
        <ListRow
          icon="link-plus"
          title="Join another site"
          onPress={() => router.push('/planner/join-site')}
        />
      </ListCard>
    </>
  );
}
