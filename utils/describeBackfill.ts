import { SHIFT_LABELS } from '@/constants/attendance';
import type { CoverOffer, Gap } from '@/types/backfill';
import { formatDuration } from '@/utils/formatDuration';

const MS_PER_MINUTE = 60_000;

const REASON_PHRASES: Record<Gap['reason'], string> = {
  no: 'said No',
  noshow: 'is a no-show',
  sick: 'is off sick',
};

/** Returns "Fitter, nights". */
export function formatGapTitle(gap: Gap): string {
  return `${gap.role}, ${SHIFT_LABELS[gap.shiftType].toLowerCase()}`;
}

/** Returns "Bree Walsh said No". */
export function describeGap(gap: Gap): string {
  if (gap.isMemberReturning) return `${gap.memberName} is coming, but already has cover`;
  const cause = `${gap.memberName} ${REASON_PHRASES[gap.reason]}`;
  return gap.isOffering ? `${cause} · Offers out` : cause;
}

/** Returns "1 h 58 min left". */
export function formatTimeLeft(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MS_PER_MINUTE);
  return totalMinutes < 1 ? 'Expiring now' : `${formatDuration(totalMinutes)} left`;
}

export function describeOffer(offer: CoverOffer, currentTimeMs: number): string {
  if (offer.status !== 'sent') return `${offer.role} · ${offer.crewName}`;
  if (offer.failureCause) return `Not delivered · ${offer.failureCause}`;
  if (!offer.expiresAt) return 'Sending…';
  return formatTimeLeft(Date.parse(offer.expiresAt) - currentTimeMs);
}

export function describeHeldTickets(ticketNames: string[]): string {
  if (ticketNames.length === 0) return 'No tickets needed';
  if (ticketNames.length === 1) return `Holds ${ticketNames[0]}`;
  return ticketNames.length === 2
    ? 'Holds both tickets'
    : `Holds all ${ticketNames.length} tickets`;
}
