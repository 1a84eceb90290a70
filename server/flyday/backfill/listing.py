from sqlalchemy import select
from sqlalchemy.orm import joinedload

from flyday.backfill.candidates import assess_candidates
from flyday.backfill.eligibility import Candidate, count_recent_on_days
from flyday.backfill.models import CoverOffer, Gap
from flyday.backfill.offers import list_offers
from flyday.backfill.schemas import (
    BackfillResponse,
    CoverCandidateResponse,
    CoverMemberResponse,
    CoverOfferResponse,
    ExcludedMemberResponse,
    GapResponse,
)
from flyday.database import db
from flyday.messaging.outbox import has_message_channel
from flyday.sites.access import SiteAccess
from flyday.sites.member_filter import match_members
from flyday.sites.models import CrewMember


def build_gap_response(gap: Gap) -> GapResponse:
    return GapResponse(
        id=gap.id,
        date=gap.date,
        shift_type=gap.shift_type,
        reason=gap.reason,
        status=gap.status,
        member_id=gap.member_id,
        member_name=gap.member.name,
        role=gap.member.role,
        crew_name=gap.member.crew_name,
        is_member_returning=gap.is_member_returning,
        is_dismissed=gap.is_dismissed,
        is_offering=gap.offering_since is not None,
    )


def list_unresolved_gaps(access: SiteAccess) -> list[GapResponse]:
    """Return the gaps from today on that are open, or that now have two people for one shift."""
    statement = (
        select(Gap)
        .options(joinedload(Gap.member), joinedload(Gap.cover_member))
        .filter_by(site_id=access.site.id, is_dismissed=False)
        .where(
            Gap.date >= access.site.get_today(),
            (Gap.status == "open") | ((Gap.status == "filled") & Gap.is_member_returning),
            match_members(Gap.member_id, access.visible_member_ids),
        )
        .order_by(Gap.date, Gap.shift_type, Gap.opened_at)
    )
    return [build_gap_response(gap) for gap in db.session.scalars(statement)]


def build_member_response(member: CrewMember) -> CoverMemberResponse:
    return CoverMemberResponse(
        member_id=member.id,
        name=member.name,
        phone=member.phone,
        role=member.role,
        crew_name=member.crew_name,
    )


def build_offer_response(offer: CoverOffer) -> CoverOfferResponse:
    is_queued = offer.message and offer.message.status == "queued"
    return CoverOfferResponse(
        **build_member_response(offer.member).model_dump(),
        id=offer.id,
        status=offer.status,
        expires_at=None if is_queued else offer.get_expiry_time(),
        failure_cause=offer.message.failure_cause if offer.message else None,
    )


def build_candidate_response(candidate: Candidate) -> CoverCandidateResponse:
    return CoverCandidateResponse(
        member_id=candidate.member_id,
        name=candidate.name,
        phone=candidate.phone,
        role=candidate.role,
        crew_name=candidate.crew_name,
        recent_on_day_count=count_recent_on_days(candidate),
    )


def build_backfill_response(gap: Gap) -> BackfillResponse:
    assessment = assess_candidates(gap, member_ids=None if gap.status == "open" else [])
    latest_offers = {offer.member_id: offer for offer in list_offers(Gap.id == gap.id)}
    return BackfillResponse(
        gap=build_gap_response(gap),
        cover=build_member_response(gap.cover_member) if gap.cover_member else None,
        required_tickets=assessment.requirement.ticket_names,
        has_message_channel=has_message_channel(),
        skipped_member_ids=gap.skipped_member_ids,
        offers=[build_offer_response(offer) for offer in latest_offers.values()],
        candidates=[build_candidate_response(candidate) for candidate in assessment.eligible],
        excluded=[
            ExcludedMemberResponse(
                member_id=candidate.member_id, name=candidate.name, kind=kind, reason=reason
            )
            for candidate, (kind, reason) in assessment.excluded
        ],
    )
