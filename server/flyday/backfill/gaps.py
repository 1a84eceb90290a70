"""Opens and closes gaps. Every function needs lock_site."""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from flyday.auth.models import User
from flyday.backfill.models import Gap, GapReason
from flyday.backfill.notices import (
    ATTENDANCE_PATH,
    describe_gap,
    notify_superintendents,
    record_gap_change,
)
from flyday.backfill.offers import start_automatic_offers, stop_offering
from flyday.backfill.shifts import format_shift, get_closing_time
from flyday.database import db
from flyday.errors import NotFoundError
from flyday.formatting import format_date_range
from flyday.realtime import emit_site_event
from flyday.rosters.quarters import get_quarter_start
from flyday.schemas import ShiftType
from flyday.sites.models import CrewMember, Site

REASON_PHRASES: dict[GapReason, str] = {
    "no": "said No to",
    "noshow": "is a no-show for",
    "sick": "is off sick for",
}


def get_site_gap(site_id: UUID, gap_id: UUID) -> Gap:
    gap = db.session.scalar(select(Gap).filter_by(site_id=site_id, id=gap_id))
    if gap is None:
        raise NotFoundError("We couldn't find that gap.")
    return gap


def find_active_gap(member_id: UUID, day: date) -> Gap | None:
    statement = select(Gap).filter_by(member_id=member_id, date=day)
    return db.session.scalar(statement.where(Gap.status.in_(["open", "filled"])))


def emit_headcount_change(site_id: UUID, day: date) -> None:
    """The grid's on-site count leaves out absent members."""
    emit_site_event("roster:update", site_id, quarter_start=get_quarter_start(day))


def announce_gaps(gaps: list[Gap]) -> None:
    """Send one notification for gaps, which have one member and are in date order."""
    first_gap = gaps[0]
    subject = f"{first_gap.member.name} {REASON_PHRASES[first_gap.reason]}"
    if len(gaps) == 1:
        shift_text = format_shift(first_gap.date, first_gap.shift_type)
        notify_superintendents(first_gap, "Cover needed", f"{subject} {shift_text}.")
    else:
        body = f"{subject} {len(gaps)} shifts, {format_date_range(first_gap.date, gaps[-1].date)}."
        notify_superintendents(first_gap, "Cover needed", body, ATTENDANCE_PATH)


def open_gaps(
    site: Site, member: CrewMember, shift_types_by_date: dict[date, ShiftType], reason: GapReason
) -> None:
    """Open a gap on each date. A date that has one already only takes the new reason."""
    new_gaps = []
    for day, shift_type in sorted(shift_types_by_date.items()):
        emit_headcount_change(site.id, day)
        if gap := find_active_gap(member.id, day):
            gap.reason = reason
            gap.is_member_returning = False
            continue
        gap = Gap(
            site=site,
            member=member,
            date=day,
            shift_type=shift_type,
            reason=reason,
            offers_close_at=get_closing_time(site, day, shift_type),
        )
        db.session.add(gap)
        new_gaps.append(gap)
        emit_site_event("gap:opened", site.id, date=day)
    db.session.flush()

    if upcoming_gaps := [gap for gap in new_gaps if gap.date >= site.get_today()]:
        announce_gaps(upcoming_gaps)
    for gap in upcoming_gaps:
        start_automatic_offers(gap)


def close_gap(member_id: UUID, day: date) -> None:
    """The member is coming after all: close an open gap, or flag a filled one."""
    gap = find_active_gap(member_id, day)
    if gap is None or gap.is_member_returning:
        return
    emit_headcount_change(gap.site_id, day)
    if gap.cover_member is None:
        gap.status = "closed"
        stop_offering(gap)
        record_gap_change(gap, f"{describe_gap(gap)} no longer needs cover")
        return
    gap.is_member_returning = True
    gap.is_dismissed = False
    shift_text = format_shift(gap.date, gap.shift_type)
    text = f"{gap.member.name} is coming after all, but {gap.cover_member.name} has {shift_text}"
    record_gap_change(gap, text, [gap.cover_member])
    notify_superintendents(gap, "Two people for one shift", f"{text}.")


def cancel_gap(gap: Gap) -> None:
    gap.status = "cancelled"
    stop_offering(gap)
    record_gap_change(gap, f"{describe_gap(gap)} no longer needs cover")


def change_gap_shift(gap: Gap, shift_type: ShiftType) -> None:
    """Withdraw an open gap's offers, which name the old shift."""
    stop_offering(gap)
    text = f"{describe_gap(gap)} now needs cover on {shift_type} shift"
    record_gap_change(gap, text)
    gap.shift_type = shift_type
    gap.offers_close_at = get_closing_time(gap.site, gap.date, shift_type)
    start_automatic_offers(gap)


def dismiss_gap(gap: Gap, actor: User) -> None:
    """Take gap off the list of gaps that need attention."""
    if gap.is_dismissed:
        return
    gap.is_dismissed = True
    stop_offering(gap)
    decision = "kept the cover for" if gap.cover_member else "decided not to cover"
    text = f"{actor.display_name} {decision} {describe_gap(gap)}"
    record_gap_change(gap, text, actor_id=actor.id)
