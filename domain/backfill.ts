import type { Backfill, CoverCandidate, CoverOffer } from '@/types/backfill';

export interface QueuedCandidate extends CoverCandidate {
  /** The position from 1 in the order of offers, or null if deselected. */
  rank: number | null;
}

const OFFER_STATUS_ORDER: CoverOffer['status'][] = [
  'accepted',
  'sent',
  'declined',
  'expired',
  'cancelled',
];

/** Returns the candidates who can still get an offer. A new send tries expired offers again. */
export function listQueuedCandidates(
  { gap, offers, candidates }: Backfill,
  skippedMemberIds: string[],
): QueuedCandidate[] {
  const offeredMemberIds = offers
    .filter(({ status }) => (status === 'expired' ? gap.isOffering : status !== 'cancelled'))
    .map((offer) => offer.memberId);
  let selectedCount = 0;
  return candidates
    .filter(({ memberId }) => !offeredMemberIds.includes(memberId))
    .map((candidate) => {
      if (skippedMemberIds.includes(candidate.memberId)) return { ...candidate, rank: null };
      selectedCount += 1;
      return { ...candidate, rank: selectedCount };
    });
}

export function sortOffers(offers: CoverOffer[]): CoverOffer[] {
  return OFFER_STATUS_ORDER.flatMap((status) => offers.filter((offer) => offer.status === status));
}
