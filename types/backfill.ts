import type { Schemas } from '@/types/schemas';

export type Gap = Schemas['GapResponse'];
export type GapList = Schemas['GapListResponse'];
export type Backfill = Schemas['BackfillResponse'];
export type CoverMember = Schemas['CoverMemberResponse'];
export type CoverCandidate = Schemas['CoverCandidateResponse'];
export type CoverOffer = Schemas['CoverOfferResponse'];
export type ExcludedMember = Schemas['ExcludedMemberResponse'];
