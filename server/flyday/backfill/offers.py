"""Rounds of cover offers. Every function but the scheduled job needs lock_site."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from flyday.auth.models import User
from flyday.backfill.candidates import assess_candidates
from flyday.backfill.models import CoverOffer, Gap, OfferStatus
from flyday.backfill.notices import (
    describe_gap,
    notify_member,
    notify_superintendents,
    record_gap_change,
)
from flyday.backfill.shifts import format_shift, get_manual_closing_time, queue_shift_message
from flyday.clock import get_current_time
from flyday.database import db, isolate_transaction
from flyday.errors import ApiError
from flyday.messaging.outbox import cancel_unsent_messages
from flyday.messaging.templates import COVER_OFFER_TEMPLATE
from flyday.sites.locking import lock_site
from flyday.sites.models import CrewMember

ROUND_SIZE = 3


def list_offers(*conditions: ColumnElement[bool]) -> list[CoverOffer]:
    """Return the offers that match conditions on CoverOffer and Gap, oldest first."""
    statement = select(CoverOffer).join(CoverOffer.gap).where(*conditions)
    return list(db.session.scalars(statement.order_by(CoverOffer.created_at)))


def list_open_offers(*conditions: ColumnElement[bool]) -> list[CoverOffer]:
    return list_offers(CoverOffer.status == "sent", *conditions)


def join_names(members: list[CrewMember]) -> str:
    return ", ".join(member.name for member in members)


def close_offers(offers: list[CoverOffer], status: OfferStatus) -> None:
    for offer in offers:
        offer.status = status
    cancel_unsent_messages([offer.id for offer in offers])


def stop_offering(gap: Gap) -> None:
    gap.offering_since = None
    close_offers(list_open_offers(Gap.id == gap.id), "cancelled")
    for offer in list_offers(Gap.id == gap.id, CoverOffer.status == "declined"):
        offer.is_withdrawn = True


def send_offer(gap: Gap, member: CrewMember) -> None:
    offer_id = uuid4()
    shift_text = f"{format_shift(gap.date, gap.shift_type)} ({gap.member.role})"
    message = queue_shift_message(
        COVER_OFFER_TEMPLATE, gap.site, member, shift_text, gap.offers_close_at, offer_id
    )
    offer = CoverOffer(
        id=offer_id, gap=gap, member=member, message=message, created_at=get_current_time()
    )
    db.session.add(offer)
    notify_member(gap, member, "Can you cover a shift?")


def select_next_member_ids(gap: Gap) -> list[UUID]:
    """Leave out anyone deselected, anyone who declined, and anyone these rounds have tried."""
    expired_in_these_rounds = (CoverOffer.status == "expired") & (
        CoverOffer.created_at >= Gap.offering_since
    )
    finished_offers = list_offers(
        Gap.id == gap.id, (CoverOffer.status == "declined") | expired_in_these_rounds
    )
    omitted_ids = {*gap.skipped_member_ids, *(offer.member_id for offer in finished_offers)}
    ranked_ids = [candidate.member_id for candidate in assess_candidates(gap).eligible]
    return [member_id for member_id in ranked_ids if member_id not in omitted_ids][:ROUND_SIZE]


def send_round(gap: Gap, member_ids: list[UUID], actor: User | None = None) -> None:
    members = [db.session.get_one(CrewMember, member_id) for member_id in member_ids]
    for member in members:
        send_offer(gap, member)
    sender_name = actor.display_name if actor else "Flyday"
    text = f"{sender_name} offered {describe_gap(gap)} to {join_names(members)}"
    record_gap_change(gap, text, members, actor_id=actor.id if actor else None)


def end_rounds_unfilled(gap: Gap, text: str) -> None:
    gap.offering_since = None
    record_gap_change(gap, text)
    notify_superintendents(gap, "No cover found", f"{text}.")


def expire_offers(gap: Gap) -> None:
    now = get_current_time()
    open_offers = list_open_offers(Gap.id == gap.id)
    if overdue_offers := [offer for offer in open_offers if offer.get_expiry_time() <= now]:
        close_offers(overdue_offers, "expired")
        members = [offer.member for offer in overdue_offers]
        text = f"The offer of {describe_gap(gap)} to {join_names(members)} expired"
        record_gap_change(gap, text, members)


def advance_rounds(gap: Gap) -> None:
    """Expire overdue offers, and send the next round if no offer is left open."""
    expire_offers(gap)
    if gap.offering_since is None or list_open_offers(Gap.id == gap.id):
        return
    if gap.offers_close_at <= get_current_time():
        end_rounds_unfilled(gap, f"Offers closed with no cover for {describe_gap(gap)}")
    elif member_ids := select_next_member_ids(gap):
        send_round(gap, member_ids)
    else:
        end_rounds_unfilled(gap, f"Nobody is left to offer {describe_gap(gap)} to")


def start_automatic_offers(gap: Gap) -> None:
    """Start rounds if the site sends offers as soon as a gap opens."""
    now = get_current_time()
    if gap.site.auto_send_offers and now < gap.offers_close_at:
        gap.offering_since = now
        advance_rounds(gap)


def require_open_gap(gap: Gap) -> None:
    if gap.status != "open":
        raise ApiError(409, "gap_not_open", "This shift no longer needs cover.")


def start_offers(gap: Gap, skipped_member_ids: Collection[UUID], actor: User) -> None:
    require_open_gap(gap)
    if gap.date < gap.site.get_today():
        raise ApiError(409, "date_passed", "That day has passed, so offers can't go out.")
    if gap.offering_since is not None:
        raise ApiError(409, "offers_already_sent", "Offers are already out for this shift.")
    gap.skipped_member_ids = list(skipped_member_ids)
    gap.is_dismissed = False
    gap.offering_since = get_current_time()
    gap.offers_close_at = get_manual_closing_time(gap.site, gap.date, gap.shift_type)
    member_ids = select_next_member_ids(gap)
    if not member_ids:
        raise ApiError(409, "no_eligible_cover", "No eligible cover on site")
    send_round(gap, member_ids, actor)


def withdraw_offers(gap: Gap, actor: User) -> None:
    require_open_gap(gap)
    if gap.offering_since is not None:
        stop_offering(gap)
        text = f"{actor.display_name} withdrew the offers for {describe_gap(gap)}"
        record_gap_change(gap, text, actor_id=actor.id)


def cancel_member_offers(member_id: UUID, date_condition: ColumnElement[bool]) -> None:
    """Cancel the member's open offers for the gaps that match date_condition."""
    offers = list_open_offers(CoverOffer.member_id == member_id, date_condition)
    close_offers(offers, "cancelled")
    for offer in offers:
        text = f"The offer of {describe_gap(offer.gap)} to {offer.member.name} was cancelled"
        record_gap_change(offer.gap, text, [offer.member])
        offer.gap.skipped_member_ids = [*offer.gap.skipped_member_ids, member_id]
        advance_rounds(offer.gap)


def advance_all_rounds() -> None:
    statement = select(Gap.id, Gap.site_id).where(Gap.offering_since.is_not(None))
    for gap_id, site_id in db.session.execute(statement).all():
        with isolate_transaction(f"gap_id={gap_id}"):
            lock_site(site_id)
            if gap := db.session.get(Gap, gap_id):
                advance_rounds(gap)
