import { type ReactNode, useState } from 'react';

import { AbsenceButtons } from '@/components/memberships/AbsenceButtons';
import { MembershipDetails } from '@/components/memberships/MembershipDetails';
import { MembershipFallback } from '@/components/memberships/MembershipFallback';
import { QueuedAbsenceCard } from '@/components/memberships/QueuedAbsenceCard';
import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { JoinSiteForm } from '@/components/sites/JoinSiteForm';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectField } from '@/components/ui/SelectField';
import {
  useMemberships,
  useMembershipSyncOnFocus,
  usePrimaryMembership,
} from '@/hooks/memberships/useMemberships';
import { useMembershipStore } from '@/store/useMembershipStore';

function JoinCrewPrompt(): ReactNode {
  return (
    <>
      <JoinSiteForm />
      <SectionHeader title="Once you've joined" />
      <ListCard>
        <ListRow
          icon="calendar-sync-outline"
          title="Follow the site roster"
          subtitle="It fills your calendar, pay and share link"
        />
        <ListRow
          icon="account-check-outline"
          title="Answer shifts here"
          subtitle="Confirm your days and pick up cover"
        />
        <ListRow icon="beach" title="Request leave or report sick" subtitle="Even without signal" />
      </ListCard>
    </>
  );
}

export default function MyCrewRoute(): ReactNode {
  useMembershipSyncOnFocus();
  const memberships = useMemberships();
  const primaryMembership = usePrimaryMembership();
  const queuedAbsences = useMembershipStore((state) => state.queuedAbsences);
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  const membership =
    memberships?.find(({ siteId }) => siteId === selectedSiteId) ?? primaryMembership;
  const siteOptions =
    memberships?.map(({ siteId, siteName }) => ({ value: siteId, label: siteName })) ?? [];

  return (
    <PlannerScreen
      overline="Roster, shifts and leave"
      title="My crew"
      backPath="/planner/more"
      footer={membership && <AbsenceButtons membership={membership} />}
    >
      {queuedAbsences.map((absence) => (
        <QueuedAbsenceCard key={absence.id} absence={absence} />
      ))}
      {memberships === null && <MembershipFallback />}
      {memberships?.length === 0 && <JoinCrewPrompt />}
      {membership && siteOptions.length > 1 && (
        <SelectField
          label="Site"
          options={siteOptions}
          value={membership.siteId}
          onChange={setSelectedSiteId}
        />
      )}
      {membership && <MembershipDetails key={membership.siteId} membership={membership} />}
    </PlannerScreen>
  );
}
