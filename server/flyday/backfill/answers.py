"""A candidate's answer to a cover offer, from WhatsApp or from the app."""

from datetime import datetime
from uuid import UUID

from flyday.backfill.candidates import find_ineligibility_reason
from flyday.backfill.cover import fill_gap, release_cover
from flyday.backfill.models import CoverOffer
from flyday.backfill.notices import describe_gap, record_gap_change
from flyday.backfill.offers import advance_rounds, close_offers
from flyday.backfill.shifts import format_shift
from flyday.clock import get_current_time
from flyday.messaging.answers import SUPERSEDED_RESULT, Answer, AnswerResult


def find_refusal(offer: CoverOffer) -> str | None:
    """Return why offer can no longer be accepted, in the candidate's words."""
    gap = offer.gap
    if gap.status == "filled":
        return "Thanks, but that shift has been filled."
    if gap.status != "open" or offer.is_withdrawn or offer.status == "cancelled":
        return "Thanks, but that offer has been withdrawn."
    if offer.status == "expired" or offer.get_expiry_time() <= get_current_time():
        return "That offer has expired. Call your superintendent if you can still work it."
    return None


def accept_offer(offer: CoverOffer, actor_id: UUID | None) -> AnswerResult:
    gap, member = offer.gap, offer.member
    confirmation = f"It's yours: {format_shift(gap.date, gap.shift_type)} at {gap.site.name}."
    if gap.cover_member_id == member.id:
        return AnswerResult(True, confirmation)
    if refusal := find_refusal(offer):
        text = f"{member.name} said Yes to {describe_gap(gap)} after the offer had closed"
        record_gap_change(gap, text, [member], actor_id=actor_id)
        return AnswerResult(False, refusal)
    if reason := find_ineligibility_reason(gap, member.id):
        close_offers([offer], "cancelled")
        text = f"{member.name} said Yes to {describe_gap(gap)} but can't cover it: {reason}"
        record_gap_change(gap, text, [member], actor_id=actor_id)
        advance_rounds(gap)
        return AnswerResult(False, "Thanks, but your roster or tickets no longer allow that shift.")

    close_offers([offer], "accepted")
    text = f"{member.name} accepted {describe_gap(gap)}"
    record_gap_change(gap, text, [member], actor_id=actor_id)
    fill_gap(gap, member)
    return AnswerResult(True, confirmation)


def decline_offer(offer: CoverOffer, actor_id: UUID | None) -> AnswerResult:
    gap, member = offer.gap, offer.member
    if gap.cover_member_id == member.id:
        if gap.offers_close_at <= get_current_time():
            return AnswerResult(False, "It's too late to pull out here. Call your superintendent.")
        close_offers([offer], "declined")
        release_cover(gap, member)
    elif offer.status == "sent":
        close_offers([offer], "declined")
        text = f"{member.name} declined {describe_gap(gap)}"
        record_gap_change(gap, text, [member], actor_id=actor_id)
        advance_rounds(gap)
    shift_text = format_shift(gap.date, gap.shift_type)
    return AnswerResult(True, f"Thanks for letting us know. You're not covering {shift_text}.")


def answer_offer(
    offer: CoverOffer, answer: Answer, answered_at: datetime, actor_id: UUID | None = None
) -> AnswerResult:
    """The caller takes lock_site before it loads offer, and commits whatever the result."""
    if offer.answered_at and answered_at < offer.answered_at:
        return SUPERSEDED_RESULT
    offer.answered_at = answered_at
    return accept_offer(offer, actor_id) if answer == "yes" else decline_offer(offer, actor_id)
