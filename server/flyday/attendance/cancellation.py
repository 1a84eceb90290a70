"""Cancels requests, gaps and offers when a member stops being expected. Needs lock_site."""

from datetime import date

from sqlalchemy import select, tuple_

from flyday.attendance.jobs import repeat_scheduled_send
from flyday.attendance.models import ABSENT_STATUSES, AttendanceRequest
from flyday.attendance.requests import list_requests
from flyday.backfill.cover import release_cover
from flyday.backfill.gaps import cancel_gap, close_gap, open_gaps
from flyday.backfill.models import Gap
from flyday.backfill.offers import cancel_member_offers
from flyday.database import db
from flyday.messaging.outbox import cancel_unsent_messages
from flyday.realtime import emit_site_event
from flyday.sites.models import CrewMember, Site


def list_open_gaps(requests: list[AttendanceRequest]) -> list[Gap]:
    keys = [(each.member_id, each.date) for each in requests if each.status in ABSENT_STATUSES]
    statement = select(Gap).where(Gap.status == "open", tuple_(Gap.member_id, Gap.date).in_(keys))
    return list(db.session.scalars(statement))


def cancel_requests(requests: list[AttendanceRequest]) -> None:
    """Delete requests, which have one site, and cancel their open gaps. Accepted cover stays."""
    if not requests:
        return
    for gap in list_open_gaps(requests):
        cancel_gap(gap)
    cancel_unsent_messages([request.id for request in requests])
    emit_site_event("attendance:update", requests[0].site_id)
    for request in requests:
        db.session.delete(request)


def withdraw_sick_days(member: CrewMember, start_date: date, end_date: date) -> None:
    """Undo record_sick_days: close each open gap and flag each filled one. A no-show stays."""
    sick_requests = list_requests(
        AttendanceRequest.member_id == member.id,
        AttendanceRequest.date.between(start_date, end_date),
        AttendanceRequest.answer_source == "sick",
    )
    for request in sick_requests:
        if request.status == "noshow":
            request.answer = request.answer_source = request.answered_at = None
            open_gaps(request.site, member, {request.date: request.shift_type}, "noshow")
        else:
            close_gap(member.id, request.date)
            db.session.delete(request)
    emit_site_event("attendance:update", member.site_id)
    repeat_scheduled_send(db.session.get_one(Site, member.site_id))


def cancel_member_cover(member: CrewMember, start_date: date, end_date: date) -> None:
    """Cancel the offers and cover shifts that the member holds, and reopen those gaps."""
    is_in_range = Gap.date.between(start_date, end_date)
    cancel_member_offers(member.id, is_in_range)
    covered_gaps = select(Gap).where(Gap.cover_member_id == member.id, is_in_range)
    for gap in db.session.scalars(covered_gaps).all():
        release_cover(gap, member)


def cancel_member_attendance(member: CrewMember, start_date: date, end_date: date) -> None:
    """Cancel the member's requests and gaps, and the offers and cover shifts that they hold."""
    cancel_requests(
        list_requests(
            AttendanceRequest.member_id == member.id,
            AttendanceRequest.date.between(start_date, end_date),
        )
    )
    cancel_member_cover(member, start_date, end_date)
