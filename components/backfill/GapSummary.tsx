import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CoverCard } from '@/components/backfill/CoverCard';
import { NextGapBanner } from '@/components/backfill/NextGapBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ATTENDANCE_PATH, SHIFT_LABELS } from '@/constants/attendance';
import { navigateBack } from '@/services/navigation';
import type { Backfill } from '@/types/backfill';
import { formatDate } from '@/utils/formatDate';

interface GapSummaryProps {
  backfill: Backfill;
  hasQueuedCandidates: boolean;
}

function GapOutcome({ backfill, hasQueuedCandidates }: GapSummaryProps): ReactNode {
  const { gap, cover, candidates, excluded } = backfill;
  if (cover) return <CoverCard gap={gap} cover={cover} />;
  if (gap.status !== 'open') {
    const message =
      gap.status === 'closed'
        ? `${gap.memberName} is expected after all.`
        : `${gap.memberName}'s roster has changed.`;
    return (
      <EmptyState icon="check" title="No cover needed" message={message}>
        <Button label="Go back" onPress={() => navigateBack(ATTENDANCE_PATH)} />
      </EmptyState>
    );
  }
  if (gap.isOffering || hasQueuedCandidates) return null;
  if (candidates.length > 0) {
    return (
      <Banner
        tone="warning"
        message="Everyone eligible has said No. Tap a name to call or assign them."
      />
    );
  }
  return (
    <EmptyState
      icon="account-off-outline"
      title="No eligible cover on site"
      message={
        excluded.length
          ? 'Everyone who is off that day is listed below with the reason.'
          : 'Nobody is rostered off that day.'
      }
    >
      {excluded.some(({ kind }) => kind === 'ticket') && (
        <Button
          label="Check crew tickets"
          variant="secondary"
          onPress={() => router.push('/roster/crew-tickets')}
        />
      )}
    </EmptyState>
  );
}

export function GapSummary({ backfill, hasQueuedCandidates }: GapSummaryProps): ReactNode {
  const { gap, requiredTickets } = backfill;
  const isOpen = gap.status === 'open';
  const isAwaitingAction = isOpen && !gap.isOffering && !gap.isDismissed;
  return (
    <>
      <HeroPanel
        overline={`${formatDate(gap.date, 'weekdayDayFullMonth')} · ${SHIFT_LABELS[gap.shiftType]}`}
        title={`${gap.role}, ${gap.crewName}`}
        titleVariant="heading"
        caption={
          requiredTickets.length ? `Needs ${requiredTickets.join(', ')}` : 'Needs no tickets'
        }
      />
      {isOpen && gap.isDismissed && (
        <Banner message="Marked as not needing cover. You can still fill it." />
      )}
      {isOpen && !backfill.hasMessageChannel && (
        <Banner
          tone="warning"
          icon="message-off-outline"
          message="WhatsApp isn't set up, so offers reach only crew who use the app. Tap a name to call or assign them."
        />
      )}
      {!isAwaitingAction && <NextGapBanner gap={gap} />}
      <GapOutcome backfill={backfill} hasQueuedCandidates={hasQueuedCandidates} />
    </>
  );
}
