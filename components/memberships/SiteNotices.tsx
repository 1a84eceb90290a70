import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { RosterChangesBanner } from '@/components/memberships/RosterChangesBanner';
import { ShiftQuestionCard } from '@/components/memberships/ShiftQuestionCard';
import { Banner } from '@/components/ui/Banner';
import { ABSENCE_KIND_LABELS, MY_CREW_PATH } from '@/constants/absences';
import { useMemberships } from '@/hooks/memberships/useMemberships';
import { useMembershipStore } from '@/store/useMembershipStore';

function UnsentAbsenceBanner(): ReactNode {
  const queuedAbsences = useMembershipStore((state) => state.queuedAbsences);
  const absence =
    queuedAbsences.find(({ refusalMessage }) => refusalMessage) ?? queuedAbsences.at(0);
  if (!absence) return null;
  const isRefused = absence.refusalMessage !== null;
  return (
    <Banner
      tone={isRefused ? 'danger' : 'warning'}
      icon="send-clock-outline"
      message={`${ABSENCE_KIND_LABELS[absence.request.kind]} ${isRefused ? "couldn't be sent" : 'not sent yet'}`}
      action={{ label: 'View', onPress: () => router.push(MY_CREW_PATH) }}
    />
  );
}

/** What the Calendar shows from the user's sites: open questions, changed days, unsent requests. */
export function SiteNotices(): ReactNode {
  const memberships = useMemberships();
  return (
    <>
      {memberships?.map((membership) => (
        <Fragment key={membership.siteId}>
          {membership.questions
            .filter(({ answer }) => answer === null)
            .map((question) => (
              <ShiftQuestionCard key={question.id} membership={membership} question={question} />
            ))}
          <RosterChangesBanner membership={membership} />
        </Fragment>
      ))}
      <UnsentAbsenceBanner />
    </>
  );
}
