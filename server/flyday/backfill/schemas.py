import datetime
from uuid import UUID

from pydantic import Field

from flyday.backfill.eligibility import ExclusionKind
from flyday.backfill.models import GapReason, GapStatus, OfferStatus
from flyday.schemas import ApiModel, ShiftType
from flyday.sites.plans import MAX_MEMBER_COUNT


class SendOffersRequest(ApiModel):
    gap_id: UUID
    skipped_member_ids: list[UUID] = Field(default=[], max_length=MAX_MEMBER_COUNT)


class AssignCoverRequest(ApiModel):
    member_id: UUID


class GapResponse(ApiModel):
    id: UUID
    date: datetime.date
    shift_type: ShiftType
    reason: GapReason
    status: GapStatus
    member_id: UUID
    member_name: str
    role: str
    crew_name: str
    is_member_returning: bool
    is_dismissed: bool
    is_offering: bool


class GapListResponse(ApiModel):
    gaps: list[GapResponse]


class CoverMemberResponse(ApiModel):
    member_id: UUID
    name: str
    phone: str
    role: str
    crew_name: str


class CoverCandidateResponse(CoverMemberResponse):
    recent_on_day_count: int


class CoverOfferResponse(CoverMemberResponse):
    id: UUID
    status: OfferStatus
    # Null until the offer's message has been sent.
    expires_at: datetime.datetime | None
    failure_cause: str | None


class ExcludedMemberResponse(ApiModel):
    member_id: UUID
    name: str
    kind: ExclusionKind
    reason: str


class BackfillResponse(ApiModel):
    gap: GapResponse
    cover: CoverMemberResponse | None
    required_tickets: list[str]
    has_message_channel: bool
    skipped_member_ids: list[UUID]
    # The latest offer to each member.
    offers: list[CoverOfferResponse]
    # Every eligible member, best first. Both lists are empty unless the gap is open.
    candidates: list[CoverCandidateResponse]
    excluded: list[ExcludedMemberResponse]
