"""Fills a gap, and takes its cover off again. Every function needs lock_site."""

from flyday.auth.models import User
from flyday.backfill.candidates import find_ineligibility_reason
from flyday.backfill.models import CoverOffer, Gap
from flyday.backfill.notices import (
    describe_gap,
    notify_member,
    notify_superintendents,
    queue_cover_message,
    record_gap_change,
)
from flyday.backfill.offers import (
    cancel_member_offers,
    close_offers,
    list_offers,
    require_open_gap,
    start_automatic_offers,
    stop_offering,
)
from flyday.backfill.shifts import DAY_CODES_BY_SHIFT_TYPE
from flyday.backfill.signals import cover_assigned, cover_cancelled
from flyday.clock import get_current_time
from flyday.errors import ApiError
from flyday.messaging.templates import COVER_ASSIGNED_TEMPLATE, COVER_CANCELLED_TEMPLATE
from flyday.rosters.overrides import add_override, cancel_override
from flyday.sites.models import CrewMember


def fill_gap(gap: Gap, member: CrewMember) -> None:
    gap.status = "filled"
    gap.filled_at = get_current_time()
    gap.cover_member = member
    stop_offering(gap)
    day_code = DAY_CODES_BY_SHIFT_TYPE[gap.shift_type]
    add_override(gap.site_id, member.id, gap.id, day_code, gap.date, gap.date)
    cancel_member_offers(member.id, Gap.date == gap.date)
    cover_assigned.send(gap, member=member)
    notify_superintendents(gap, "Gap filled", f"{member.name} is covering {describe_gap(gap)}.")


def remove_cover(gap: Gap, member: CrewMember) -> None:
    """Take member off the shift. The gap reopens unless its absent member is coming after all."""
    gap.status = "closed" if gap.is_member_returning else "open"
    gap.filled_at = None
    gap.cover_member = None
    gap.is_dismissed = False
    close_offers(list_offers(Gap.id == gap.id, CoverOffer.status == "accepted"), "cancelled")
    cancel_override(gap.site_id, gap.id)
    cover_cancelled.send(gap, member=member)


def assign_cover(gap: Gap, member: CrewMember, actor: User) -> None:
    require_open_gap(gap)
    if reason := find_ineligibility_reason(gap, member.id):
        raise ApiError(409, "not_eligible", f"{member.name} can't cover this shift. {reason}.")
    own_offers = list_offers(
        Gap.id == gap.id, CoverOffer.member_id == member.id, CoverOffer.status == "sent"
    )
    close_offers(own_offers, "accepted")
    text = f"{actor.display_name} assigned {member.name} to cover {describe_gap(gap)}"
    record_gap_change(gap, text, [member], actor_id=actor.id)
    fill_gap(gap, member)
    queue_cover_message(COVER_ASSIGNED_TEMPLATE, gap, member)
    notify_member(gap, member, "You're rostered as cover")


def cancel_cover(gap: Gap, actor: User) -> None:
    member = gap.cover_member
    if member is None:
        raise ApiError(409, "gap_not_filled", "Nobody is covering this shift.")
    text = f"{actor.display_name} cancelled {member.name}'s cover of {describe_gap(gap)}"
    record_gap_change(gap, text, [member], actor_id=actor.id)
    remove_cover(gap, member)
    queue_cover_message(COVER_CANCELLED_TEMPLATE, gap, member)
    notify_member(gap, member, "Your cover shift is cancelled")


def release_cover(gap: Gap, member: CrewMember) -> None:
    """Reopen gap because member, its cover, has pulled out, gone on leave or left the site."""
    text = f"{member.name} can no longer cover {describe_gap(gap)}"
    record_gap_change(gap, text, [member])
    remove_cover(gap, member)
    notify_superintendents(gap, "Cover fell through", f"{text}.")
    if gap.status == "open":
        gap.skipped_member_ids = [*gap.skipped_member_ids, member.id]
        start_automatic_offers(gap)
