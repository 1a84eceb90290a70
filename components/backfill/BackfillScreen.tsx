import { type ReactNode, useState } from 'react';

import { CandidateRow } from '@/components/backfill/CandidateRow';
import { CandidateSheet } from '@/components/backfill/CandidateSheet';
import { DismissGapButton } from '@/components/backfill/DismissGapButton';
import { ExcludedRow } from '@/components/backfill/ExcludedRow';
import { GapSummary } from '@/components/backfill/GapSummary';
import { OfferRow } from '@/components/backfill/OfferRow';
import { OffersFooter } from '@/components/backfill/OffersFooter';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Button } from '@/components/ui/Button';
import { type CardSection, CardSectionList } from '@/components/ui/CardSectionList';
import { ATTENDANCE_PATH, OFFER_ROUND_SIZE } from '@/constants/attendance';
import { listQueuedCandidates, sortOffers } from '@/domain/backfill';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { Backfill, CoverMember } from '@/types/backfill';
import { toggleItem } from '@/utils/toggleItem';

export function BackfillScreen({ backfill }: { backfill: Backfill }): ReactNode {
  const { gap } = backfill;
  const { today } = useCurrentSite();
  // null until the superintendent changes the server's selection.
  const [editedSkippedIds, setEditedSkippedIds] = useState<string[] | null>(null);
  const [openMember, setOpenMember] = useState<CoverMember | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const skippedIds =
    editedSkippedIds && !gap.isOffering ? editedSkippedIds : backfill.skippedMemberIds;
  const candidates = listQueuedCandidates(backfill, skippedIds);
  const laterRoundIndex = candidates.findIndex(({ rank }) => rank === OFFER_ROUND_SIZE + 1);
  const hasLaterRounds = laterRoundIndex !== -1;
  const visibleCandidates =
    hasLaterRounds && !isExpanded ? candidates.slice(0, laterRoundIndex) : candidates;
  const isActionable = gap.status === 'open' && gap.date >= today;

  const sections: CardSection[] = [
    {
      title: 'Offers',
      rows: sortOffers(backfill.offers).map((offer) => ({
        key: offer.id,
        content: <OfferRow offer={offer} onPress={() => setOpenMember(offer)} />,
      })),
    },
    {
      title: gap.isOffering ? 'Next in line' : 'Best cover first',
      action: hasLaterRounds && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${candidates.length}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          isCompact
          className="-mr-3"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ),
      rows: visibleCandidates.map((candidate) => ({
        key: candidate.memberId,
        content: (
          <CandidateRow
            candidate={candidate}
            requiredTickets={backfill.requiredTickets}
            onPress={() => setOpenMember(candidate)}
            onToggle={
              isActionable && !gap.isOffering
                ? () => setEditedSkippedIds(toggleItem(skippedIds, candidate.memberId))
                : undefined
            }
          />
        ),
      })),
    },
    {
      title: "Off, but can't cover",
      rows: backfill.excluded.map((member) => ({
        key: member.memberId,
        content: <ExcludedRow member={member} />,
      })),
    },
  ];

  return (
    <RosterScreen
      overline="Backfill"
      title={`Cover for ${gap.memberName}`}
      backPath={ATTENDANCE_PATH}
      hasOwnScroll
      footer={
        (gap.isOffering || (isActionable && candidates.length > 0)) && (
          <OffersFooter
            backfill={backfill}
            skippedMemberIds={skippedIds}
            selectedCount={candidates.filter(({ rank }) => rank !== null).length}
          />
        )
      }
    >
      <CardSectionList
        header={<GapSummary backfill={backfill} hasQueuedCandidates={candidates.length > 0} />}
        sections={sections}
        footer={isActionable && !gap.isDismissed && <DismissGapButton gapId={gap.id} />}
        onRefresh={invalidateSiteQueries}
      />
      {openMember && (
        <CandidateSheet
          backfill={backfill}
          member={openMember}
          onClose={() => setOpenMember(null)}
        />
      )}
    </RosterScreen>
  );
}
